import type { ParsedLine } from '../../../../src/types/parsedScript';

export type WindowLine = Pick<ParsedLine, 'kind' | 'speakers' | 'text'>;

/** A line with its neighbours in the same scene. Both lists start with the nearest line. */
export interface LineWindow {
  before: WindowLine[];
  line: WindowLine;
  after: WindowLine[];
}
