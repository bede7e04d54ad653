import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { formatCount, formatDuration } from '../../constants/format';
import type { Rehearsal } from '../../hooks/rehearsal/useRehearsal';
import { isSpokenBy } from '../../memory/lineText';
import { isWholeScene } from '../../rehearsal/runningOrder';
import type { Scene } from '../../types/script';
import { Button, StatusView } from '../ui';

function findNextOwnScene(
  { content, role }: Rehearsal,
  sceneId: string | undefined,
): Scene | undefined {
  const sceneIndex = content.scenes.findIndex(({ id }) => id === sceneId);
  return content.scenes
    .slice(sceneIndex + 1)
    .find(({ id }) =>
      content.linesBySceneId
        .get(id)
        ?.some(line => isSpokenBy(line, role.characterIds)),
    );
}

export function RunSummary({
  rehearsal,
  onDone,
}: {
  rehearsal: Rehearsal;
  onDone(): void;
}): ReactElement {
  const { run, selection, changeSelection } = rehearsal;
  const { steps, promptedLineIds } = run;
  const sceneId = steps.at(-1)?.line.sceneId;
  const isScene = isWholeScene(selection);
  const nextScene = findNextOwnScene(rehearsal, sceneId);
  const ownLines = formatCount(
    steps.filter(step => step.isMine).length,
    'line',
  );
  const promptedLines = formatCount(promptedLineIds.length, 'line');

  const actions = [
    promptedLineIds.length > 0 && {
      label: `Drill the ${promptedLines} you called for`,
      onPress: () => changeSelection({ lineIds: promptedLineIds }),
    },
    !isScene &&
      sceneId !== undefined && {
        label: 'Run the whole scene',
        onPress: () => changeSelection({ sceneId }),
      },
    isScene &&
      nextScene !== undefined && {
        label: 'Next scene',
        onPress: () => changeSelection({ sceneId: nextScene.id }),
      },
    { label: 'Run it again', onPress: run.start },
  ].filter(action => action !== false);

  return (
    <StatusView
      icon={CircleCheck}
      title={isScene ? 'End of scene' : 'End of run'}
      message={
        `${formatDuration(run.elapsedMs / 1000)}, with ${ownLines} of yours. ` +
        (promptedLineIds.length > 0
          ? `You called for ${promptedLines}.`
          : 'No prompts.')
      }
    >
      {actions.map((action, index) => (
        <Button
          key={action.label}
          variant={index === 0 ? 'primary' : 'secondary'}
          {...action}
        />
      ))}
      <Button variant="link" label="Done" onPress={onDone} />
    </StatusView>
  );
}
