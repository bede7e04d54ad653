import type { ParsedScript } from '../types/parsedScript';

export interface MergeSuggestion {
  /** The name that would disappear. */
  sourceName: string;
  targetName: string;
  reason: 'abbreviation' | 'spelling';
}

export function suggestMerges(
  script: Pick<ParsedScript, 'scenes'>,
): MergeSuggestion[] {
  const names = [
    ...new Set(
      script.scenes.flatMap(({ lines }) =>
        lines.flatMap(line => line.speakers),
      ),
    ),
  ];
  return names.flatMap((sourceName): MergeSuggestion[] => {
    const targetName = names.find(
      name => name !== sourceName && name.startsWith(sourceName),
    );
    return targetName
      ? [{ sourceName, targetName, reason: 'abbreviation' }]
      : [];
  });
}
