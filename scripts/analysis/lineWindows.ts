import type {
  LineWindow,
  WindowLine,
} from '../../functions/src/analysis/engine/LineWindow';
import { getSpokenText } from '../../src/memory/lineText';
import { WINDOW_RADIUS } from '../../src/types/analysis';

function removePunctuation(text: string): string {
  return text.replace(/[^\p{L}\p{N}]/gu, '');
}

/** Returns the window that the server would read for each spoken line of a scene. */
export function listLineWindows(lines: readonly WindowLine[]): LineWindow[] {
  return lines
    .map((line, index) => ({
      before: lines.slice(Math.max(0, index - WINDOW_RADIUS), index).reverse(),
      line,
      after: lines.slice(index + 1, index + 1 + WINDOW_RADIUS),
    }))
    .filter(
      ({ line }) =>
        line.kind === 'dialogue' &&
        removePunctuation(getSpokenText(line.text)) !== '',
    );
}

export function containsQuote(source: string, quote: string): boolean {
  const letters = removePunctuation(quote);
  return letters !== '' && removePunctuation(source).includes(letters);
}
