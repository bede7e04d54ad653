import range from 'lodash/range';
import {
  importFile,
  importOcrPages,
} from '../../../src/importing/importScript';
import {
  pickStageConvention,
  printScreenplay,
  printStagePlay,
} from '../../support/importing/conventions';
import {
  LAYOUT_WRITERS,
  SCREENPLAY_WRITERS,
} from '../../support/importing/formats';
import {
  createPicker,
  generatePlay,
  listExpectedSpeeches,
} from '../../support/importing/generatePlay';
import { listHeadings, listSpeeches } from '../../support/importing/summaries';
import { paginate, photographPage } from '../../support/importing/writePages';

const stageCases = range(1, 121).map(seed => ({
  seed,
  format: Object.keys(LAYOUT_WRITERS)[seed % 5],
  convention: pickStageConvention(createPicker(seed + 1000)),
}));

test.each(stageCases)(
  'stage play $seed reads back from $format: $convention',
  async ({ seed, format, convention }) => {
    const play = generatePlay(seed);
    const bytes = LAYOUT_WRITERS[format](printStagePlay(play, convention));

    const script = await importFile({ name: 'play', bytes });

    expect(listSpeeches(script)).toEqual(listExpectedSpeeches(play));
    expect(script.title).toBe(play.title);
    expect(listHeadings(script)).toEqual([
      ...(convention.hasCastList ? ['Front matter'] : []),
      'Scene 1',
      'Scene 2',
      'Scene 3',
    ]);
  },
);

test.each(Object.entries(SCREENPLAY_WRITERS))(
  'a screenplay with no file extension reads back from %s',
  async (sourceType, writeFile) => {
    const play = generatePlay(7);

    const script = await importFile({
      name: 'screenplay',
      bytes: writeFile(printScreenplay(play)),
    });

    expect(script).toMatchObject({ sourceType, language: 'en' });
    expect(listSpeeches(script)).toEqual(listExpectedSpeeches(play));
    expect(listHeadings(script)[0]).toBe('Int. Cabin 1 - Night');
  },
);

test('photos at different distances and tilts read back', async () => {
  const play = generatePlay(3, 40);
  const pages = paginate(printScreenplay(play)).map((texts, index) =>
    photographPage(texts, 2 + (index % 3), ((index % 4) - 2) * 0.02),
  );

  expect(listSpeeches(await importOcrPages(pages))).toEqual(
    listExpectedSpeeches(play),
  );
});
