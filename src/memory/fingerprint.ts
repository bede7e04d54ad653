import hashString from '@emotion/hash';
import type { Line } from '../types/script';
import { tokenizeWords } from './words';

/** One of the actor's lines, with the speech before it in its scene. */
export interface CuedLine {
  line: Line;
  cue: Line | undefined;
}

export interface Fingerprint {
  textHash: string;
  cueHash: string;
}

interface WordDigest {
  hash: string;
  wordCount: number;
}

// Lines are immutable, and an edit replaces only the edited one.
const digestsByLine = new WeakMap<Line, WordDigest>();

export function getWordDigest(line: Line, language: string): WordDigest {
  let digest = digestsByLine.get(line);
  if (!digest) {
    const words = tokenizeWords(line.text, language);
    digest = {
      hash: hashString(words.map(word => word.normalized).join(' ')),
      wordCount: words.length,
    };
    digestsByLine.set(line, digest);
  }
  return digest;
}

/** Ignores case, punctuation and directions, as scoring does. */
export function getFingerprint(
  { line, cue }: CuedLine,
  language: string,
): Fingerprint {
  return {
    textHash: getWordDigest(line, language).hash,
    cueHash: cue ? getWordDigest(cue, language).hash : '',
  };
}
