import type { ReactElement } from 'react';
import type { Attempt } from '../../types/attempt';
import { BarChart } from '../charts/BarChart';

/** The scores of `attempts`, with the last one lit. */
export function ScoreChart({
  attempts,
}: {
  attempts: readonly Attempt[];
}): ReactElement {
  const scores = attempts.map(attempt => attempt.score);
  return (
    <BarChart
      label={`Scores over time: ${scores.join(', ')}`}
      maxValue={100}
      bars={scores.map((value, index) => ({
        value,
        label: String(value),
        isMuted: index < scores.length - 1,
      }))}
    />
  );
}
