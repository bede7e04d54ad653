import { getSpokenText } from '../../memory/lineText';
import { getSounds } from '../../memory/pronunciation';
import { tokenizeWords, type Word } from '../../memory/words';

/** What the script has between a word and the next. */
export type WordBreak = 'none' | 'clause' | 'sentence' | 'direction';

export interface ScriptedWord extends Word {
  sounds: readonly string[];
  breakAfter: WordBreak;
}

export interface ScriptedLine {
  language: string;
  words: ScriptedWord[];
  /** The line ends in a dash: the next speaker cuts in. */
  isInterrupted: boolean;
}

function classifyBreak(word: Word, separator: string): WordBreak {
  if (separator.includes('[')) {
    return 'direction';
  }
  const isAbbreviation = word.readings.length > 0 && !/\d/.test(word.text);
  const punctuation = isAbbreviation ? separator.replace('.', '') : separator;
  if (/[.!?…。！？؟।]/.test(punctuation)) {
    return 'sentence';
  }
  return /[,;:—–、，；：،]|--| - /.test(punctuation) ? 'clause' : 'none';
}

export function parseScriptedLine(
  text: string,
  language: string,
): ScriptedLine {
  const words = tokenizeWords(text, language);
  return {
    language,
    words: words.map((word, index) => ({
      ...word,
      sounds: getSounds(word, language),
      breakAfter: classifyBreak(
        word,
        text.slice(word.end, words[index + 1]?.start),
      ),
    })),
    isInterrupted: /[-–—―⸺]/.test(getSpokenText(text.slice(words.at(-1)?.end))),
  };
}
