import { tokenizeWords, type Word } from '../memory/words';
import { LineFollower, type LinePosition } from './cue/LineFollower';
import { parseScriptedLine } from './cue/ScriptedLine';

/** Fewer words than this may be a misheard ending that resembles the next line. */
const MIN_RUN_ON_WORD_COUNT = 3;
const MAX_NEXT_TEXT_LENGTH = 300;
const NO_PAUSE_INDEXES: ReadonlySet<number> = new Set();

/** Finds where speech passes from one line into the next when no pause separates them. */
export class RunOnDetector {
  private readonly follower: LineFollower;
  private readonly lineWordCount: number;

  constructor(text: string, nextSpokenText: string, language: string) {
    const nextText = nextSpokenText.slice(0, MAX_NEXT_TEXT_LENGTH);
    this.lineWordCount = tokenizeWords(text, language).length;
    this.follower = new LineFollower(
      parseScriptedLine(`${text} ${nextText}`, language),
    );
  }

  hasRunOn(heardWords: readonly Word[]): boolean {
    const { spokenWordCount, offScriptCost, lastWordCost } =
      this.findPosition(heardWords);
    return (
      spokenWordCount >= this.lineWordCount + MIN_RUN_ON_WORD_COUNT &&
      (offScriptCost === 0 || lastWordCost === 0)
    );
  }

  /** How many of `heardWords` belong to the first line. One inexact extra word still does. */
  countLineWords(heardWords: readonly Word[]): number {
    const { spokenWordCount, lastWordCost } = this.findPosition(heardWords);
    if (spokenWordCount <= this.lineWordCount + 1 && lastWordCost > 0) {
      return heardWords.length;
    }
    let lineWords = heardWords;
    while (this.findPosition(lineWords).spokenWordCount > this.lineWordCount) {
      lineWords = lineWords.slice(0, -1);
    }
    return lineWords.length;
  }

  private findPosition(heardWords: readonly Word[]): LinePosition {
    return this.follower.followWords(heardWords, NO_PAUSE_INDEXES);
  }
}
