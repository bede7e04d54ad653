import { useState, type ReactElement } from 'react';
import { PartGate } from '../components/learning/PartGate';
import { TestRunView } from '../components/testing/TestRunView';
import { TestSetup } from '../components/testing/TestSetup';
import type { AttemptHeader } from '../services/learning/attempts';
import { getTargetScope } from '../services/learning/scopes';
import type { LearnTarget } from '../types/progress';

interface TestScreenProps {
  target: LearnTarget;
  onBack(): void;
  onFinish(attemptId: string): void;
  onOpenResult(attemptId: string): void;
}

export function TestScreen({
  target,
  onBack,
  onFinish,
  onOpenResult,
}: TestScreenProps): ReactElement {
  const [attempt, setAttempt] = useState<AttemptHeader>();
  return (
    <PartGate scriptId={target.scriptId} title="Test" onBack={onBack}>
      {part =>
        attempt ? (
          <TestRunView
            title="Test"
            part={part}
            attempt={attempt}
            onFinish={answerCount =>
              answerCount > 0 ? onFinish(attempt.id) : setAttempt(undefined)
            }
            onBack={onBack}
          />
        ) : (
          <TestSetup
            part={part}
            initialScope={getTargetScope(target)}
            onStart={setAttempt}
            onOpenResult={onOpenResult}
            onBack={onBack}
          />
        )
      }
    </PartGate>
  );
}
