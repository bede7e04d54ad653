import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useAccount';
import type { VoicePreview } from '../../hooks/voices/useVoicePreview';
import type { Step } from '../../rehearsal/runningOrder';
import { MIN_TOUCH_SIZE } from '../../theme/tokens';
import type { VoiceChoice } from '../../types/voices';
import { IconButton, Row } from '../ui';
import { VOICE_TYPE_LABELS } from './voiceText';

export interface VoiceOptionRowProps {
  title: string;
  subtitle?: string;
  choice: VoiceChoice;
  isSelected: boolean;
  /** The steps that this voice can speak. Without any, the row has no preview. */
  previewSteps: readonly Step[];
  preview: VoicePreview;
  onSelect(choice: VoiceChoice): void;
}

export function VoiceOptionRow({
  choice,
  previewSteps,
  preview,
  onSelect,
  ...rowProps
}: VoiceOptionRowProps): ReactElement {
  const id = rowProps.title;
  const previewButton =
    preview.playingId === id ? (
      <IconButton
        icon={Square}
        tone="accent"
        label="Stop the preview"
        onPress={preview.stop}
      />
    ) : (
      <IconButton
        icon={Volume2}
        label={`Preview ${rowProps.title}`}
        onPress={() => preview.play({ id, choice, steps: previewSteps })}
      />
    );
  return (
    <Row
      {...rowProps}
      onPress={() => onSelect(choice)}
      trailing={
        previewSteps.length > 0 ? previewButton : <View style={styles.spacer} />
      }
    />
  );
}

export function MemberOptionRow({
  memberId,
  ...rowProps
}: Omit<VoiceOptionRowProps, 'title'> & { memberId: string }): ReactElement {
  const profile = useProfile(memberId);
  const title = profile
    ? `${profile.displayName}'s recording`
    : VOICE_TYPE_LABELS.member;
  return <VoiceOptionRow {...rowProps} title={title} />;
}

const styles = StyleSheet.create({
  spacer: { width: MIN_TOUCH_SIZE },
});
