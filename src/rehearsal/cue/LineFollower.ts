import { Aligner, type CostRow, type EditCosts } from '../../memory/Aligner';
import { getSounds } from '../../memory/pronunciation';
import { SOUND_COSTS } from '../../memory/soundCosts';
import type { Word } from '../../memory/words';
import type { ScriptedLine, WordBreak } from './ScriptedLine';

export interface LinePosition {
  spokenWordCount: number;
  /**
   * How much cheaper it is to explain a silence now as the end of the line
   * than as a pause inside it, in the units of `SOUND_COSTS`.
   */
  endMargin: number;
  /** How much the last heard word added to the alignment's cost. */
  lastWordCost: number;
  /** How much more the latest speech has cost than mishearing would explain. */
  offScriptCost: number;
}

interface AlignmentState {
  costs: CostRow;
  minCost: number;
  offScriptCost: number;
}

// Pauses are aligned like sounds. That tells "Julia! Eh?" from a drawn-out "Julia".
const HEARD_PAUSE = '|';
const BREAK_SYMBOLS = { clause: ';', sentence: '!', direction: '!' };
const PAUSE_GAP_COSTS = new Map([
  [HEARD_PAUSE, 8],
  [BREAK_SYMBOLS.clause, 0],
  [BREAK_SYMBOLS.sentence, 12],
]);

const COSTS: EditCosts = {
  getGapCost: symbol =>
    PAUSE_GAP_COSTS.get(symbol) ?? SOUND_COSTS.getGapCost(symbol),
  getSubstitutionCost(expected, actual) {
    const isBreak = PAUSE_GAP_COSTS.has(expected);
    if (isBreak !== (actual === HEARD_PAUSE)) {
      return COSTS.getGapCost(expected) + COSTS.getGapCost(actual);
    }
    return isBreak ? 0 : SOUND_COSTS.getSubstitutionCost(expected, actual);
  },
};

/** Going back or skipping ahead costs about as much as three short words. */
const JUMP_COST = 35;

/** How unusual it is to fall silent at each kind of break. */
const STOP_COSTS: Record<WordBreak, number> = {
  none: 20,
  clause: 6,
  sentence: 0,
  direction: 0,
};

const RECENT_WORD_COUNT = 4;

/** Misheard speech averages less than this, and unrelated speech about twice as much. */
const MISHEARD_COST_PER_SOUND = 2;

/** A revision of older words cannot move the position, so it is not realigned. */
const MAX_REVISED_WORD_COUNT = 12;

/** Tracks the actor's position in a line by aligning heard sounds with the script's. */
export class LineFollower {
  private readonly aligner: Aligner;
  /** Symbol offsets by word count: where that many words end, and where the next starts. */
  private readonly endOffsets = [0];
  private readonly startOffsets = [0];
  /** Entry `n` is the cost row after `n` heard words. */
  private readonly rows: AlignmentState[];
  private heardWords: readonly Word[] = [];

  constructor(private readonly line: ScriptedLine) {
    const symbols: string[] = [];
    line.words.forEach(({ sounds, breakAfter }, index) => {
      symbols.push(...sounds);
      this.endOffsets.push(symbols.length);
      if (breakAfter !== 'none' && index < line.words.length - 1) {
        symbols.push(BREAK_SYMBOLS[breakAfter]);
      }
      this.startOffsets.push(symbols.length);
    });
    this.aligner = new Aligner(symbols, COSTS);
    this.rows = [
      { costs: this.aligner.createFirstRow(), minCost: 0, offScriptCost: 0 },
    ];
  }

  /** `pauseIndexes` holds the index of each of the `heardWords` that follows a pause. */
  followWords(
    heardWords: readonly Word[],
    pauseIndexes: ReadonlySet<number>,
  ): LinePosition {
    const sharedCount = Math.min(heardWords.length, this.heardWords.length);
    let index = Math.max(0, sharedCount - MAX_REVISED_WORD_COUNT);
    while (
      index < sharedCount &&
      heardWords[index]!.normalized === this.heardWords[index]!.normalized
    ) {
      index++;
    }
    this.rows.length = index + 1;
    for (; index < heardWords.length; index++) {
      this.appendRow(heardWords[index]!, pauseIndexes.has(index));
    }
    this.heardWords = heardWords;
    return this.getPosition();
  }

  private appendRow(word: Word, followsPause: boolean): void {
    const previous = this.rows.at(-1)!;
    const sounds = getSounds(word, this.line.language);
    let costs = this.addJumps(previous, word);
    for (const symbol of followsPause ? [HEARD_PAUSE, ...sounds] : sounds) {
      costs = this.aligner.computeNextRow(costs, symbol);
    }
    const minCost = Math.min(...this.getWordCosts(costs));
    const excessCost =
      minCost - previous.minCost - MISHEARD_COST_PER_SOUND * sounds.length;
    const offScriptCost = Math.max(0, previous.offScriptCost + excessCost);
    this.rows.push({ costs, minCost, offScriptCost });
  }

  /** Lets `nextWord` start anywhere, and follow a sentence without a pause if it is exact. */
  private addJumps(state: AlignmentState, nextWord: Word): CostRow {
    const costs = state.costs.slice();
    this.line.words.forEach(({ normalized }, index) => {
      const offset = this.startOffsets[index]!;
      const runOnCost =
        normalized === nextWord.normalized
          ? costs[this.endOffsets[index]!]!
          : Infinity;
      costs[offset] = Math.min(
        costs[offset]!,
        state.minCost + JUMP_COST,
        runOnCost,
      );
    });
    return costs;
  }

  /** Entry `n` is the cost of having said exactly `n` words. */
  private getWordCosts(costs: CostRow): number[] {
    return this.endOffsets.map((offset, count) =>
      Math.min(costs[offset]!, costs[this.startOffsets[count]!]!),
    );
  }

  private getCostOfLastWords(wordCount: number): number {
    return (
      this.rows.at(-1)!.minCost - (this.rows.at(-1 - wordCount)?.minCost ?? 0)
    );
  }

  private getPosition(): LinePosition {
    const { costs, minCost, offScriptCost } = this.rows.at(-1)!;
    const wordCosts = this.getWordCosts(costs);
    const recentCost = this.getCostOfLastWords(RECENT_WORD_COUNT);
    // A recognizer that has been accurate is believed, even about a stop in mid-phrase.
    const pauseCosts = wordCosts.slice(0, -1).map((cost, count) => {
      const wordBreak = this.line.words[count - 1]?.breakAfter ?? 'none';
      return cost + Math.min(STOP_COSTS[wordBreak], 2 * recentCost);
    });
    return {
      spokenWordCount: wordCosts.indexOf(minCost),
      endMargin: Math.min(...pauseCosts) - wordCosts.at(-1)!,
      lastWordCost: this.getCostOfLastWords(1),
      offScriptCost,
    };
  }
}
