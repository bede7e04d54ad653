import type { ImportTask } from '../ImportTask';
import type { LayoutDocument, LayoutLine } from '../layout/layoutDocument';
import { getMatchRatio } from '../statistics';
import { findLabels, type AcceptedLabel } from './findLabels';
import { parseHeading, type Heading } from './headings';
import { findLabelCandidates, parseStatedLabel } from './labelCandidates';
import { isUpperCase } from './textPatterns';
import {
  CAST_HEADING_PATTERN,
  NON_SPEAKER_PATTERN,
  TRANSITION_PATTERN,
} from './vocabulary';

export interface MarkedLine extends LayoutLine {
  heading?: Heading;
  label?: AcceptedLabel;
  /** A sound cue, a transition or the like, which is never spoken. */
  isTechnicalCue?: boolean;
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
        ...layoutLine,
        heading: parseHeading(layoutLine),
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
      const { name = '', separator } = candidates[0] ?? {};
      if (
        name &&
        [NON_SPEAKER_PATTERN, TRANSITION_PATTERN, CAST_HEADING_PATTERN].some(
          pattern => pattern.test(name),
        )
      ) {
        line.isTechnicalCue =
          isUpperCase(name) || (separator === 'colon' && !document.isWrapped);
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
