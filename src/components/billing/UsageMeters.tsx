import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../../constants/format';
import { space } from '../../theme/tokens';
import type { PlanStatus } from '../../types/plans';
import { AppText, ProgressBar, Row, RowGroup } from '../ui';
import { describeReset } from './planText';

interface MeterProps {
  title: string;
  amount: string;
  fraction: number;
  note: string;
}

function Meter({ title, amount, fraction, note }: MeterProps): ReactElement {
  return (
    <View style={styles.meter}>
      <View style={styles.heading}>
        <AppText variant="label">{title}</AppText>
        <AppText
          variant="captionBold"
          tone={fraction > 0 ? 'accent' : 'warning'}
        >
          {amount}
        </AppText>
      </View>
      <ProgressBar fraction={fraction} label={`${title} left`} />
      <AppText variant="caption" tone="quiet">
        {note}
      </AppText>
    </View>
  );
}

export function UsageMeters({ plan }: { plan: PlanStatus }): ReactElement {
  const { isPro, analyses, voice } = plan;
  const resetNote = describeReset(plan);
  return (
    <RowGroup title={isPro ? 'This month' : 'Included with Free'}>
      <Meter
        title="Line analyses"
        amount={`${analyses.remaining} of ${analyses.limit} left`}
        fraction={analyses.remaining / analyses.limit}
        note={resetNote ?? 'Given once, for the first script you add.'}
      />
      <Meter
        title="Synthetic voice"
        amount={`${formatDuration(voice.allowanceSeconds)} of ${formatDuration(voice.limitSeconds)} left`}
        fraction={voice.allowanceSeconds / voice.limitSeconds}
        note={
          resetNote ??
          'Given once. The neutral voice and recordings are always free.'
        }
      />
      {voice.purchasedSeconds > 0 && (
        <Row
          title="Bought minutes"
          subtitle="Used last, and never expire"
          trailing={
            <AppText
              variant="captionBold"
              tone="accent"
            >{`${formatDuration(voice.purchasedSeconds)} left`}</AppText>
          }
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  meter: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
});
