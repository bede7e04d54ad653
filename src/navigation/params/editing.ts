import type { ParsedScript } from '../../types/parsedScript';

export type EditingParams = {
  DraftReview: { scriptId: string; draft: ParsedScript };
  /** Without `scriptId`, the notes of every script, including those no longer shared. */
  Notes: { scriptId?: string };
};
