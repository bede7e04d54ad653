import escapeRegExp from 'lodash/escapeRegExp';
import type { Lexicon } from '../data/types';
import type { LineWindow, WindowLine } from './LineWindow';
import { isQuestion, parseSpeech, type Speech } from './speech';

export interface LineContext {
  window: LineWindow;
  /** Undefined for a language that is read from structure alone. */
  lexicon: Lexicon | undefined;
  speech: Speech;
  /** The adjacent speeches, if they are other characters' and can be part of the same exchange. */
  cue: Speech | undefined;
  reply: Speech | undefined;
  /** The other characters who speak in the window. */
  otherNames: string[];
  /** The character whom the line addresses, if the text makes that clear. */
  partner: string | undefined;
  isAside: boolean;
}

/** Returns the first of `terms` that stands alone between punctuation, as in "Sit down, Ana." */
export function findVocative(
  { sentences }: Speech,
  terms: readonly string[],
): string | undefined {
  const term = `(?:${terms.map(escapeRegExp).join('|')})`;
  const pattern = new RegExp(
    `(?<=^|, )${term}(?=,)|(?<=, )${term}(?=\\s?[.;:!?—…]|$)`,
    'iu',
  );
  return sentences.map(sentence => pattern.exec(sentence)?.[0]).find(Boolean);
}

export function hasDirection(
  { directions }: Speech,
  pattern?: RegExp,
): boolean {
  return directions.some(({ text }) => pattern?.test(text));
}

/** An aside or a voice-over is not part of the exchange around it. */
function isOutsideExchange(
  speech: Speech,
  lexicon: Lexicon | undefined,
): boolean {
  return (
    hasDirection(speech, lexicon?.asideDirection) ||
    hasDirection(speech, lexicon?.voiceOverDirection)
  );
}

function findPartner({
  lexicon,
  speech,
  cue,
  reply,
  otherNames,
}: Omit<LineContext, 'partner' | 'isAside'>): string | undefined {
  if (isOutsideExchange(speech, lexicon)) {
    return undefined;
  }
  const addresses = speech.directions.flatMap(({ text, textBefore }) => {
    const target = lexicon?.addressDirection.exec(text)?.[1];
    return target ? { target: target.toLowerCase(), textBefore } : [];
  });
  if (addresses.length > 0) {
    // A line that turns to someone midway has more than one listener.
    return otherNames.find(name =>
      addresses.every(
        ({ target, textBefore }) =>
          textBefore === '' && target.startsWith(name.toLowerCase()),
      ),
    );
  }
  const namedPartners = otherNames.filter(name =>
    findVocative(speech, [
      name,
      ...(lexicon?.addressTerms ?? []).map(term => `${term} ${name}`),
    ]),
  );
  if (namedPartners.length > 0) {
    return namedPartners.length === 1 ? namedPartners[0] : undefined;
  }
  // Without a lexicon, an opening direction may be an aside or name another listener.
  if (!lexicon && speech.directions[0]?.textBefore === '') {
    return undefined;
  }
  if (otherNames.length === 1) {
    return otherNames[0];
  }
  if (!cue || !reply || cue.speaker === reply.speaker) {
    return (cue ?? reply)?.speaker;
  }
  if (isQuestion(cue.lastSentence)) {
    return cue.speaker;
  }
  return isQuestion(speech.lastSentence) ? reply.speaker : undefined;
}

export function createLineContext(
  window: LineWindow,
  language: string,
  lexicon: Lexicon | undefined,
): LineContext {
  const { before, line, after } = window;
  const speech = parseSpeech(line, language);
  const isOtherName = (name: string): boolean => !line.speakers.includes(name);
  const parseNeighbor = (neighbor?: WindowLine): Speech | undefined => {
    if (
      neighbor?.kind !== 'dialogue' ||
      !neighbor.speakers.every(isOtherName)
    ) {
      return undefined;
    }
    const parsed = parseSpeech(neighbor, language);
    return parsed.words.length === 0 || isOutsideExchange(parsed, lexicon)
      ? undefined
      : parsed;
  };
  const hasAside = hasDirection(speech, lexicon?.asideDirection);
  const context = {
    window,
    lexicon,
    speech,
    cue: parseNeighbor(before[0]),
    reply: isOutsideExchange(speech, lexicon)
      ? undefined
      : parseNeighbor(after[0]),
    otherNames: [
      ...new Set([...before, ...after].flatMap(({ speakers }) => speakers)),
    ].filter(isOtherName),
  };
  return {
    ...context,
    partner: findPartner(context),
    isAside:
      hasAside &&
      speech.directions.every(({ textBefore }) => textBefore === ''),
  };
}
