import type { ImportTask } from '../ImportTask';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import { getMatchRatio } from '../statistics';
import { findLabels, type AcceptedLabel } from './findLabels';
import { parseHeading, type Heading } from './headings';
import { findLabelCandidates, parseStatedLabel } from './labelCandidates';
import { startsWithBracket } from './textPatterns';
import {
  CAST_HEADING_PATTERN,
  CREDIT_PATTERN,
  DIRECTION_START_PATTERN,
  NON_SPEAKER_PATTERN,
  TRANSITION_PATTERN,
} from './vocabulary';

const NON_SPEAKER_PATTERNS = [
  NON_SPEAKER_PATTERN,
  TRANSITION_PATTERN,
  CAST_HEADING_PATTERN,
];

export interface MarkedLine extends LayoutLine {
  heading?: Heading;
  label?: AcceptedLabel;
  /** A sound cue, a transition or the like, which is never spoken. */
  isTechnicalCue?: boolean;
}

/** Returns the text of `line` that is neither its heading nor its label. */
export function getOwnText(line: MarkedLine | undefined): string {
  return (
    (line?.heading
      ? line.heading.description
      : (line?.label?.speech ?? line?.text)) ?? ''
  );
}

/** Marks each line that is a heading, a technical cue or the start of a speech. */
export async function markLines(
  document: LayoutDocument,
  task: ImportTask,
): Promise<MarkedLine[]> {
  const lines: MarkedLine[] = [];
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
      const candidates =
        line.role || line.heading ? [] : findLabelCandidates(line, index);
      const [candidate] = candidates;
      if (
        candidate &&
        NON_SPEAKER_PATTERNS.some(pattern => pattern.test(candidate.name))
      ) {
        line.isTechnicalCue =
          !startsWithBracket(line.text) &&
          (candidate.letterCase === 'upper' ||
            (candidate.separator === 'colon' && !document.isWrapped));
        return [];
      }
      if (
        candidate &&
        (DIRECTION_START_PATTERN.test(candidate.name) ||
          CREDIT_PATTERN.test(document.lines[index + 1]?.text ?? ''))
      ) {
        return [];
      }
      return candidates;
    },
  );
  if (getMatchRatio(lines, line => line.role) < 0.5) {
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
