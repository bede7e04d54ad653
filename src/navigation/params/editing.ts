import type { ParsedScript } from '../../types/parsedScript';

export type EditingParams = {
  DraftReview: { scriptId: string; draft: ParsedScript };
  Notebooks: undefined;
  Notes: { scriptId: string };
};
