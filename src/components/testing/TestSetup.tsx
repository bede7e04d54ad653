import Keyboard from 'lucide-react-native/icons/keyboard';
import Mic from 'lucide-react-native/icons/mic';
import { useMemo, useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import {
  useAttempts,
  useTestPreferences,
} from '../../hooks/learning/useAttempts';
import { useToday } from '../../hooks/learning/useToday';
import { useDevices } from '../../hooks/useServices';
import {
  createAttemptHeader,
  type AttemptHeader,
} from '../../services/learning/attempts';
import type { Part } from '../../services/learning/part';
import {
  describeScope,
  filterWeakLineIds,
  getStableScope,
  listScopeLineIds,
  type LineChoice,
} from '../../services/learning/scopes';
import type { Scope } from '../../types/progress';
import { ScopeChips } from '../learning/ScopeChips';
import { Banner, Button, Screen, Segments, StatusView } from '../ui';
import { TestHistory } from './TestHistory';

const INPUTS = [
  { value: 'spoken', label: 'Say my lines' },
  { value: 'typed', label: 'Type my lines' },
] as const;

const INPUT_HINTS = {
  spoken:
    'Hands-free: you hear each cue, say your line, and the next cue follows.',
  typed: 'Read each cue and type your line. Silent, and needs no signal.',
};

interface TestSetupProps {
  part: Part;
  initialScope: Scope;
  onStart(attempt: AttemptHeader): void;
  onOpenResult(attemptId: string): void;
  onBack(): void;
}

export function TestSetup({
  part,
  initialScope,
  onStart,
  onOpenResult,
  onBack,
}: TestSetupProps): ReactElement {
  const devices = useDevices();
  const today = useToday();
  const preferences = useTestPreferences();
  const { attempts } = useAttempts(part.content.script.id);
  const [choice, setChoice] = useState<LineChoice>({
    scope: initialScope,
    isWeakOnly: false,
  });
  const { scope, isWeakOnly } = choice;
  const scopeLineIds = useMemo(
    () => listScopeLineIds(part, scope, today),
    [part, scope, today],
  );
  const lineIds = isWeakOnly
    ? filterWeakLineIds(part, scopeLineIds)
    : scopeLineIds;
  const { input } = preferences.value;
  const latest = attempts.at(-1);

  const startTest = (): void => {
    onStart(
      createAttemptHeader(
        devices,
        getStableScope(choice, lineIds),
        isWeakOnly ? 'Weak lines' : describeScope(part.content, scope),
      ),
    );
  };

  return (
    <Screen
      title="Test"
      onBack={onBack}
      footer={
        <Button
          label="Start the test"
          isDisabled={lineIds.length === 0}
          onPress={startTest}
        />
      }
    >
      {latest && !latest.isFinished && (
        <Banner
          tone="accent"
          title="You stopped part-way"
          message={`${latest.label}: ${latest.answerCount} of ${formatCount(latest.lineCount, 'line')} done and saved.`}
          action={{
            label: 'Continue that test',
            onPress: () => onStart(latest),
          }}
        />
      )}
      <Segments
        label="How to answer"
        options={INPUTS}
        value={input}
        onChange={value => preferences.update({ input: value })}
      />
      <ScopeChips
        {...choice}
        part={part}
        scopeLineIds={scopeLineIds}
        onChange={fields => setChoice({ ...choice, ...fields })}
      />
      <StatusView
        icon={input === 'spoken' ? Mic : Keyboard}
        title={
          lineIds.length > 0
            ? `${formatCount(lineIds.length, 'line')} from memory`
            : 'No lines to test here'
        }
        message={
          lineIds.length > 0 ? INPUT_HINTS[input] : 'Choose other lines above.'
        }
      />
      {attempts.length > 0 && (
        <TestHistory attempts={attempts} onOpenResult={onOpenResult} />
      )}
    </Screen>
  );
}
