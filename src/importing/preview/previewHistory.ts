import union from 'lodash/union';
import without from 'lodash/without';
import type { ImportPreview } from './importPreview';

export interface PreviewHistory {
  current: ImportPreview;
  /** The state before each correction, latest first. */
  previous: readonly ImportPreview[];
}

export function pushCorrection(
  { current, previous }: PreviewHistory,
  corrected: ImportPreview,
): PreviewHistory {
  return { current: corrected, previous: [current, ...previous] };
}

export function undoCorrection(history: PreviewHistory): PreviewHistory {
  const [current, ...previous] = history.previous;
  return current ? { current, previous } : history;
}

/** A role is not a correction: it applies to every state, so undo keeps it. */
export function toggleRole(
  { current, previous }: PreviewHistory,
  name: string,
): PreviewHistory {
  const wasSelected = current.roleNames.includes(name);
  const applyRole = (preview: ImportPreview): ImportPreview => ({
    ...preview,
    roleNames: wasSelected
      ? without(preview.roleNames, name)
      : union(preview.roleNames, [name]),
  });
  return { current: applyRole(current), previous: previous.map(applyRole) };
}
