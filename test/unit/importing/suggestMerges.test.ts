import { suggestMerges } from '../../../src/importing/suggestMerges';

function listSuggestions(names: string[], direction = 'Rain.') {
  const lines = [
    { kind: 'action', speakers: [], text: direction },
    ...names.map(name => ({
      kind: 'dialogue',
      speakers: [name],
      text: 'Yes.',
    })),
  ];
  return suggestMerges({ scenes: [{ heading: 'Scene 1', lines }] }).map(
    ({ sourceName, targetName }) => [sourceName, targetName],
  );
}

/** Gives `commonName` three lines and `rareName` one, each addressed to a third character. */
function createTurns(rareName: string, commonName: string) {
  return [commonName, commonName, commonName, rareName].flatMap(name => [
    name,
    'Pim',
  ]);
}

test.each([
  ['Mrs. Fain', 'Mrs. Fainall'],
  ['Edwaro', 'Edward'],
  ['W1ll', 'Will'],
  ['Judge Brack', 'Brack'],
])('suggests merging %s into %s', (rareName, commonName) => {
  expect(listSuggestions(createTurns(rareName, commonName))).toEqual([
    [rareName, commonName],
  ]);
});

test.each([
  ["Will's Date", 'Will'],
  ['Young Will', 'Will'],
  ['Miss Tesman', 'Tesman'],
  ['Mr. Voss', 'Mrs. Voss'],
  ['Guard 1', 'Guard 2'],
  ['Henry V', 'Henry VI'],
  ['Servants', 'Servant'],
])('keeps %s apart from %s', (rareName, commonName) => {
  expect(listSuggestions(createTurns(rareName, commonName))).toEqual([]);
});

test('keeps apart two characters who speak to each other', () => {
  expect(listSuggestions(['Dan', 'Daniel', 'Dan'])).toEqual([]);
});

test('keeps apart small parts whose names are ordinary words', () => {
  expect(
    listSuggestions(createTurns('Alte', 'Alle'), 'Eine Alte kommt.'),
  ).toEqual([]);
});

test('offers the full names that the directions give', () => {
  expect(listSuggestions(['Rom', 'Jul'], 'Enter ROMEO and Juliet.')).toEqual([
    ['Rom', 'Romeo'],
    ['Jul', 'Juliet'],
  ]);
});
