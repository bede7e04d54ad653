import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { usePlan } from '../../hooks/billing/usePlan';
import type { GuidedSession } from '../../hooks/learning/useGuidedSession';
import {
  GUIDED_MINUTES,
  GUIDED_STEPS,
  type GuidedPlan,
  type GuidedStep,
} from '../../services/learning/guidedSession';
import { PaywallSheet } from '../billing/PaywallSheet';
import {
  AppText,
  Button,
  Card,
  CueLamp,
  Row,
  RowGroup,
  Screen,
  Segments,
} from '../ui';
import { STEP_DETAILS } from './guidedSteps';

const DURATIONS = GUIDED_MINUTES.map(value => ({
  value,
  label: `${value} minutes`,
}));

function describeLines({ statuses }: GuidedPlan): string {
  const weakCount = statuses.filter(({ progress }) => progress?.isWeak).length;
  const newCount = statuses.filter(({ progress }) => !progress).length;
  const reviewCount = statuses.length - weakCount - newCount;
  return [
    weakCount > 0 && `${weakCount} weak`,
    reviewCount > 0 && `${reviewCount} to review`,
    newCount > 0 && `${newCount} new`,
  ]
    .filter(Boolean)
    .join(' · ');
}

interface GuidedOutlineProps {
  guided: GuidedSession;
  step: GuidedStep;
  onBack(): void;
}

/** Chooses the length of a session, and then shows what is next between its steps. */
export function GuidedOutline({
  guided,
  step,
  onBack,
}: GuidedOutlineProps): ReactElement {
  const { plan, isStarted, stepIndex, openStep } = guided;
  const { isPro } = usePlan();
  const [isPaywallOpen, setIsPaywallOpen] = useState(false);
  return (
    <Screen
      title="Guided session"
      onBack={onBack}
      footer={
        isStarted ? (
          <>
            <Button
              label={`Next: ${STEP_DETAILS[step].title}`}
              onPress={openStep}
            />
            <Button
              variant="link"
              label="Skip this step"
              onPress={guided.finishStep}
            />
          </>
        ) : (
          <Button
            label={isPro ? 'Start the session' : 'Unlock with Pro'}
            onPress={isPro ? openStep : () => setIsPaywallOpen(true)}
          />
        )
      }
    >
      {!isStarted && (
        <Segments
          label="How long have you got?"
          options={DURATIONS}
          value={guided.minutes}
          onChange={guided.setMinutes}
        />
      )}
      <Card>
        <AppText variant="overline" tone="quiet">
          Most in need of work
        </AppText>
        <AppText variant="title">
          {formatCount(plan.statuses.length, 'line')}
        </AppText>
        <AppText variant="caption" tone="quiet">
          {describeLines(plan)}
        </AppText>
      </Card>
      <RowGroup>
        {GUIDED_STEPS.map((name, index) => (
          <Row
            key={name}
            {...STEP_DETAILS[name]}
            {...(index < stepIndex && { icon: Check, subtitle: undefined })}
            trailing={
              isStarted &&
              index === stepIndex && <CueLamp state="go" label="Next" />
            }
          />
        ))}
      </RowGroup>
      {isPaywallOpen && (
        <PaywallSheet
          reason="guided-session"
          onClose={() => setIsPaywallOpen(false)}
        />
      )}
    </Screen>
  );
}
