import { Aligner, type CostRow } from '../../memory/Aligner';
import { getSounds } from '../../memory/pronunciation';
import { SOUND_COSTS } from '../../memory/soundCosts';
import type { Word } from '../../memory/words';

export class LineFollower {
  private readonly aligner: Aligner;
  private readonly boundaries = [0];
  private readonly rows: CostRow[];
  private heard: readonly Word[] = [];

  constructor(
    private readonly words: readonly Word[],
    private readonly language: string,
  ) {
    const sounds: string[] = [];
    for (const word of words) {
      this.boundaries.push(sounds.push(...getSounds(word, language)));
    }
    this.aligner = new Aligner(sounds, SOUND_COSTS);
    this.rows = [this.aligner.createFirstRow()];
  }

  followWords(heard: readonly Word[]): {
    spokenWordCount: number;
    isEndingMatched: boolean;
  } {
    let index = 0;
    while (heard[index] && heard[index]?.text === this.heard[index]?.text) {
      index++;
    }
    this.rows.length = index + 1;
    this.heard = heard;
    let row = this.rows[index]!;
    for (const word of heard.slice(index)) {
      for (const sound of getSounds(word, this.language)) {
        row = this.aligner.computeNextRow(row, sound);
      }
      this.rows.push(row);
    }
    const costs = this.boundaries.map(boundary => row[boundary]!);
    const spokenWordCount = costs.indexOf(Math.min(...costs));
    const getEnding = (words: readonly Word[]) =>
      words
        .slice(-3)
        .map(word => word.normalized)
        .join();
    return {
      spokenWordCount,
      isEndingMatched:
        spokenWordCount === this.words.length &&
        getEnding(heard) === getEnding(this.words),
    };
  }
}
