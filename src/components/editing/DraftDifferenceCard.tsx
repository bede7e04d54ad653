import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { scoreLine } from '../../memory/scoring';
import type { DraftDifference } from '../../services/editing/draftDifferences';
import { space } from '../../theme/tokens';
import { SpeechText } from '../script/SpeechText';
import { WordDiffText } from '../script/WordDiffText';
import { AppText, Card } from '../ui';

const BADGES = {
  added: { label: 'New', tone: 'accent' },
  changed: { label: 'Changed', tone: 'warning' },
  moved: { label: 'Moved', tone: 'quiet' },
  cut: { label: 'Cut', tone: 'danger' },
} as const;

interface DraftDifferenceCardProps {
  difference: DraftDifference;
  language: string;
  isMine: boolean;
}

export function DraftDifferenceCard({
  difference,
  language,
  isMine,
}: DraftDifferenceCardProps): ReactElement {
  const { type, text, speakerName, previousText, previousSpeakerName } =
    difference;
  const diff =
    previousText === undefined
      ? []
      : scoreLine(text, previousText, { language, input: 'typed' }).diff;
  const hasWordChanges = diff.some(({ kind }) => kind !== 'kept');
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <AppText variant="speaker" tone={isMine ? 'accent' : 'quiet'}>
          {speakerName || 'Action'}
          {previousSpeakerName !== undefined && ` (was ${previousSpeakerName})`}
        </AppText>
        <AppText variant="overline" tone={BADGES[type].tone}>
          {BADGES[type].label}
        </AppText>
      </View>
      {hasWordChanges ? (
        <WordDiffText text={text} diff={diff} />
      ) : (
        <SpeechText
          text={text}
          tone={type === 'cut' ? 'quiet' : 'text'}
          style={type === 'cut' && styles.cut}
        />
      )}
      {previousText !== undefined && !hasWordChanges && (
        <SpeechText
          variant="caption"
          tone="quiet"
          text={`Was: ${previousText}`}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm, gap: space.xs },
  heading: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  cut: { textDecorationLine: 'line-through' },
});
