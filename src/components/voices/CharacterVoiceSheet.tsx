import isMatch from 'lodash/isMatch';
import uniq from 'lodash/uniq';
import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { formatCount, formatDuration } from '../../constants/format';
import { usePlan } from '../../hooks/billing/usePlan';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import type { CastVoices } from '../../hooks/voices/useCastVoices';
import { useVoicePreview } from '../../hooks/voices/useVoicePreview';
import { saveCharacterVoice } from '../../services/voices/characterVoices';
import { space } from '../../theme/tokens';
import type { Character } from '../../types/script';
import { syntheticVoiceIdSchema, type VoiceChoice } from '../../types/voices';
import { AppText, Button, ErrorBanner, OptionSection, Row, Sheet } from '../ui';
import {
  MemberOptionRow,
  VoiceOptionRow,
  type VoiceOptionRowProps,
} from './VoiceOptionRow';
import { SYNTHETIC_VOICE_LABELS, VOICE_TYPE_LABELS } from './voiceText';

type OptionProps = Omit<VoiceOptionRowProps, 'title'>;

interface CharacterVoiceSheetProps {
  voices: CastVoices;
  character: Character;
  onRecordCues?(): void;
  onClose(): void;
}

export function CharacterVoiceSheet({
  voices,
  character,
  onRecordCues,
  onClose,
}: CharacterVoiceSheetProps): ReactElement {
  const { content, casting, voicedSteps } = voices;
  const session = useSession();
  const { remainingSeconds } = usePlan().voice;
  const preview = useVoicePreview(voices);
  const save = useAction((choice: VoiceChoice) =>
    saveCharacterVoice(session, content.script.id, character, choice),
  );
  const errorMessage = save.errorMessage ?? preview.errorMessage;

  const currentChoice = casting.getChoice(character.id);
  const steps = voicedSteps.filter(({ line }) =>
    line.characterIds.includes(character.id),
  );
  const memberIds = uniq([
    ...steps.flatMap(step =>
      casting.listRecordings(step).map(({ authorId }) => authorId),
    ),
    currentChoice.voiceMemberId ?? session.userId,
  ]).filter(id => id !== session.userId);

  const getOptionProps = (fields: Partial<VoiceChoice>): OptionProps => ({
    choice: { ...currentChoice, voiceMemberId: null, ...fields },
    isSelected: isMatch(currentChoice, fields),
    previewSteps: steps,
    preview,
    onSelect: save.run,
  });
  const getRecordingProps = (authorId: string): OptionProps => {
    const props = getOptionProps(
      authorId === session.userId
        ? { voiceType: 'own' }
        : { voiceType: 'member', voiceMemberId: authorId },
    );
    const recordedCount = steps.filter(step =>
      casting.listRecordings(step).some(item => item.authorId === authorId),
    ).length;
    return {
      ...props,
      subtitle: `${recordedCount} of ${formatCount(steps.length, 'line')} recorded`,
      previewSteps: steps.filter(step =>
        casting.findRecording(step, props.choice),
      ),
    };
  };

  return (
    <Sheet
      title={`Voice for ${character.name}`}
      isPadded={false}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button label="Done" onPress={onClose} />
        </>
      }
    >
      <VoiceOptionRow
        {...getOptionProps({ voiceType: 'neutral' })}
        title={VOICE_TYPE_LABELS.neutral}
        subtitle="Your phone's own. Always free"
      />
      <VoiceOptionRow
        {...getOptionProps({ voiceType: 'live' })}
        title={VOICE_TYPE_LABELS.live}
        subtitle="They read when you rehearse or tape"
        previewSteps={[]}
      />

      <OptionSection title="Recorded" />
      <AppText variant="caption" tone="quiet" style={styles.note}>
        The {casting.isMonologue ? 'synthetic' : 'neutral'} voice reads any line
        that isn't recorded.
      </AppText>
      <VoiceOptionRow
        {...getRecordingProps(session.userId)}
        title={VOICE_TYPE_LABELS.own}
      />
      {memberIds.map(id => (
        <MemberOptionRow key={id} {...getRecordingProps(id)} memberId={id} />
      ))}
      {onRecordCues && (
        <Row icon={Mic} title="Record cues" hasChevron onPress={onRecordCues} />
      )}

      <OptionSection
        title={`Synthetic · ${formatDuration(remainingSeconds)} left`}
      />
      <AppText variant="caption" tone="quiet" style={styles.note}>
        Each new line or preview uses its length, once.
      </AppText>
      {syntheticVoiceIdSchema.options.map(syntheticVoiceId => (
        <VoiceOptionRow
          key={syntheticVoiceId}
          {...getOptionProps({ voiceType: 'synthetic', syntheticVoiceId })}
          title={SYNTHETIC_VOICE_LABELS[syntheticVoiceId]}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: space.lg },
});
