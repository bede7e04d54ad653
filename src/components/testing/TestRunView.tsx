import type { ReactElement } from 'react';
import { useTestPreferences } from '../../hooks/learning/useAttempts';
import {
  useTestRun,
  type TestRunOptions,
} from '../../hooks/learning/useTestRun';
import { LoadingView, Screen } from '../ui';
import { SpokenTest } from './SpokenTest';
import { TypedTest } from './TypedTest';

interface TestRunViewProps extends TestRunOptions {
  title: string;
  onBack(): void;
}

/** A whole screen: a test under way. */
export function TestRunView({
  title,
  onBack,
  ...options
}: TestRunViewProps): ReactElement {
  const run = useTestRun(options);
  const preferences = useTestPreferences();
  if (!preferences.isLoaded) {
    return (
      <Screen title={title} onBack={onBack}>
        <LoadingView label="Preparing your test" />
      </Screen>
    );
  }
  const Test = preferences.value.input === 'spoken' ? SpokenTest : TypedTest;
  return (
    <Test title={title} run={run} preferences={preferences} onBack={onBack} />
  );
}
