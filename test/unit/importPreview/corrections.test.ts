import fc from 'fast-check';
import {
  assignSpeaker,
  convertToAction,
  convertToActionWithName,
  removeCharacter,
  renameCharacter,
  replaceLine,
} from '../../../src/importing/preview/corrections';
import {
  createPreview,
  findCharacterName,
  listCharacters,
} from '../../../src/importing/preview/importPreview';
import {
  pushCorrection,
  toggleRole,
  undoCorrection,
} from '../../../src/importing/preview/previewHistory';
import {
  parsedScriptSchema,
  type ParsedLine,
} from '../../../src/types/parsedScript';
import { SCRIPT_LIMITS } from '../../../src/types/script';
import { SHORT_SCRIPT } from '../../support/scripts';

const PREVIEW = createPreview(SHORT_SCRIPT);
const SPEECH: ParsedLine = {
  kind: 'dialogue',
  speakers: ['Ana'],
  text: 'Wait.',
};
const JOINT_PREVIEW = replaceLine(
  PREVIEW,
  { sceneIndex: 0, lineIndex: 0 },
  { ...SPEECH, speakers: ['Ana', 'Ben'] },
);

describe('renameCharacter', () => {
  test('adds up the line counts of merged characters', () => {
    const { script } = renameCharacter(PREVIEW, 'Ben', 'Ana');
    expect(listCharacters(script.scenes)).toEqual([
      { name: 'Ana', lineCount: 6 },
    ]);
  });

  test('moves the role to the new name', () => {
    const preview = { ...PREVIEW, roleNames: ['Ben'] };
    expect(renameCharacter(preview, 'Ben', 'Benedict').roleNames).toEqual([
      'Benedict',
    ]);
  });

  test('lists a merged speaker of a joint speech once', () => {
    const { script } = renameCharacter(JOINT_PREVIEW, 'Ben', 'Ana');
    expect(script.scenes[0].lines[0].speakers).toEqual(['Ana']);
  });
});

describe('removeCharacter', () => {
  test('keeps the name and the text as action', () => {
    expect(
      removeCharacter(PREVIEW, 'Ana').script.scenes[0].lines[1],
    ).toMatchObject({
      kind: 'action',
      speakers: [],
      text: 'Ana Did you bring the tickets?',
    });
  });

  test('leaves a joint speech to its other speaker', () => {
    expect(
      removeCharacter(JOINT_PREVIEW, 'Ben').script.scenes[0].lines[0],
    ).toEqual(SPEECH);
  });
});

describe('line corrections', () => {
  test.each([
    ['ANA: Wait.', 'Wait.'],
    ['Ana. Wait.', 'Wait.'],
    ['ANA - Wait.', 'Wait.'],
    ['ANA Wait.', 'Wait.'],
    ['Ana is my name.', 'Ana is my name.'],
    ['Anastasia, wait.', 'Anastasia, wait.'],
    ['Ana.', 'Ana.'],
  ])('the action %j given to Ana reads %j', (text, expectedText) => {
    expect(
      assignSpeaker({ kind: 'action', speakers: [], text }, 'Ana').text,
    ).toBe(expectedText);
  });

  test('converting to action and back restores the speech', () => {
    expect(assignSpeaker(convertToAction(SPEECH), 'Ana')).toMatchObject(SPEECH);
  });

  test('a corrected line is no longer doubtful', () => {
    expect(
      assignSpeaker({ ...SPEECH, isDoubtful: true }, 'Ben').isDoubtful,
    ).toBe(false);
  });

  test('the name is omitted where it would exceed the text limit', () => {
    const text = 'a'.repeat(SCRIPT_LIMITS.lineTextLength);
    expect(convertToActionWithName({ ...SPEECH, text }).text).toBe(text);
  });
});

test('a typed name matches a character in any case', () => {
  expect(findCharacterName(listCharacters(SHORT_SCRIPT.scenes), 'BEN')).toBe(
    'Ben',
  );
});

test('undo reverts the correction and keeps a role chosen after it', () => {
  const corrected = pushCorrection(
    { current: PREVIEW, previous: [] },
    removeCharacter(PREVIEW, 'Ben'),
  );
  expect(undoCorrection(toggleRole(corrected, 'Ana'))).toEqual({
    current: { ...PREVIEW, roleNames: ['Ana'] },
    previous: [],
  });
});

test('any sequence of character corrections gives a valid script that keeps all text', () => {
  const name = fc.constantFrom('Ana', 'Ben', 'Cy', 'Mr. (X)');
  const originalLines = JOINT_PREVIEW.script.scenes.flatMap(
    scene => scene.lines,
  );
  fc.assert(
    fc.property(fc.array(fc.tuple(name, fc.option(name))), steps => {
      const { script } = steps.reduce(
        (preview, [oldName, newName]) =>
          newName === null
            ? removeCharacter(preview, oldName)
            : renameCharacter(preview, oldName, newName),
        JOINT_PREVIEW,
      );
      const lines = parsedScriptSchema
        .parse(script)
        .scenes.flatMap(scene => scene.lines);
      expect(lines.map(line => line.text)).toEqual(
        originalLines.map(line => expect.stringContaining(line.text)),
      );
    }),
    { seed: 1 },
  );
});
