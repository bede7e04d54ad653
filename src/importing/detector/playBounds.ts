import difference from 'lodash/difference';
import takeWhile from 'lodash/takeWhile';
import type { LayoutLine } from '../layout/layoutDocument';
import { getMatchRatio } from '../statistics';
import { findPlayEnd } from './findPlayEnd';
import { isEstablishedLabel, type MarkedLine } from './markLines';
import { isTitleLine } from './supplementaryText';
import { CAST_HEADING_PATTERN } from './vocabulary';

/** A range of line indexes; `end` is exclusive. */
interface Bounds {
  start: number;
  end: number;
}

const LICENCE_HEADER_END_PATTERN =
  /^\W*START OF TH\w+ PROJECT GUTENBERG|^\W*END\W*THE SMALL PRINT/i;
const LICENCE_FOOTER_PATTERN =
  /^\W*(?:ENDE?|FIN) (?:\w+ ){1,2}(?:PROJE[CK]?T GUTENBERG|ETEXT)/i;
const TITLE_FIELD_PATTERN = /^(?:title|credit|authors?|by):/i;
const FADE_IN_PATTERN = /^(?:FADE IN|(?:OVER|ON|IN) BLACK|BLACK SCREEN)/;
const MAX_TITLE_PAGE_LINE_COUNT = 20;

/** Returns the lines between Project Gutenberg's header and its licence. */
export function findLicenceBounds(lines: readonly LayoutLine[]): Bounds {
  const headerEnd =
    lines.findIndex(({ text }) => LICENCE_HEADER_END_PATTERN.test(text)) + 1;
  const start = headerEnd > lines.length * 0.9 ? 0 : headerEnd;
  const end = lines.findIndex(
    ({ text }, index) => index > start && LICENCE_FOOTER_PATTERN.test(text),
  );
  return { start, end: end < 0 ? lines.length : end };
}

/** A cast list ends at a heading, or where one of its names comes round again. */
function findCastListEnd(lines: readonly MarkedLine[]): number {
  const castIndex = lines.findIndex(
    line => !line.role && CAST_HEADING_PATTERN.test(line.text),
  );
  const countLabels = (start: number, end?: number) =>
    lines.slice(start, end).filter(isEstablishedLabel).length;
  if (
    castIndex < 0 ||
    // One word under a name can be a speech, unless that name is the title on the first line.
    (castIndex > 1 &&
      isEstablishedLabel(lines[castIndex - 1]!) &&
      !lines[castIndex]!.text.includes(' ')) ||
    countLabels(0, castIndex) > countLabels(castIndex) * 0.1
  ) {
    return 0;
  }
  let listedText = '';
  for (
    let index = castIndex + 1;
    index < Math.min(lines.length, castIndex + 200);
    index++
  ) {
    const { heading, label, text } = lines[index]!;
    if (heading) {
      return index;
    }
    const isDialogue =
      label?.isEstablished &&
      listedText.includes(label.name.toLowerCase()) &&
      !lines.slice(index, index + 40).some(line => line.heading);
    if (isDialogue) {
      return index;
    }
    listedText += `\n${(label?.name ?? text).toLowerCase()}`;
  }
  return castIndex + 1;
}

function findTitlePageEnd(lines: readonly MarkedLine[]): number {
  const statedEnd = takeWhile(lines, ({ role, text }) =>
    role ? role === 'title-page' : TITLE_FIELD_PATTERN.test(text),
  ).length;
  const secondPageIndex = lines.findIndex(line => line.page !== lines[0]?.page);
  const isTitlePage =
    secondPageIndex > 0 &&
    secondPageIndex <= MAX_TITLE_PAGE_LINE_COUNT &&
    !lines
      .slice(0, secondPageIndex)
      .some(line => line.heading ?? isEstablishedLabel(line));
  return isTitlePage ? secondPageIndex : statedEnd;
}

