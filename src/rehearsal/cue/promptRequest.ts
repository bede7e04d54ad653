import { getBaseLanguage } from '../../memory/readings';
import type { Word } from '../../memory/words';
import type { LinePosition } from './LineFollower';
import type { ScriptedLine } from './ScriptedLine';

/** What actors call to the prompter. "Line" works in every language. */
const CALLS_BY_LANGUAGE = new Map([
  ['de', ['text']],
  ['es', ['texto', 'letra']],
  ['fr', ['texte']],
  ['it', ['battuta']],
  ['nl', ['tekst']],
  ['pl', ['tekst']],
  ['pt', ['texto']],
  ['ru', ['текст']],
  ['uk', ['текст']],
]);

/** A word that adds this much to the alignment's cost is no word of the script, misheard. */
const MIN_UNSCRIPTED_COST = 14;

/** Returns the index in `heardWords` of a final call for a prompt, if there is one. */
export function findPromptRequest(
  line: ScriptedLine,
  heardWords: readonly Word[],
  pauseIndexes: ReadonlySet<number>,
  { spokenWordCount, lastWordCost }: LinePosition,
): number | undefined {
  const index =
    heardWords.length - (heardWords.at(-1)?.normalized === 'please' ? 2 : 1);
  const call = heardWords[index]?.normalized ?? '';
  const localCalls = CALLS_BY_LANGUAGE.get(getBaseLanguage(line.language));
  if (call !== 'line' && !localCalls?.includes(call)) {
    return undefined;
  }
  const scriptedIndex = spokenWordCount - (heardWords.length - index);
  const isScripted =
    line.words[scriptedIndex]?.normalized.startsWith(call) &&
    lastWordCost < MIN_UNSCRIPTED_COST;
  const isSetApart = index === 0 || pauseIndexes.has(index);
  return !isScripted && (isSetApart || lastWordCost >= MIN_UNSCRIPTED_COST)
    ? index
    : undefined;
}
