import groupBy from 'lodash/groupBy';
import type { LayoutLine } from '../layout/layoutDocument';
import { getMatchRatio } from '../statistics';
import { findLabelCandidates, type Label } from './labelCandidates';
import { splitWords } from './textPatterns';
import { HOMONYM_NAME_PATTERN, PERSONAL_WORDS_BY_LANGUAGE } from './vocabulary';

const MIN_LABEL_COUNT = 5;
const MIN_PERSONAL_RATIO = 0.4;
/** Alone on a line, these interrupt a speech, and the rest of that speech follows them. */
const INTERRUPTION_PATTERN = /^(?:beat|silence)$/;

function isPersonalText(text: string): boolean {
  const personalWords = PERSONAL_WORDS_BY_LANGUAGE.get('en')!;
  return (
    !/^["“]/.test(text) &&
    (text.includes('?') ||
      splitWords(text.toLowerCase()).some(word => personalWords.has(word)))
  );
}

/** Returns the keys of names, such as LIGHT or SONG, that look like technical cues but speak. */
export function findHomonymNames(lines: readonly LayoutLine[]): Set<string> {
  const labels: Label[] = [];
  lines.forEach((line, index) => {
    if (!line.role && HOMONYM_NAME_PATTERN.test(line.text)) {
      labels.push(...findLabelCandidates(line, index).slice(0, 1));
    }
  });
  const hasPersonalSpeech = ({ placement, speech, key, lineIndex }: Label) =>
    placement === 'run-in'
      ? isPersonalText(speech)
      : !INTERRUPTION_PATTERN.test(key) &&
        isPersonalText(lines[lineIndex + 1]?.text ?? '');
  return new Set(
    Object.entries(groupBy(labels, 'key'))
      .filter(
        ([, group]) =>
          group.length >= MIN_LABEL_COUNT &&
          getMatchRatio(group, hasPersonalSpeech) >= MIN_PERSONAL_RATIO,
      )
      .map(([key]) => key),
  );
}
