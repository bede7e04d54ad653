import type { ReactElement } from 'react';
import type { GuidedSession } from '../../hooks/learning/useGuidedSession';
import type { GuidedStep } from '../../services/learning/guidedSession';
import { learnPositionSchema } from '../../types/progress';
import { LearnView } from '../learning/LearnView';
import { ListenView } from '../listen/ListenView';
import { RehearsalView } from '../rehearsal/RehearsalView';
import { TestRunView } from '../testing/TestRunView';
import { RoutinePlayer } from '../training/RoutinePlayer';
import { Screen } from '../ui';
import { STEP_DETAILS } from './guidedSteps';

/** One harder pass from here hides every word. */
const INITIAL_HIDE_LEVEL = 70;

export function GuidedStepView({
  guided: { part, plan, closeStep, finishStep },
  step,
}: {
  guided: GuidedSession;
  step: GuidedStep;
}): ReactElement {
  const { title } = STEP_DETAILS[step];
  const viewProps = { title, onBack: closeStep, onFinish: finishStep };
  const runProps = {
    ...viewProps,
    content: part.content,
    role: part.role,
    initialSelection: { lineIds: plan.statuses.map(({ line }) => line.id) },
  };
  switch (step) {
    case 'warmUp':
      return (
        <Screen title={title} isScrollable={false} onBack={closeStep}>
          <RoutinePlayer routine={plan.warmUp} onFinish={finishStep} />
        </Screen>
      );
    case 'listen':
      return <ListenView {...runProps} initialMyLinesMode="spoken" />;
    case 'hide':
      return (
        <LearnView
          {...viewProps}
          part={part}
          initialPosition={learnPositionSchema.parse({
            scope: plan.attempt.scope,
            hideLevel: INITIAL_HIDE_LEVEL,
          })}
        />
      );
    case 'rehearse':
      return <RehearsalView {...runProps} />;
    case 'test':
      return <TestRunView {...viewProps} part={part} attempt={plan.attempt} />;
  }
}