/** Whether `lines` hold a cue above a sentence, as sides that start inside a scene do. */
function hasCuedSpeech(lines: readonly MarkedLine[]): boolean {
  return lines.some(({ label }, index) => {
    const speechLines = label
      ? takeWhile(
          lines.slice(index + 1, index + 20),
          line => line.gapBefore === 0,
        )
      : [];
    return speechLines.some(({ text }) => /\p{Ll} ?[.!?…-]+$/u.test(text));
  });
}

/** Skips sections with no run of dialogue, such as a table of contents or a preface. */
function findFirstSceneIndex(
  lines: readonly MarkedLine[],
  start: number,
): number {
  const isSpeech = lines.some(isEstablishedLabel)
    ? isEstablishedLabel
    : (line: MarkedLine) => line.label;
  const minDensity = getMatchRatio(lines, isSpeech) / 8;
  const headingIndexes = lines.flatMap((line, index) =>
    line.heading && index >= start ? index : [],
  );
  const isScreenplay = lines.some(line => line.heading?.isSlugline);
  const sectionStarts = [start, ...headingIndexes];
  let position = sectionStarts.findIndex((index, order) => {
    const section = lines.slice(index, sectionStarts[order + 1]);
    const { isSlugline, description } = section[0]?.heading ?? {};
    // A bare heading opens a scene even if its characters never speak again.
    const hasOwnSpeakers =
      order > 0 &&
      !description &&
      section.slice(0, 4).some(({ label }) => label && !label.isDoubtful);
    return (
      isSlugline ||
      hasOwnSpeakers ||
      (order === 0 && isScreenplay && hasCuedSpeech(section)) ||
      getMatchRatio(section, isSpeech) > minDensity
    );
  });
  // Earlier scenes of the same act belong to the play, speeches or none.
  const actPosition = sectionStarts.findLastIndex(
    (index, order) => order <= position && lines[index]?.heading?.act,
  );
  if (actPosition >= 0 && position - actPosition <= 3) {
    position = actPosition;
  }
  return sectionStarts[position] ?? start;
}

/** Whether a script with no other front matter opens with a line that names it. */
function startsWithTitle([line, nextLine]: readonly MarkedLine[]): boolean {
  return (
    isTitleLine(line) &&
    !line.label &&
    !/[.,;:!?…-]$/.test(line.text) &&
    nextLine !== undefined &&
    (nextLine.gapBefore > 0 || nextLine.label !== undefined)
  );
}

/** Returns the lines of the play itself, without its front and back matter. */
function findPlayBounds(lines: readonly MarkedLine[]): Bounds {
  const titlePageEnd = findTitlePageEnd(lines);
  if (getMatchRatio(lines, line => line.role) === 1) {
    return { start: titlePageEnd, end: lines.length };
  }
  const matterEnd = Math.max(titlePageEnd, findCastListEnd(lines));
  const firstSceneIndex = findFirstSceneIndex(lines, matterEnd);
  const openingEnd = lines.findIndex(
    line => line.heading ?? isEstablishedLabel(line),
  );
  const fadeInIndex = lines.findIndex(
    ({ text }, index) => index < openingEnd && FADE_IN_PATTERN.test(text),
  );
  const opensWithFadeIn =
    fadeInIndex >= matterEnd &&
    !hasCuedSpeech(lines.slice(matterEnd, fadeInIndex));
  const start =
    (opensWithFadeIn ? fadeInIndex : firstSceneIndex) ||
    Number(startsWithTitle(lines));
  return { start, end: findPlayEnd(lines, start) };
}

export function splitPlay(
  lines: readonly MarkedLine[],
): Record<'front' | 'play' | 'back', MarkedLine[]> {
  const { start, end } = findPlayBounds(lines);
  const front = lines.slice(0, start);
  // A single scene can have its cast list under its heading.
  const openingHeadings = front.filter(
    (line, index) =>
      line.heading &&
      !lines[start]?.heading &&
      CAST_HEADING_PATTERN.test(front[index + 1]?.text ?? ''),
  );
  return {
    front: difference(front, openingHeadings),
    play: openingHeadings.concat(lines.slice(start, end)),
    back: lines.slice(end),
  };
}
