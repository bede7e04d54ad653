import type { ParsedLine, ParsedScript } from '../../src/types/parsedScript';

/** Each row is `Speaker: text`, or an action without a speaker. */
export function parseRows(rows: readonly string[]): ParsedLine[] {
  return rows.map(row => {
    const [, speaker, text] = /^(\w+): (.*)$/.exec(row) ?? [];
    return speaker && text
      ? { kind: 'dialogue', speakers: [speaker], text }
      : { kind: 'action', speakers: [], text: row };
  });
}

export const SAMPLE_SCRIPT: ParsedScript = {
  title: 'The Tasting Menu',
  sourceType: 'text',
  language: 'en',
  scenes: [
    {
      heading: 'Scene 1: The kitchen',
      lines: parseRows([
        'A restaurant kitchen, ten minutes before service. Nothing is cooking.',
        'Ines: Tell me the gas is off for a reason.',
        'Teo: The gas is off for four reasons. They came in red envelopes.',
        'Ines: There is a critic at table six.',
        'Teo: Then this is a wonderful night to believe in salad.',
        'Wren: [Entering.] Table six wants to know what the chef recommends.',
        'Ines: The chef recommends the place across the road.',
        'Wren: I told her that. She says she owns it.',
      ]),
    },
    {
      heading: 'Scene 2: After service',
      lines: parseRows([
        'Midnight. One candle. A clean plate.',
        'Wren: She ate all of it. She asked what you call the last course.',
        "Ines: That was my lunch. That was my mother's tomato on yesterday's bread.",
        'Teo: I told her it was called Inheritance, and I charged her ninety.',
        'Ines: You knew about the bills in June. Why did you let me paint the dining room?',
        'Teo: Because you sang while you did it.',
        'Ines: [Blowing out the candle.] Save that. We need it for tomorrow.',
      ]),
    },
  ],
};
