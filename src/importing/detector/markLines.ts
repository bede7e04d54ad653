import type { ImportTask } from '../ImportTask';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import { getMatchRatio } from '../statistics';
import { findHomonymNames } from './findHomonymNames';
import { findHonorificNames } from './findHonorificNames';
import { findLabels, type AcceptedLabel } from './findLabels';
import { parseHeading, type Heading } from './headings';
import { findLabelCandidates, parseStatedLabel } from './labelCandidates';
import { isUpperCase, startsWithBracket } from './textPatterns';
import {
  CAST_HEADING_PATTERN,
  CREDIT_PATTERN,
  DIRECTION_START_PATTERN,
  NON_SPEAKER_PATTERN,
  PRODUCTION_CUE_PATTERN,
  SHOT_PATTERN,
  TRANSITION_PATTERN,
} from './vocabulary';

const NON_SPEAKER_PATTERNS = [
  NON_SPEAKER_PATTERN,
  TRANSITION_PATTERN,
  CAST_HEADING_PATTERN,
];

/** A note's number, as in "[1]", "(1)" or "f(1)", before a sentence rather than a label. */
const FOOTNOTE_PATTERN =
  /^fn?[[({]\d{1,3}[\])}] |^[[({]\d{1,3}[\])}] (?![\p{L} ]{1,20}:)\P{Lu}*\p{Lu}\P{Lu}/u;
/** Russian editions end a note that translates a phrase with the phrase's language. */
const TRANSLATION_NOTE_PATTERN =
  /\((?:англ|фр|франц|нем|лат|ит|итал|исп|греч|польск)\.\)\.?$/;
/** A line with no lower case outside parentheses. */
const CUE_OR_LYRIC_PATTERN = /^[^\p{Ll}(]*(?:\(|$)/u;

export interface MarkedLine extends LayoutLine {
  heading?: Heading;
  label?: AcceptedLabel;
  /** A sound cue, a transition, a footnote or the like, which is never spoken. */
  isTechnicalCue?: boolean;
}

export function isEstablishedLabel(line: MarkedLine): boolean {
  return line.label?.isEstablished ?? false;
}

/** Returns the text of `line` that is neither its heading nor its label. */
export function getOwnText(line: MarkedLine | undefined): string {
  return (
    (line?.heading
      ? line.heading.description
      : (line?.label?.speech ?? line?.text)) ?? ''
  );
}

function isFootnote({ text, gapBefore, isPageStart }: LayoutLine): boolean {
  // A note's number on a line of its own is removed as a page number.
  const isNumbered = isPageStart || /^[\d*]/.test(text);
  return (
    (gapBefore > 0 && FOOTNOTE_PATTERN.test(text)) ||
    (isNumbered && TRANSLATION_NOTE_PATTERN.test(text))
  );
}

/** Marks each line that is a heading, a technical cue or the start of a speech. */
export async function markLines(
  document: LayoutDocument,
  task: ImportTask,
): Promise<MarkedLine[]> {
  const lines: MarkedLine[] = [];
  const homonymKeys = findHomonymNames(document.lines);
  const honorificKeys = findHonorificNames(document.lines);
  const candidatesByLine = await task.map(
    document.lines,
    (layoutLine, index) => {
      const line: MarkedLine = {
        heading: parseHeading(layoutLine),
        ...layoutLine,
      };
      lines.push(line);
      if (line.role === 'character') {
        line.label = {
          ...parseStatedLabel(line, index),
          isEstablished: true,
          isDoubtful: false,
        };
      }
      if (line.role || line.heading) {
        return [];
      }
      if (PRODUCTION_CUE_PATTERN.test(line.text) || isFootnote(line)) {
        line.isTechnicalCue = true;
        return [];
      }
      const candidates = findLabelCandidates(line, index, honorificKeys);
      const [candidate] = candidates;
      if (!candidate || homonymKeys.has(candidate.key)) {
        return candidates;
      }
      if (NON_SPEAKER_PATTERNS.some(pattern => pattern.test(candidate.name))) {
        line.isTechnicalCue =
          !startsWithBracket(line.text) &&
          (candidate.letterCase === 'upper' ||
            (['colon', 'gap'].includes(candidate.separator) &&
              (!document.isWrapped || line.gapBefore > 0)));
        return [];
      }
      if (
        DIRECTION_START_PATTERN.test(candidate.name) ||
        CREDIT_PATTERN.test(document.lines[index + 1]?.text ?? '')
      ) {
        return [];
      }
      if (SHOT_PATTERN.test(candidate.name)) {
        // Beside other capitals, the line can be a lyric or a shouted speech.
        line.isTechnicalCue =
          isUpperCase(line.text) &&
          ![index - 1, index + 1].some(position =>
            CUE_OR_LYRIC_PATTERN.test(document.lines[position]?.text ?? ''),
          );
        return [];
      }
      return candidates;
    },
  );
  const statedRatio = getMatchRatio(
    lines,
    ({ role, heading }) => role && role !== 'title-page' && !heading,
  );
  if (statedRatio < 0.5) {
    for (const [index, label] of await findLabels(
      candidatesByLine,
      document,
      task,
    )) {
      lines[index]!.label = label;
    }
  }
  return lines;
}
