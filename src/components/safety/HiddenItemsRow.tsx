import Eye from 'lucide-react-native/icons/eye';
import { useState, type ReactElement } from 'react';
import { useHides } from '../../hooks/feed/useSafety';
import { useSession } from '../../hooks/useServices';
import { setHidden } from '../../services/feed/safety';
import { ConfirmSheet, Row, RowGroup } from '../ui';

/** Renders nothing unless the user has hidden a post or a comment. */
export function HiddenItemsRow(): ReactElement | null {
  const session = useSession();
  const hides = [...useHides().values()].filter(
    ({ profileId }) => profileId === null,
  );
  const [isConfirming, setIsConfirming] = useState(false);
  return hides.length === 0 ? null : (
    <>
      <RowGroup>
        <Row
          icon={Eye}
          title="Show hidden posts and comments"
          subtitle={`${hides.length} hidden`}
          onPress={() => setIsConfirming(true)}
        />
      </RowGroup>
      {isConfirming && (
        <ConfirmSheet
          title="Show them again?"
          message="Every post and comment that you hid or reported comes back, unless a moderator removed it."
          confirmLabel="Show again"
          isDestructive={false}
          onConfirm={() => setHidden(session, hides, false)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
