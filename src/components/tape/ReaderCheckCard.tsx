import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import type { SoundCheck } from '../../hooks/tape/useSoundCheck';
import { space } from '../../theme/tokens';
import { AppText, Banner, Button, Card, CueLamp } from '../ui';
import { formatVolume, ReaderVolumeSlider } from './ReaderVolumeSlider';

const BALANCE_MESSAGES = {
  balanced: 'Well balanced. The reader is clear, and quieter than you.',
  readerLoud: 'The reader is louder than you.',
  readerQuiet:
    "The reader is hard to hear. Turn up the phone's volume, and disconnect any headphones.",
  actorUnheard: "Cuelight didn't hear you. Say your line after the reader's.",
};

const TURN_LAMPS = {
  reader: { state: 'standby', label: 'Listen to the reader' },
  actor: { state: 'go', label: 'Now say your line' },
} as const;

export function ReaderCheckCard({
  check: { speaker, balance, startComparison },
  preferences,
}: Pick<SelfTape, 'preferences'> & { check: SoundCheck }): ReactElement | null {
  if (!startComparison) {
    return null;
  }
  const volume = preferences.value.readerVolume;
  const suggestedVolume = balance?.suggestedVolume ?? volume;
  const suggestion = {
    label: `Set to ${formatVolume(suggestedVolume)}`,
    onPress: () => preferences.update({ readerVolume: suggestedVolume }),
  };
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="heading">
        Your reader
      </AppText>
      <AppText tone="quiet">
        Cuelight reads the other parts aloud. Casting should hear you above it.
      </AppText>
      <ReaderVolumeSlider preferences={preferences} />
      {balance && (
        <Banner
          tone={balance.verdict === 'balanced' ? 'accent' : 'warning'}
          message={BALANCE_MESSAGES[balance.verdict]}
          action={suggestedVolume === volume ? undefined : suggestion}
        />
      )}
      {speaker ? (
        <View aria-live="polite" style={styles.turn}>
          <CueLamp variant="label" {...TURN_LAMPS[speaker]} />
        </View>
      ) : (
        <Button
          variant="secondary"
          icon={Volume2}
          label="Compare with my voice"
          onPress={startComparison}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  turn: { minHeight: 48, alignItems: 'center', justifyContent: 'center' },
});
