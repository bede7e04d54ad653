import { listCastParts } from '../../../src/services/troupes/castBoard';

const content = {
  characters: ['maid', 'ana', 'ben', 'silent'].map(id => ({ id })),
  lines: [['ana'], ['ana'], ['ben'], ['ana', 'ben'], ['maid']].map(
    characterIds => ({ kind: 'dialogue', characterIds }),
  ),
};
const castings = [
  { userId: 'olga', characterIds: ['ana', 'maid'] },
  { userId: 'masha', characterIds: ['ana'] },
  { userId: 'former', characterIds: ['ben'] },
];
const parts = listCastParts(content, castings, ['olga', 'masha']);
const findPart = characterId =>
  parts.find(({ character }) => character.id === characterId);

test('lists speaking parts by size, with a joint speech counted for each speaker', () => {
  expect(
    parts.map(({ character, lines }) => [character.id, lines.length]),
  ).toEqual([
    ['ana', 3],
    ['ben', 2],
    ['maid', 1],
  ]);
});

test('lists every member who plays a part', () => {
  expect(findPart('ana').playerIds).toEqual(['olga', 'masha']);
});

test('names the parts that are doubled', () => {
  expect(findPart('maid').doubledCharacters).toEqual([{ id: 'ana' }]);
});

test("leaves a former member's part uncast", () => {
  expect(findPart('ben').playerIds).toEqual([]);
});
