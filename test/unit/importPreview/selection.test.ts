import {
  createPreview,
  getPageRange,
  selectScenes,
} from '../../../src/importing/preview/importPreview';
import { createPageRangeSchema } from '../../../src/importing/preview/pageRangeSchema';
import { listPreviewRows } from '../../../src/importing/preview/previewRows';
import type { ParsedLine, ParsedScript } from '../../../src/types/parsedScript';
import { SHORT_SCRIPT } from '../../support/scripts';

function createSpeech(page: number, isDoubtful = false): ParsedLine {
  return {
    kind: 'dialogue',
    speakers: ['Ana'],
    text: `Page ${page}.`,
    page,
    isDoubtful,
  };
}

const SCRIPT: ParsedScript = {
  ...SHORT_SCRIPT,
  scenes: [
    {
      heading: 'Title page',
      isSupplementary: true,
      lines: [{ kind: 'action', speakers: [], text: 'A play', page: 1 }],
    },
    {
      heading: 'One',
      lines: [createSpeech(2), createSpeech(3), createSpeech(4, true)],
    },
    { heading: 'Two', lines: [createSpeech(5)] },
  ],
};
const PREVIEW = createPreview(SCRIPT);

describe('createPreview', () => {
  test('excludes supplementary scenes', () => {
    expect(selectScenes(PREVIEW).map(scene => scene.heading)).toEqual([
      'One',
      'Two',
    ]);
  });

  test('keeps supplementary scenes when there are no others', () => {
    const scenes = SCRIPT.scenes.slice(0, 1);
    expect(selectScenes(createPreview({ ...SCRIPT, scenes }))).toEqual(scenes);
  });

  test('selects the role of a monologue', () => {
    expect(PREVIEW.roleNames).toEqual(['Ana']);
  });

  test('selects no role in a dialogue', () => {
    expect(createPreview(SHORT_SCRIPT).roleNames).toEqual([]);
  });
});

test('a page range cuts a scene and omits scenes outside it', () => {
  expect(
    selectScenes({ ...PREVIEW, pageRange: { first: 3, last: 3 } }),
  ).toEqual([{ heading: 'One', lines: [createSpeech(3)] }]);
});

test('a format without pages has no page range', () => {
  expect(getPageRange(SHORT_SCRIPT.scenes)).toBeNull();
});

test('the doubtful filter lists each doubtful line after its heading and the previous line', () => {
  expect(listPreviewRows(PREVIEW, 'doubtful')).toMatchObject([
    { type: 'heading', heading: 'One' },
    { sceneIndex: 1, lineIndex: 1 },
    { sceneIndex: 1, lineIndex: 2 },
  ]);
});

describe('createPageRangeSchema', () => {
  const schema = createPageRangeSchema({ first: 1, last: 5 });

  test('reads an empty field as that end of the document', () => {
    expect(schema.parse({ first: ' 3 ', last: '' })).toEqual({
      first: 3,
      last: 5,
    });
  });

  test.each(['0', '6', '2.5', 'two'])('refuses the page %j', first => {
    expect(schema.safeParse({ first, last: '' }).error?.issues).toMatchObject([
      { message: 'Enter a page from 1 to 5.' },
    ]);
  });

  test('refuses a reversed range', () => {
    expect(
      schema.safeParse({ first: '4', last: '2' }).error?.issues[0].path,
    ).toEqual(['last']);
  });
});
