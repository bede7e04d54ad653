import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { listDraftDifferences } from '../../../src/services/editing/draftDifferences';
import { planDraft } from '../../../src/services/editing/planDraft';
import { formatScenes, openOfflineScript } from '../../support/offlineScript';
import { buildScript } from '../../support/scripts';

const TICKETS = 'Ana: Did you bring the tickets?';
const COAT = 'Ben: I thought you had them in your coat.';
const SWIM = 'Ana: Then we are swimming to the island.';
const HOLIDAY = 'Ben: You always wanted a quiet holiday.';
const ORIGINAL = { Quay: [TICKETS, COAT, SWIM, HOLIDAY] };

async function applyDraft(oldScenes, newScenes) {
  const { content, editor, loadContent } = await openOfflineScript(
    buildScript('Old', oldScenes),
  );
  const draft = buildScript('New', newScenes);
  const { changes, lines } = planDraft(content, draft, randomUUID);
  await editor.applyEdit('Draft', changes);
  return {
    changes,
    differences: listDraftDifferences(content, draft, lines),
    content: await loadContent(),
  };
}

test('an identical draft needs no change', async () => {
  expect((await applyDraft(ORIGINAL, ORIGINAL)).changes).toEqual([]);
});

test.each([
  [
    'reworded',
    [TICKETS, 'Ben: I thought they were in your coat.', SWIM, HOLIDAY],
    ['l1', 'l2', 'l3', 'l4'],
  ],
  ['shortened beside a cut', [TICKETS, 'Ben: A quiet holiday.'], ['l1', 'l4']],
  ['moved', [HOLIDAY, TICKETS, COAT, SWIM], ['l4', 'l1', 'l2', 'l3']],
  [
    'reassigned',
    [TICKETS, COAT.replace('Ben', 'Ana'), SWIM, HOLIDAY],
    ['l1', 'l2', 'l3', 'l4'],
  ],
])('a %s line keeps its id', async (_, rows, expectedIds) => {
  const { content } = await applyDraft(ORIGINAL, { Quay: rows });

  expect(content.lines.map(line => line.id)).toEqual(expectedIds);
});

test('an inserted line rewrites no other line', async () => {
  const { changes } = await applyDraft(ORIGINAL, {
    Quay: [TICKETS, 'A gull lands.', COAT, SWIM, HOLIDAY],
  });

  expect(changes).toMatchObject([{ target: 'lines', baseVersion: 0 }]);
});

test('a character renamed throughout keeps its id', async () => {
  const { changes } = await applyDraft(ORIGINAL, {
    Quay: ORIGINAL.Quay.map(row => row.replace('Ben', 'Benedict')),
  });

  expect(changes).toEqual([
    {
      target: 'characters',
      id: 'c2',
      baseVersion: 1,
      fields: { name: 'Benedict' },
    },
  ]);
});

test('differences are listed in running order', async () => {
  const { differences } = await applyDraft(ORIGINAL, {
    Quay: ['Fog.', TICKETS, SWIM, 'Ben: You always wanted a cheap holiday.'],
  });

  expect(differences.map(({ type }) => type)).toEqual([
    'added',
    'cut',
    'changed',
  ]);
});

test('applying any draft gives exactly that draft', async () => {
  const rows = fc.array(
    fc.constantFrom(
      TICKETS,
      COAT,
      SWIM,
      HOLIDAY,
      'Ana: No.',
      'Ben: No.',
      'Cy: Bring the tickets.',
      'Pause.',
    ),
    { maxLength: 8 },
  );
  const scenes = fc.dictionary(fc.constantFrom('A', 'B', 'C', 'D'), rows, {
    minKeys: 1,
  });
  await fc.assert(
    fc.asyncProperty(scenes, scenes, async (oldScenes, newScenes) => {
      const { content } = await applyDraft(oldScenes, newScenes);

      expect(Object.entries(formatScenes(content))).toEqual(
        Object.entries(newScenes),
      );
    }),
    { seed: 4, numRuns: 400 },
  );
});
