import type {
  ParsedLine,
  ParsedScene,
  ParsedScript,
} from '../../types/parsedScript';

/** 1-based and inclusive. */
export interface PageRange {
  first: number;
  last: number;
}

/** A parsed script with the user's corrections. Excluded lines stay in `script`, so indexes are stable. */
export interface ImportPreview {
  script: ParsedScript;
  roleNames: readonly string[];
  excludedSceneIndexes: readonly number[];
  /** Null selects every page. */
  pageRange: PageRange | null;
}

export type PreviewSelection = Omit<ImportPreview, 'roleNames'>;

export interface PreviewCharacter {
  name: string;
  lineCount: number;
}

/** Sorted by line count, then by first appearance. */
export function listCharacters(
  scenes: readonly ParsedScene[],
): PreviewCharacter[] {
  const lineCounts = new Map<string, number>();
  for (const scene of scenes) {
    for (const line of scene.lines) {
      for (const name of line.speakers) {
        lineCounts.set(name, (lineCounts.get(name) ?? 0) + 1);
      }
    }
  }
  return [...lineCounts]
    .map(([name, lineCount]) => ({ name, lineCount }))
    .sort((left, right) => right.lineCount - left.lineCount);
}

/** Excludes front and back matter, and selects the only role of a monologue. */
export function createPreview(script: ParsedScript): ImportPreview {
  const names = listCharacters(script.scenes).map(({ name }) => name);
  const supplementaryIndexes = script.scenes.flatMap((scene, index) =>
    scene.isSupplementary ? index : [],
  );
  const hasMainScene = supplementaryIndexes.length < script.scenes.length;
  return {
    script,
    roleNames: names.length === 1 ? names : [],
    excludedSceneIndexes: hasMainScene ? supplementaryIndexes : [],
    pageRange: null,
  };
}

export function isInPageRange(
  { page }: ParsedLine,
  range: PageRange | null,
): boolean {
  return (
    range === null ||
    page === undefined ||
    (page >= range.first && page <= range.last)
  );
}

/** Returns null for a format that has no pages. */
export function getPageRange(scenes: readonly ParsedScene[]): PageRange | null {
  const pages = scenes.flatMap(scene =>
    scene.lines.flatMap(line => line.page ?? []),
  );
  const [first, last] = [pages[0], pages[pages.length - 1]];
  return first === undefined || last === undefined ? null : { first, last };
}

/** Returns the selected scenes with their selected lines, omitting scenes that have none. */
export function selectScenes({
  script,
  excludedSceneIndexes,
  pageRange,
}: PreviewSelection): ParsedScene[] {
  const excludedIndexes = new Set(excludedSceneIndexes);
  return script.scenes
    .filter((_scene, index) => !excludedIndexes.has(index))
    .map(scene => ({
      ...scene,
      lines: scene.lines.filter(line => isInPageRange(line, pageRange)),
    }))
    .filter(scene => scene.lines.length > 0);
}

/** Resolves a typed name to a character's: exactly if possible, else ignoring case. */
export function findCharacterName(
  characters: readonly PreviewCharacter[],
  enteredName: string,
): string | undefined {
  const names = characters.map(({ name }) => name);
  return names.includes(enteredName)
    ? enteredName
    : names.find(name => name.toLowerCase() === enteredName.toLowerCase());
}
