import { importText } from '../../../src/importing/importScript';
import { listHeadings } from '../../support/importing/summaries';

const EXCHANGE = 'ANA: Is it late?\n\nBO: Very.';

async function readHeadings(titles: string[], separator = '\n\n') {
  const text = titles.map(title => `${title}\n\n${EXCHANGE}`).join(separator);
  return listHeadings(await importText(`Low Tide${separator}${text}`));
}

test.each([
  [
    ['The Kitchen', 'A Railway Platform'],
    ['The Kitchen', 'A Railway Platform'],
  ],
  [
    ['SHED - MORNING', 'THE GARDEN'],
    ['Shed - Morning', 'The Garden'],
  ],
  [
    ['1.', '2. The car park'],
    ['Scene 1', 'Scene 2: The car park'],
  ],
  [
    ['I', 'II', 'III'],
    ['Scene I', 'Scene II', 'Scene III'],
  ],
  [
    ['FÖRSTA AKTEN.', 'ANDRA AKTEN.'],
    ['Första Akten', 'Andra Akten'],
  ],
  [
    ['Escena undécima', 'Escena decimacuarta'],
    ['Escena undécima', 'Escena decimacuarta'],
  ],
  [
    ['ACTE I\nTableau 1\nScène 1', 'Tableau 2\nScène 1', 'ACTE II'],
    ['Acte I, Tableau 1, Scène 1', 'Acte I, Tableau 2, Scène 1', 'Acte II'],
  ],
])('splits scenes titled %j', async (titles, expectedHeadings) => {
  expect(await readHeadings(titles)).toEqual(expectedHeadings);
});

test('splits scenes whose titles are set apart only by blank lines', async () => {
  const titles = ['Vor dem Tor', 'Kerker'];

  expect(await readHeadings(titles, '\n\n\n\n')).toEqual(titles);
});

test.each([
  [
    'directions that name a place',
    ['Ana crosses the room', 'They go into the garden'],
  ],
  ['pauses', ['Silence', 'Long pause']],
  ['page numbers', ['14.', '15.']],
])('does not split at %s', async (_, titles) => {
  expect(await readHeadings(titles)).toEqual(['Scene 1']);
});

test('keeps the heading above a cast list', async () => {
  const script = await importText(
    `Scene 3\n\nCharacters:\nAna - a pilot\nBo - her brother\n\n${EXCHANGE}\n\n${EXCHANGE}`,
  );

  expect(listHeadings(script)).toEqual(['Front matter', 'Scene 3']);
});
