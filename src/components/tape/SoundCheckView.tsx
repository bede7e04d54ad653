import maxBy from 'lodash/maxBy';
import Film from 'lucide-react-native/icons/film';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { useSoundCheck } from '../../hooks/tape/useSoundCheck';
import type { LevelVerdict } from '../../rehearsal/tape/soundCheck';
import { space } from '../../theme/tokens';
import { LevelMeter } from '../audio/LevelMeter';
import {
  AppText,
  Banner,
  Button,
  Card,
  CueLamp,
  IconButton,
  Screen,
} from '../ui';
import { LEVEL_VERDICTS } from './levelVerdicts';
import { ReaderCheckCard } from './ReaderCheckCard';

interface SoundCheckViewProps {
  tape: SelfTape;
  verdict: LevelVerdict;
  onVerdict(verdict: LevelVerdict): void;
  onContinue(): void;
  onBack(): void;
}

export function SoundCheckView({
  tape,
  verdict,
  onVerdict,
  onContinue,
  onBack,
}: SoundCheckViewProps): ReactElement {
  const check = useSoundCheck(tape, onVerdict);
  const { title, advice, lamp } = LEVEL_VERDICTS[verdict];
  // The longest line gives the meter the most speech to measure.
  const ownStep = maxBy(
    tape.reader.run.steps.filter(({ isMine }) => isMine),
    ({ spokenText }) => spokenText.length,
  );
  return (
    <Screen
      title="Sound check"
      onBack={onBack}
      headerRight={
        <IconButton icon={Film} label="Takes" onPress={tape.onOpenTakes} />
      }
      footer={<Button icon={Video} label="Go to camera" onPress={onContinue} />}
    >
      {check.hasMeterFailed && (
        <Banner
          tone="danger"
          message="Cuelight can't open the microphone. End any call or recording in another app, then come back."
        />
      )}
      <Card style={styles.card}>
        <View aria-live="polite">
          <CueLamp state={lamp} label={title} variant="heading" />
        </View>
        <LevelMeter level={check.level} height={28} />
        <AppText tone="quiet">{advice}</AppText>
      </Card>
      {ownStep && (
        <Card isHighlighted>
          <AppText variant="speaker" tone="accent">
            {ownStep.speakerName}
          </AppText>
          <AppText variant="currentLine" numberOfLines={3}>
            {ownStep.spokenText}
          </AppText>
        </Card>
      )}
      <ReaderCheckCard check={check} preferences={tape.preferences} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
});
