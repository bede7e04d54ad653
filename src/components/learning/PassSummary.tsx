import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import type { Learning } from '../../hooks/learning/useLearning';
import { findNextOwnScene } from '../../rehearsal/runningOrder';
import { getHarderSettings } from '../../services/learning/learnPass';
import { listWeakLineIds } from '../../services/learning/part';
import type { Scope } from '../../types/progress';
import { Button, StatusView } from '../ui';

interface PassSummaryProps {
  learning: Learning;
  onTest?(): void;
  /** In a guided session, goes on to its next step. */
  onContinue?(): void;
  onDone(): void;
}

/** Undefined unless the scope is a scene, and the actor speaks in a later one. */
function getNextSceneHandler({
  part: { content, role },
  position: { scope },
  changeLines,
}: Learning): (() => void) | undefined {
  const scene =
    scope.kind === 'scene'
      ? findNextOwnScene(content, role.characterIds, scope.sceneId)
      : undefined;
  return (
    scene &&
    (() => changeLines({ scope: { kind: 'scene', sceneId: scene.id } }))
  );
}

export function PassSummary({
  learning,
  onTest,
  onContinue,
  onDone,
}: PassSummaryProps): ReactElement {
  const { part, position, lineIds, repeatPass } = learning;
  const memorizedCount = lineIds.filter(
    id => part.progressByLineId.get(id)?.isMemorized,
  ).length;
  const harderSettings = getHarderSettings(position);
  const actions = [
    {
      label: 'Go again, hiding more',
      onPress: harderSettings && (() => repeatPass(harderSettings)),
    },
    { label: 'Continue', onPress: onContinue },
    { label: 'Test these lines', onPress: onTest },
    { label: 'Next scene', onPress: getNextSceneHandler(learning) },
    { label: 'Go again', onPress: harderSettings ? null : () => repeatPass() },
  ].flatMap(({ label, onPress }) => (onPress ? { label, onPress } : []));
  return (
    <StatusView
      icon={CircleCheck}
      title="End of this pass"
      message={[
        `${memorizedCount} of ${formatCount(lineIds.length, 'line')} memorized.`,
        memorizedCount < lineIds.length &&
          'A line counts once you get it fully hidden, with no peeks.',
        position.isWeakOnly &&
          'A weak line clears after two tests in a row at 90 or more.',
      ]
        .filter(Boolean)
        .join(' ')}
    >
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
      {!onContinue && <Button variant="link" label="Done" onPress={onDone} />}
    </StatusView>
  );
}

export function EmptyPass({
  learning,
  onTest,
}: {
  learning: Learning;
  onTest?(scope: Scope): void;
}): ReactElement {
  const { part, position, changeLines } = learning;
  const chooseWholeScript = (): void =>
    changeLines({ scope: { kind: 'script' } });
  if (position.isWeakOnly) {
    const weakCount = listWeakLineIds(part).length;
    return (
      <StatusView
        icon={CircleCheck}
        title="No weak lines here"
        message="A line is weak once it scores under 70 in a test."
      >
        {weakCount > 0 ? (
          <Button
            label={`Drill ${formatCount(weakCount, 'weak line')} elsewhere`}
            onPress={chooseWholeScript}
          />
        ) : (
          <Button
            label="Take a test"
            onPress={() => onTest?.(position.scope)}
          />
        )}
      </StatusView>
    );
  }
  if (position.scope.kind === 'today') {
    return (
      <StatusView
        icon={CircleCheck}
        title="Today’s work is done"
        message="Nothing more is due until tomorrow."
      >
        <Button label="Learn the whole script" onPress={chooseWholeScript} />
      </StatusView>
    );
  }
  const openNextScene = getNextSceneHandler(learning);
  return (
    <StatusView
      icon={MessageSquareOff}
      title="You have no lines here"
      message="Choose a part of the script in which you speak."
    >
      <Button
        label={
          openNextScene ? 'Go to your next scene' : 'Learn the whole script'
        }
        onPress={openNextScene ?? chooseWholeScript}
      />
    </StatusView>
  );
}
