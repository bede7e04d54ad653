import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import {
  GUIDED_STEPS,
  planGuidedSession,
  type GuidedMinutes,
  type GuidedPlan,
  type GuidedStep,
} from '../../services/learning/guidedSession';
import type { Part } from '../../services/learning/part';
import { useWarmUpRoutine } from '../training/useTrainingLog';
import { useSession } from '../useServices';

export interface GuidedSession {
  part: Part;
  minutes: GuidedMinutes;
  /** Follows `minutes` until the session starts, and is fixed from then on. */
  plan: GuidedPlan;
  isStarted: boolean;
  /** Undefined after the last step. */
  step: GuidedStep | undefined;
  stepIndex: number;
  /** False while the outline shows, between steps. */
  isStepOpen: boolean;
  setMinutes(minutes: GuidedMinutes): void;
  openStep(): void;
  closeStep(): void;
  finishStep(): void;
}

export function useGuidedSession(part: Part): GuidedSession {
  const session = useSession();
  const routine = useWarmUpRoutine();
  const [minutes, setMinutes] = useState<GuidedMinutes>(10);
  const [startedPlan, setStartedPlan] = useState<GuidedPlan>();
  const [stepIndex, setStepIndex] = useState(0);
  const [isStepOpen, setIsStepOpen] = useState(false);
  const plan = useMemo(
    () => startedPlan ?? planGuidedSession(session, part, routine, minutes),
    [startedPlan, session, part, routine, minutes],
  );
  const closeStep = (): void => setIsStepOpen(false);
  // A swipe or Android's back returns to the outline, as the header's button does.
  usePreventRemove(isStepOpen, closeStep);

  return {
    part,
    minutes,
    plan,
    isStarted: startedPlan !== undefined,
    step: GUIDED_STEPS[stepIndex],
    stepIndex,
    isStepOpen,
    setMinutes,
    openStep() {
      setStartedPlan(plan);
      setIsStepOpen(true);
    },
    closeStep,
    finishStep() {
      setStepIndex(stepIndex + 1);
      closeStep();
    },
  };
}
