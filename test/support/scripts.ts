import type { ParsedLine, ParsedScript } from '../../src/types/parsedScript';
import { parseRows } from '../../dev/seed/sampleScript';

/** Builds a script from scenes of `Speaker: text` rows; other rows are action. */
export function buildScript(
  title: string,
  scenes: Record<string, string[]>,
): ParsedScript {
  return {
    title,
    sourceType: 'text',
    language: 'en',
    scenes: Object.entries(scenes).map(([heading, rows]) => ({
      heading,
      lines: parseRows(rows),
    })),
  };
}

/** createScript gives its lines the ids l1 to l7, its scenes s1 and s2, Ana c1 and Ben c2. */
export const SHORT_SCRIPT = buildScript('The Ferry', {
  'On the quay': [
    'Dawn. Two suitcases.',
    'Ana: Did you bring the tickets?',
    'Ben: I thought you had them in your coat.',
    'Ana: [Searching.] Then we are swimming to the island.',
    'Ben: You always wanted a quiet holiday.',
  ],
  'On deck': [
    'Ben: The captain believed every word.',
    'Ana: He is my uncle, and he never listens.',
  ],
});

const VOCABULARY = (
  'the a you I we never always tomorrow window letter garden remember promised nothing morning ' +
  'believe house river quietly answer brother money winter leave stay because before again tell truth'
).split(' ');

/** A deterministic script of any length, for property tests and benchmarks. */
export function generateScript(
  lineCount: number,
  { linesPerScene = 400, seed = 1 } = {},
): ParsedScript {
  let state = seed;
  const getRandomInteger = (limit: number) => {
    state = (state * 48271) % 2147483647;
    return state % limit;
  };
  const lines = Array.from({ length: lineCount }, (_, index): ParsedLine => {
    const words = Array.from(
      { length: 4 + getRandomInteger(20) },
      () => VOCABULARY[getRandomInteger(VOCABULARY.length)],
    );
    return {
      kind: 'dialogue',
      speakers: [index % 2 === 0 ? 'Ana' : 'Ben'],
      text: `So ${words.join(' ')}.`,
    };
  });
  return {
    title: `Play of ${lineCount} lines`,
    sourceType: 'text',
    language: 'en',
    scenes: Array.from(
      { length: Math.ceil(lineCount / linesPerScene) },
      (_, index) => ({
        heading: `Scene ${index + 1}`,
        lines: lines.slice(index * linesPerScene, (index + 1) * linesPerScene),
      }),
    ),
  };
}
