import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { formatCount, formatDuration } from '../../constants/format';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import { findNextOwnScene, isWholeScene } from '../../rehearsal/runningOrder';
import { Button, StatusView } from '../ui';

interface NextAction {
  label: string;
  onPress(): void;
}

/** The most useful action first. */
function listNextActions({
  content,
  role,
  run,
  selection,
  changeSelection,
}: Rehearsal): NextAction[] {
  const actions: NextAction[] = [];
  const lineIds = run.promptedLineIds;
  const sceneId = run.steps.at(-1)?.line.sceneId;
  const nextScene = findNextOwnScene(content, role.characterIds, sceneId);
  if (lineIds.length > 0) {
    actions.push({
      label: `Drill ${formatCount(lineIds.length, 'prompted line')}`,
      onPress: () => changeSelection({ lineIds }),
    });
  }
  if (sceneId !== undefined && !isWholeScene(selection)) {
    actions.push({
      label: 'Run the whole scene',
      onPress: () => changeSelection({ sceneId }),
    });
  } else if (nextScene) {
    actions.push({
      label: 'Next scene',
      onPress: () => changeSelection({ sceneId: nextScene.id }),
    });
  }
  return [...actions, { label: 'Run it again', onPress: run.start }];
}

export function RunSummary({
  rehearsal,
  onDone,
}: {
  rehearsal: Rehearsal;
  onDone(): void;
}): ReactElement {
  const { run, selection } = rehearsal;
  const ownLineCount = run.steps.filter(step => step.isMine).length;
  const promptCount = run.promptedLineIds.length;
  return (
    <StatusView
      icon={CircleCheck}
      title={isWholeScene(selection) ? 'End of scene' : 'End of run'}
      message={[
        formatDuration(run.elapsedMs / 1000),
        `${formatCount(ownLineCount, 'line')} of yours`,
        promptCount > 0 ? `${promptCount} prompted` : 'no prompts',
      ].join(' · ')}
    >
      {listNextActions(rehearsal).map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
      {run.steps.at(-1)?.line.id === run.cutOffLineId && (
        <Button
          variant="secondary"
          label="I hadn't finished"
          onPress={() => run.runner.skipBack()}
        />
      )}
      <Button variant="link" label="Done" onPress={onDone} />
    </StatusView>
  );
}
