import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../constants/format';
import { useAnswers } from '../../hooks/learning/useAttempts';
import type { GuidedSession } from '../../hooks/learning/useGuidedSession';
import {
  getGuidedOutcome,
  type GuidedOutcome,
} from '../../services/learning/guidedSession';
import { space } from '../../theme/tokens';
import { SpeechText } from '../script/SpeechText';
import { AppText, Button, Card, ProgressBar, RowGroup, Screen } from '../ui';

type LineOutcome = GuidedOutcome['lines'][number];

/** Undefined for a line that did not improve. */
function describeGain({ before, after }: LineOutcome): string | undefined {
  if (before.progress?.isWeak && !after.progress?.isWeak) {
    return 'No longer weak';
  }
  if (after.isMemorized && !before.isMemorized) {
    return 'Now memorized';
  }
  const previousScore = before.progress?.lastScore ?? Infinity;
  return (after.progress?.lastScore ?? 0) > previousScore
    ? 'Closer'
    : undefined;
}

function OutcomeRow({
  outcome,
  score,
}: {
  outcome: LineOutcome;
  score: number | undefined;
}): ReactElement {
  const { before, after } = outcome;
  const gain = describeGain(outcome);
  const previousScore = before.progress?.lastScore ?? score;
  return (
    <View style={styles.row}>
      <SpeechText variant="body" numberOfLines={2} text={after.line.text} />
      <AppText
        variant="captionBold"
        tone={gain || after.isMemorized ? 'accent' : 'warning'}
      >
        {gain ?? (after.isMemorized ? 'Still memorized' : 'Not there yet')}
        {score !== undefined && ` · scored ${score}`}
        {score !== undefined &&
          previousScore !== score &&
          `, was ${previousScore}`}
      </AppText>
    </View>
  );
}

interface GuidedSummaryProps {
  guided: GuidedSession;
  onOpenResult(attemptId: string): void;
  onBack(): void;
}

export function GuidedSummary({
  guided: { part, plan },
  onOpenResult,
  onBack,
}: GuidedSummaryProps): ReactElement {
  const { memorizedPercent, lines } = useMemo(
    () => getGuidedOutcome(part, plan),
    [part, plan],
  );
  const answers = useAnswers(
    part.content.script.id,
    plan.attempt.id,
  ).recordsById;
  const improved = lines.filter(describeGain);
  const sections = [
    { title: 'What improved', outcomes: improved },
    {
      title: improved.length > 0 ? 'The rest' : 'Your lines',
      outcomes: lines.filter(line => !describeGain(line)),
    },
  ].filter(({ outcomes }) => outcomes.length > 0);
  return (
    <Screen
      title="Session over"
      onBack={onBack}
      footer={
        <>
          <Button label="Done" onPress={onBack} />
          {answers.size > 0 && (
            <Button
              variant="link"
              label="See the test word by word"
              onPress={() => onOpenResult(plan.attempt.id)}
            />
          )}
        </>
      }
    >
      <Card>
        <AppText variant="title">
          {improved.length} of {formatCount(lines.length, 'line')} improved
        </AppText>
        <ProgressBar label="Memorized" fraction={memorizedPercent / 100} />
        <AppText variant="caption" tone="quiet">
          Your part is {memorizedPercent}% memorized
          {memorizedPercent > plan.memorizedPercent &&
            `, up from ${plan.memorizedPercent}%`}
          .
        </AppText>
      </Card>
      {sections.map(({ title, outcomes }) => (
        <RowGroup key={title} title={title}>
          {outcomes.map(outcome => (
            <OutcomeRow
              key={outcome.after.line.id}
              outcome={outcome}
              score={answers.get(outcome.after.line.id)?.score}
            />
          ))}
        </RowGroup>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.xs,
  },
});
