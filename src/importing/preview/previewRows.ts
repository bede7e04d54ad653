import type { ParsedLine } from '../../types/parsedScript';
import type { LinePosition } from './corrections';
import { isInPageRange, type PreviewSelection } from './importPreview';

export interface LineRow extends LinePosition {
  type: 'line';
  line: ParsedLine;
}

export type PreviewRow =
  LineRow | { type: 'heading'; sceneIndex: number; heading: string };

/** `doubtful` lists each doubtful line with the line before it, as context. */
export type LineFilter = 'all' | 'doubtful';

/** Flattens the selected scenes into the rows of one list. */
export function listPreviewRows(
  { script, excludedSceneIndexes, pageRange }: PreviewSelection,
  filter: LineFilter,
): PreviewRow[] {
  const excludedIndexes = new Set(excludedSceneIndexes);
  return script.scenes.flatMap(({ heading, lines }, sceneIndex) => {
    if (excludedIndexes.has(sceneIndex)) {
      return [];
    }
    const lineRows = lines
      .map((line, lineIndex): LineRow => ({
        type: 'line',
        sceneIndex,
        lineIndex,
        line,
      }))
      .filter(({ line }) => isInPageRange(line, pageRange))
      .filter(
        ({ line }, index, rows) =>
          filter === 'all' ||
          line.isDoubtful ||
          rows[index + 1]?.line.isDoubtful,
      );
    const headingRow: PreviewRow = { type: 'heading', sceneIndex, heading };
    return lineRows.length > 0 ? [headingRow, ...lineRows] : [];
  });
}
