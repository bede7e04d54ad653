import { getMatchRatio } from '../statistics';
import type { ClassifiedBlock } from './classifyBlocks';
import type { DirectionModel } from './DirectionModel';
import type { LayoutProfile } from './layoutProfile';
import {
  endsSentence,
  formatDirection,
  startsInLowerCase,
} from './textPatterns';
import { DIRECTION_START_PATTERN } from './vocabulary';

const MAX_SAMPLE_BLOCK_COUNT = 4000;
const FOOTNOTE_MARK_PATTERN =
  / ?(?:\[\d{1,4}\]|\{\d{1,4}\}|\(\d{1,2}\)|<\d{1,4}>)/g;
const PARENTHESES_PATTERN = /[(（](?:[^()（）]|\([^()]*\)){1,2000}[)）]/g;
const SQUARE_BRACKETS_PATTERN = /\[(?:[^[\]]|\[[^[\]]*\]){1,4000}(?:\]|$)/g;
/** Older editions leave "[Kneels." open at the end of a line, and "[Sings." before a song. */
const UNCLOSED_DIRECTION_PATTERN =
  /\[(?:(?:Aside|Reads|Sings)\.|[^[\]\n]{1,100}\.(?=\n))(?![^[]{0,4000}\])/g;
const TRAILING_EXIT_PATTERN =
  /(?<=[.!?]\s{1,2})(?:Exit|Exeunt)\b[^\n!?]{0,60}$/;
const DIALOGUE_DASH_PATTERN = /^(?:--|[—–-]) ?/;

/** Joins wrapped lines, closing up a word that was split at a hyphen. */
export function unwrapLines(text: string): string {
  return text.replace(/([^\s-]-|\S—)\n/g, '$1').replace(/\s{2,}|[\t\n]/g, ' ');
}

/** Writes speeches in the stored form, with the document's directions in square brackets. */
export class SpeechFormatter {
  /** The log odds that parentheses inside a speech hold a direction. */
  private readonly parenthesesPrior: number;
  private readonly usesDialogueDash: boolean;

  constructor(
    allBlocks: readonly ClassifiedBlock[],
    private readonly profile: LayoutProfile,
    private readonly model: DirectionModel,
  ) {
    const blocks = allBlocks
      .slice(0, MAX_SAMPLE_BLOCK_COUNT)
      .filter(block => !block.firstLine.role);
    const countOpeners = (opener: string) =>
      blocks.filter(({ text }) => text.startsWith(opener)).length;
    const speeches = blocks.filter(
      block =>
        block.kind === 'speech' &&
        block.firstLine.label?.placement !== 'own-line',
    );
    const [roundCount, squareCount] = [
      countOpeners('(') + countOpeners('（'),
      countOpeners('['),
    ];
    const hasEvidence = speeches.length > 50 || squareCount > 0;
    const parentheses = speeches.flatMap(
      ({ text }) =>
        text.replace(FOOTNOTE_MARK_PATTERN, '').match(PARENTHESES_PATTERN) ??
        [],
    );
    const hasOwnLineDirections =
      roundCount > Math.max(squareCount * 0.15, speeches.length * 0.005);
    const hasInlineDirections =
      parentheses.length >= 10 &&
      getMatchRatio(parentheses, text => model.isPersonal(text)) < 0.15;
    // Verse and screenplays give directions their own lines, and keep parentheses inside a line for speech.
    const hasSpokenParentheses =
      profile.isVerse || (profile.isScreenplay && profile.hasActionColumn);
    if (
      hasInlineDirections ||
      (hasOwnLineDirections && !hasSpokenParentheses)
    ) {
      this.parenthesesPrior = 4;
    } else {
      this.parenthesesPrior = hasEvidence && !hasOwnLineDirections ? -1 : 0.5;
    }
    this.usesDialogueDash =
      getMatchRatio(speeches, ({ text }) => DIALOGUE_DASH_PATTERN.test(text)) >
      0.7;
  }

  formatSpeech(blocks: readonly ClassifiedBlock[]): string {
    let speech = '';
    for (const block of blocks) {
      // A speech that a page break divides has a dash on both sides of the break.
      const text = speech.endsWith('--')
        ? this.formatBlock(block).replace(DIALOGUE_DASH_PATTERN, '')
        : this.formatBlock(block);
      const keepsBreak =
        block.firstLine.role !== undefined ||
        ((this.profile.isVerse || !this.profile.isWrapped) &&
          !startsInLowerCase(text));
      const isBesideDirection =
        speech.endsWith(']') || block.kind === 'parenthetical';
      speech +=
        (speech && text
          ? keepsBreak && !isBesideDirection
            ? '\n'
            : ' '
          : '') + text;
    }
    return speech;
  }

  private formatBlock(block: ClassifiedBlock): string {
    if (block.kind === 'parenthetical') {
      return /^\((?:more|cont\S*)\)$/i.test(block.text)
        ? ''
        : formatDirection(unwrapLines(block.text));
    }
    if (block.firstLine.role || block.text === '') {
      return block.text.replace(/ {2}|[\t\n]/g, ' ');
    }
    const text = this.markDirections(block.text);
    const lines = this.profile.isVerse
      ? text.split(/\n(?=[^\p{Ll}])/u)
      : [text];
    const speech = lines.map(unwrapLines).join('\n').trim();
    return this.usesDialogueDash
      ? speech.replace(DIALOGUE_DASH_PATTERN, '')
      : speech;
  }

  private markDirections(text: string): string {
    return text
      .replace(FOOTNOTE_MARK_PATTERN, '')
      .replace(UNCLOSED_DIRECTION_PATTERN, '$&]')
      .replace(/\t([^\t\n]+)$/gm, (match, cell: string) =>
        DIRECTION_START_PATTERN.test(cell) ||
        (endsSentence(cell) && this.model.scoreText(cell) > 0)
          ? ` ${formatDirection(cell)}`
          : match,
      )
      .replace(TRAILING_EXIT_PATTERN, match =>
        match.includes(']') ? match : formatDirection(match),
      )
      .replace(PARENTHESES_PATTERN, (match, index: number, whole: string) => {
        const isBetweenSentences =
          index === 0 ||
          endsSentence(whole.slice(Math.max(0, index - 5), index).trimEnd());
        const score =
          this.parenthesesPrior +
          (index === 0 ? 3 : 0) +
          (isBetweenSentences ? 1.5 : -1.5) +
          this.model.scoreText(match.slice(1, -1));
        return score > 0 ? formatDirection(match) : match;
      })
      .replace(SQUARE_BRACKETS_PATTERN, match =>
        formatDirection(unwrapLines(match)),
      )
      .replace(/^(\[[^\]]*\])\s?(?:[.:](?!\.)|--|—)/, '$1');
  }
}
