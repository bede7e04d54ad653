import { getSpokenText } from '../../../src/memory/lineText';
import type { ParsedLine, ParsedScript } from '../../../src/types/parsedScript';

function getPlayLines({ scenes }: ParsedScript): ParsedLine[] {
  return scenes.flatMap(scene => (scene.isSupplementary ? [] : scene.lines));
}

/** Returns each turn as "Speaker & Speaker: spoken words", however action divides it. */
export function listSpeeches(script: ParsedScript): string[] {
  const speeches: string[] = [];
  for (const { kind, speakers, text } of getPlayLines(script)) {
    const label = `${speakers.join(' & ')}:`;
    if (kind === 'dialogue') {
      const start = speeches.at(-1)?.startsWith(label) ? speeches.pop() : label;
      speeches.push(`${start} ${getSpokenText(text)}`);
    }
  }
  return speeches;
}

/** Returns each line as stored, with "!" before action. */
export function listLines(script: ParsedScript): string[] {
  return getPlayLines(script).map(({ kind, speakers, text }) =>
    kind === 'action' ? `!${text}` : `${speakers.join(' & ')}: ${text}`,
  );
}

export function listHeadings({ scenes }: ParsedScript): string[] {
  return scenes.map(scene => scene.heading);
}
