import {
  changeLine,
  cutLine,
  insertLine,
  joinLines,
  listSplitOffsets,
  moveLine,
  splitLine,
} from '../../../src/services/editing/lineChanges';
import { createOrderKeyAt } from '../../../src/services/editing/orderKeys';
import {
  cutScene,
  renameCharacter,
  renameScene,
  splitScene,
} from '../../../src/services/editing/structureChanges';
import { formatScenes, openOfflineScript } from '../../support/offlineScript';
import { buildScript } from '../../support/scripts';

const SCENES = {
  One: ['Rain.', 'Ana: Come in. Sit down.', 'Ben: No.'],
  Two: ['Ben: Yes.'],
};
const SCRIPT = buildScript('Edits', SCENES);

describe.each([
  [
    'changeLine',
    ({ lines }) => [
      changeLine(lines[2], { text: 'Never.', characterIds: ['c1'] }),
    ],
    { ...SCENES, One: ['Rain.', 'Ana: Come in. Sit down.', 'Ana: Never.'] },
  ],
  [
    'insertLine',
    content => [
      insertLine(content, { sceneId: 's2', index: 0 }, 'new', {
        kind: 'action',
        characterIds: [],
        text: 'Later.',
      }),
    ],
    { ...SCENES, Two: ['Later.', 'Ben: Yes.'] },
  ],
  [
    'cutLine',
    ({ lines }) => [cutLine(lines[1])],
    { ...SCENES, One: ['Rain.', 'Ben: No.'] },
  ],
  [
    'splitLine',
    content => splitLine(content, content.lines[1], 9, 'new'),
    {
      ...SCENES,
      One: ['Rain.', 'Ana: Come in.', 'Ana: Sit down.', 'Ben: No.'],
    },
  ],
  [
    'joinLines on two speeches',
    ({ lines }) => joinLines(lines[1], lines[2]),
    { ...SCENES, One: ['Rain.', 'Ana: Come in. Sit down. No.'] },
  ],
  [
    'joinLines on action and a speech',
    ({ lines }) => joinLines(lines[0], lines[1]),
    { ...SCENES, One: ['Ana: [Rain.] Come in. Sit down.', 'Ben: No.'] },
  ],
  [
    'moveLine',
    content => [
      moveLine(content, content.lines[0], { sceneId: 's2', index: 1 }),
    ],
    { One: SCENES.One.slice(1), Two: ['Ben: Yes.', 'Rain.'] },
  ],
  [
    'renameCharacter',
    content =>
      renameCharacter(content, content.charactersById.get('c1'), 'Eve'),
    { ...SCENES, One: ['Rain.', 'Eve: Come in. Sit down.', 'Ben: No.'] },
  ],
  [
    'renameCharacter to an existing name',
    content =>
      renameCharacter(content, content.charactersById.get('c1'), 'BEN'),
    { ...SCENES, One: ['Rain.', 'Ben: Come in. Sit down.', 'Ben: No.'] },
  ],
  [
    'renameScene',
    ({ scenes }) => [renameScene(scenes[1], 'Finale')],
    { One: SCENES.One, Finale: SCENES.Two },
  ],
  [
    'splitScene',
    content => splitScene(content, content.lines[2], 'new', 'Middle'),
    { One: SCENES.One.slice(0, 2), Middle: ['Ben: No.'], Two: SCENES.Two },
  ],
  [
    'cutScene',
    content => cutScene(content, content.scenes[0]),
    { Two: SCENES.Two },
  ],
])('%s', (_, createChanges, expected) => {
  test('gives the expected script', async () => {
    const { content, editor, loadContent } = await openOfflineScript(SCRIPT);

    await editor.applyEdit('Edit', createChanges(content));

    expect(Object.entries(formatScenes(await loadContent()))).toEqual(
      Object.entries(expected),
    );
  });

  test('can be undone', async () => {
    const { content, editor, loadContent } = await openOfflineScript(SCRIPT);
    await editor.applyEdit('Edit', createChanges(content));

    await editor.undoEdit();

    expect(formatScenes(await loadContent())).toEqual(SCENES);
  });
});

test('a line cannot be split inside a direction', () => {
  expect(listSplitOffsets('No. [A long pause.] Yes.')).toEqual([4, 20]);
});

test('a key can be created between two equal keys', () => {
  const key = createOrderKeyAt(
    [{ order: 'a1' }, { order: 'a1' }, { order: 'a2' }],
    1,
  );

  expect(['a2', key, 'a1'].sort()).toEqual(['a1', key, 'a2']);
});
