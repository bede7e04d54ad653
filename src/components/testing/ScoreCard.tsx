import isEqual from 'lodash/isEqual';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToday } from '../../hooks/learning/useToday';
import { space } from '../../theme/tokens';
import type { Attempt } from '../../types/attempt';
import { AppText, Card } from '../ui';
import { describeHeldLines, describeTrend } from './describeAttempt';
import { ScoreChart } from './ScoreChart';

const MAX_BAR_COUNT = 5;
const BAR_COLUMN_WIDTH = 24;

/** A test's score beside those before it. Only a test of the same lines is called up or down. */
export function ScoreCard({
  attempt,
  attempts,
}: {
  attempt: Attempt;
  attempts: readonly Attempt[];
}): ReactElement {
  const today = useToday();
  const earlier = attempts.filter(
    ({ createdAt, isFinished }) => isFinished && createdAt < attempt.createdAt,
  );
  const previous = earlier
    .filter(({ scope }) => isEqual(scope, attempt.scope))
    .at(-1);
  const charted = [...earlier, attempt].slice(-MAX_BAR_COUNT);
  return (
    <Card style={styles.card}>
      <View style={styles.figures}>
        <AppText variant="overline" tone="quiet" numberOfLines={2}>
          {attempt.label}
        </AppText>
        <AppText testID="test-score" variant="display">
          {attempt.score}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {describeTrend(attempt, previous, today)}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {describeHeldLines(attempt)}
          {attempt.answerCount < attempt.lineCount &&
            `, ${attempt.lineCount - attempt.answerCount} not tested`}
        </AppText>
      </View>
      {charted.length > 1 && (
        <View style={{ width: BAR_COLUMN_WIDTH * charted.length }}>
          <ScoreChart attempts={charted} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  figures: { flex: 1 },
});
