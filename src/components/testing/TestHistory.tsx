import type { ReactElement } from 'react';
import { useToday } from '../../hooks/learning/useToday';
import type { Attempt } from '../../types/attempt';
import { AppText, Card, Row, RowGroup } from '../ui';
import { describeAttemptDay, describeHeldLines } from './describeAttempt';
import { ScoreChart } from './ScoreChart';

const MAX_ATTEMPT_COUNT = 10;

export function TestHistory({
  attempts,
  onOpenResult,
}: {
  attempts: readonly Attempt[];
  onOpenResult(attemptId: string): void;
}): ReactElement {
  const today = useToday();
  const recent = attempts.slice(-MAX_ATTEMPT_COUNT);
  return (
    <RowGroup title="Recent tests">
      {recent.length > 1 && (
        <Card>
          <ScoreChart attempts={recent} />
        </Card>
      )}
      {[...recent].reverse().map(attempt => (
        <Row
          key={attempt.id}
          title={attempt.label}
          subtitle={`${describeHeldLines(attempt)} · ${describeAttemptDay(attempt, today)}`}
          trailing={<AppText variant="heading">{attempt.score}</AppText>}
          onPress={() => onOpenResult(attempt.id)}
        />
      ))}
    </RowGroup>
  );
}
