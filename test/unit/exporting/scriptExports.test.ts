import fc from 'fast-check';
import { importFile } from '../../../src/importing/importScript';
import { STARTER_SCENE } from '../../../src/constants/starterScene';
import { formatCueScript } from '../../../src/services/exporting/formatCueScript';
import { formatFountain } from '../../../src/services/exporting/formatFountain';
import { noteSchema } from '../../../src/types/note';
import { openOfflineScript } from '../../support/offlineScript';
import { SHORT_SCRIPT, buildScript } from '../../support/scripts';

function createNotes(lineId, note) {
  const location = {
    id: 'n',
    scriptId: 'x',
    sceneId: 's1',
    lineId,
    scriptTitle: '',
    sceneHeading: 'Act 1',
    lineExcerpt: 'Gone',
  };
  return new Map([[lineId, noteSchema.parse({ ...location, note })]]);
}

async function exportFountain(script, notes = new Map()) {
  return formatFountain((await openOfflineScript(script)).content, notes);
}

async function reimportScript(script, notes?) {
  return importFile({
    name: 'export.fountain',
    bytes: new TextEncoder().encode(await exportFountain(script, notes)),
  });
}

describe('formatFountain', () => {
  test.each([
    STARTER_SCENE,
    SHORT_SCRIPT,
    buildScript('Café *Noir*: Part #2', {
      Verse: ['Zoe: The tide has turned,\nAnd with it all my luck.'],
      '(Prologue)': ['Zoe: Où est l’été?'],
      '...and after #3#': ['CUT TO:', 'BO: INT. HOUSE'],
    }),
  ])('$title re-imports unchanged', async script => {
    expect(await reimportScript(script)).toMatchObject({
      title: script.title,
      scenes: script.scenes,
    });
  });

  test('markup characters in lines and notes re-import unchanged', async () => {
    const tokens = [
      'Yes',
      'NO',
      '*a*',
      '_b_',
      '/*',
      '*/',
      '(aside)',
      '\\',
      '# c',
      '= d',
      '~e',
      '>f<',
      '@g',
      '!h',
      '.i',
      '^',
      '===',
      'TO:',
      '12.',
    ];
    const text = fc
      .array(fc.constantFrom(...tokens), { minLength: 1, maxLength: 4 })
      .map(words => words.join(' '));
    await fc.assert(
      fc.asyncProperty(text, text, text, async (speech, action, note) => {
        const script = buildScript('Markup', {
          One: [`Ana: ${speech}`, `(${action})`, 'Ben: Done.'],
        });

        expect(
          (await reimportScript(script, createNotes('l1', `${note} ]]\n\nEnd`)))
            .scenes,
        ).toMatchObject(script.scenes);
      }),
      { seed: 11, numRuns: 200 },
    );
  });

  test('a note follows its line', async () => {
    expect(
      await exportFountain(SHORT_SCRIPT, createNotes('l2', 'Lightly')),
    ).toContain('tickets?\n\n[[Note: Lightly ]]');
  });

  test('the note of a cut line is included', async () => {
    expect(
      await exportFountain(SHORT_SCRIPT, createNotes('cut', 'Lightly')),
    ).toContain('On the cut line “Gone” in Act 1. Note: Lightly');
  });
});

test("a cue script has the role's lines after the end of each cue", async () => {
  const { content } = await openOfflineScript(
    buildScript('Cues', {
      One: [
        'Ana: Omitted.',
        'Ana: One two three four five six seven eight nine ten eleven twelve.',
        'She sits.',
        'Ben: [Bored.] Thirteen.',
      ],
      Two: ['Ana: Alone.'],
    }),
  );

  expect(formatCueScript(content, ['c2']).split('\n')).toEqual([
    'Cues',
    'Cue script for Ben',
    '',
    '== One ==',
    '',
    '    Ana: …three four five six seven eight nine ten eleven twelve.',
    '    [She sits.]',
    'BEN: [Bored.] Thirteen.',
    '',
  ]);
});
