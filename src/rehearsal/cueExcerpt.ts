const MIN_EXCERPT_LENGTH = 25;
const MAX_EXCERPT_LENGTH = 140;

/** In order of preference: the end of a sentence, of a clause, of a word. */
const BOUNDARY_PATTERNS = [
  /[.!?…]["'”’»)]*\s+|[。！？]/g,
  /[,;:—]\s+|[、，]/g,
  /\s+/g,
];

/** Returns the end of a speech: enough for an actor to recognize the cue. */
export function getCueExcerpt(spokenText: string): string {
  for (const pattern of BOUNDARY_PATTERNS) {
    const startIndex = Array.from(
      spokenText.matchAll(pattern),
      match => match.index + match[0].length,
    )
      .filter(index => spokenText.length - index >= MIN_EXCERPT_LENGTH)
      .at(-1);
    const excerpt = spokenText.slice(startIndex);
    if (excerpt.length <= MAX_EXCERPT_LENGTH) {
      return excerpt;
    }
  }
  return spokenText.slice(-MAX_EXCERPT_LENGTH);
}
