const PITCHES = [1, 0.8, 1.25, 0.9, 1.12, 0.7, 1.4];

/** Uses every voice once before it reuses one at another pitch. */
export function selectVoice<Voice>(
  voices: readonly Voice[],
  voiceIndex: number,
): { voice: Voice | undefined; pitch: number } {
  const voiceCount = Math.max(1, voices.length);
  const pitchIndex = Math.floor(voiceIndex / voiceCount) % PITCHES.length;
  return {
    voice: voices[voiceIndex % voiceCount],
    pitch: PITCHES[pitchIndex] ?? 1,
  };
}

/** Splits `text` into chunks of at most `maxLength`, after a sentence or else a word. */
export function splitUtteranceText(text: string, maxLength: number): string[] {
  if (text.length <= maxLength) {
    return [text];
  }
  const head = text.slice(0, maxLength);
  const [chunk] = /^[^]*[.!?…]\s/.exec(head) ?? /^[^]*\s/.exec(head) ?? [head];
  return [chunk, ...splitUtteranceText(text.slice(chunk.length), maxLength)];
}
