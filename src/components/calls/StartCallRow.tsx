import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { Row } from '../ui';

interface StartCallRowProps {
  troupeId: string;
  onOpenCall(troupeId: string): void;
}

export function StartCallRow({
  troupeId,
  onOpenCall,
}: StartCallRowProps): ReactElement {
  return (
    <Row
      icon={Video}
      title="Start a video call"
      subtitle="Pro starts it, anyone joins"
      hasChevron
      onPress={() => onOpenCall(troupeId)}
    />
  );
}
