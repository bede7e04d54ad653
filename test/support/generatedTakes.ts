import type { Take } from './speechReplay';

type Random = () => number;

const SENTENCES = [
  'No.',
  'Well?',
  'Thank you.',
  'Sit down, Martha.',
  'I never said that.',
  'Go on, go on, go on!',
  'Who left the garden gate open?',
  'You promised me an answer by Thursday.',
  'The last train went twenty minutes ago.',
  'If your brother asks, tell him nothing.',
  'There is a letter under the clock, and it is not for you.',
  'I counted the spoons twice, and I shall count them again.',
  'Nobody in this house has told the truth since the wedding.',
  'We were happy here once, before the river took the orchard.',
];

const PARTIAL_INTERVAL_MS = 100;
const MISHEARD_WORD_SHARE = 0.25;

/** Returns a seeded generator of numbers from 0 to 1. */
export function createRandom(seed: number): Random {
  let state = seed * 7919 + 1;
  return () => {
    state = (state * 48271) % 2147483647;
    return state / 2147483647;
  };
}

/** Draws from a near-normal distribution with mean 0 and standard deviation 1. */
export function drawNormal(random: Random): number {
  return (random() + random() + random() - 1.5) * 2;
}

function drawItem(items: ArrayLike<string>, random: Random): string {
  return items[Math.floor(random() * items.length)]!;
}

function mishearWord(word: string, random: Random): string {
  const index = Math.floor(random() * word.length);
  const letter = drawItem('aeioubdklmnst', random);
  const separator = random() < 0.3 ? ' ' : '';
  return word.slice(0, index) + letter + separator + word.slice(index + 1);
}

/** Generates a line, with pauses of 0.25 to 1 s between sentences and one word in four misheard. */
export function generateTake(sentenceCount: number, random: Random): Take {
  const sentences = Array.from({ length: sentenceCount }, () =>
    drawItem(SENTENCES, random),
  );
  const take: Take = { line: sentences.join(' '), voiced: [], partials: [] };
  const msPerLetter = 45 + 30 * random();
  let timeMs = 300 + 700 * random();
  let transcript = '';
  for (const sentence of sentences) {
    const startMs = timeMs;
    for (const word of sentence.toLowerCase().match(/[a-z]+/g)!) {
      const heard =
        random() < MISHEARD_WORD_SHARE ? mishearWord(word, random) : word;
      const durationMs = 100 + msPerLetter * word.length;
      const partialCount = Math.ceil(durationMs / PARTIAL_INTERVAL_MS);
      for (let count = 1; count <= partialCount; count++) {
        const prefix = heard.slice(
          0,
          Math.floor((heard.length * count) / partialCount),
        );
        take.partials.push([
          timeMs + count * PARTIAL_INTERVAL_MS,
          transcript + prefix,
        ]);
      }
      transcript += `${heard} `;
      timeMs += durationMs;
    }
    take.voiced.push([startMs, timeMs]);
    timeMs += 250 + 750 * random();
  }
  return take;
}
