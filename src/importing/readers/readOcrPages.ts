import { createImportError } from '../importErrors';
import type { ImportTask } from '../ImportTask';
import {
  POINTS_PER_COLUMN,
  type LayoutDocument,
} from '../layout/layoutDocument';
import { layOutPages } from '../layout/layOutPages';
import type { TextFragment } from '../layout/pageRows';
import type { OcrLine, OcrPage, OcrWord } from '../ocrPage';
import { getMedian, getPercentile } from '../statistics';

/** Every page is scaled to this size, whatever the distance of the camera. */
const FONT_SIZE = 12;
const INDENT_TOLERANCE = 3;
const CUE_PATTERN = /^\p{Lu}[\p{Lu} .']{1,24}(?:\(.*\))?$/u;

function getCenter({ box }: OcrWord): { x: number; y: number } {
  return { x: box.left + box.width / 2, y: box.top + box.height / 2 };
}

function getSlope({ words = [] }: OcrLine): number[] {
  if (words.length < 4) {
    return [];
  }
  const [first, last] = [getCenter(words[0]!), getCenter(words.at(-1)!)];
  return last.x === first.x ? [] : [(last.y - first.y) / (last.x - first.x)];
}

/** Specks and page edges are recognized as punctuation, or as stray letters beside the text. */
function isSpeck(
  words: readonly OcrWord[],
  index: number,
  phraseCount: number,
): boolean {
  const text = words.map(word => word.text).join('');
  const strayPattern =
    index === 0 ? /^[\p{Ll}\p{P}\p{S}]{1,2}$/u : /^[A-Za-z]$/;
  return (
    !/[\p{L}\p{N}]/u.test(text) || (phraseCount > 1 && strayPattern.test(text))
  );
}

/** Splits a line at its wide gaps, such as the one inside dual dialogue. */
function splitIntoPhrases(line: OcrLine, characterWidth: number): OcrWord[][] {
  const phrases: OcrWord[][] = [];
  let previousRight = -Infinity;
  for (const word of line.words?.length ? line.words : [line]) {
    if (word.box.left - previousRight > characterWidth * 4) {
      phrases.push([]);
    }
    phrases.at(-1)?.push(word);
    previousRight = word.box.left + word.box.width;
  }
  return phrases.filter(
    (words, index) => !isSpeck(words, index, phrases.length),
  );
}

/** Removes the page's skew and scale, and moves its left margin to 0. */
export function convertOcrPage(page: OcrPage): TextFragment[] {
  const lines = page.lines.filter(line => line.text.trim() !== '');
  const slope = getMedian(lines.flatMap(getSlope));
  const characterWidth =
    getMedian(lines.map(line => line.box.width / line.text.length)) || 1;
  const scale = POINTS_PER_COLUMN / characterWidth;
  const fragments = lines
    .flatMap(line => splitIntoPhrases(line, characterWidth))
    .map((words): TextFragment => {
      const centers = words.map(getCenter);
      const shift = centers[0]!.y * slope;
      return {
        // A lone capital I is often recognized as a vertical bar.
        text: words.map(({ text }) => (text === '|' ? 'I' : text)).join(' '),
        left: (Math.min(...words.map(({ box }) => box.left)) + shift) * scale,
        right:
          (Math.max(...words.map(({ box }) => box.left + box.width)) + shift) *
          scale,
        baseline: getMedian(centers.map(({ x, y }) => y - x * slope)) * scale,
        fontSize: FONT_SIZE,
      };
    });
  const margin = getPercentile(
    fragments.filter(({ text }) => text.length > 8).map(({ left }) => left),
    0.05,
  );
  return shiftFragments(fragments, -margin);
}

function shiftFragments(
  fragments: readonly TextFragment[],
  distance: number,
): TextFragment[] {
  return fragments.map(fragment => ({
    ...fragment,
    left: fragment.left + distance,
    right: fragment.right + distance,
  }));
}

/** A page with only dialogue shows no left margin, so pages are aligned on their cues. */
function alignPages(
  pages: readonly (readonly TextFragment[])[],
): TextFragment[][] {
  const cuePositions = pages.map(fragments =>
    fragments
      .filter(({ text }) => CUE_PATTERN.test(text))
      .map(({ left }) => left),
  );
  const commonPosition = getMedian(cuePositions.flat());
  return cuePositions.map((positions, index) =>
    shiftFragments(
      pages[index]!,
      positions.length < 3 ? 0 : commonPosition - getMedian(positions),
    ),
  );
}

export async function layOutRecognizedPages(
  pages: readonly (readonly TextFragment[])[],
  task: ImportTask,
): Promise<LayoutDocument> {
  const lines = await layOutPages(alignPages(pages), task);
  if (lines.length === 0) {
    throw createImportError(
      'import-no-text-recognized',
      `no text in ${pages.length} pages`,
    );
  }
  return { lines, isWrapped: true, indentTolerance: INDENT_TOLERANCE };
}
