import type { LayoutLine } from '../layout/layoutDocument';
import { formatTitleCase } from './names';
import {
  isUpperCase,
  removeEnclosingBrackets,
  startsInLowerCase,
} from './textPatterns';
import {
  ACT_WORDS,
  NUMBER_WORDS,
  SCENE_WORDS,
  UNNUMBERED_HEADING_PATTERN,
} from './vocabulary';

export interface Heading {
  act?: string;
  scene?: string;
  isSlugline?: boolean;
  /** Text that follows the heading on its line. */
  description?: string;
}

const MAX_SLUGLINE_LENGTH = 150;
const SLUGLINE_PATTERN =
  /^(?:([A-Z]?\d{1,4}[A-Z]{0,2})[.)]?\s+)?((?:INT|EXT|I\/E|INTÉRIEUR|EXTÉRIEUR|INTERIOR|EXTERIOR|INNEN|AUSSEN|ИНТ|НАТ|ЭКСТ)[.:/\s-].*|(?:[Ii]nt|[Ee]xt)\..*)$/;
const CJK_HEADING_PATTERN =
  /^[第제] ?[\d一二三四五六七八九十]{1,3} ?(?:([幕막])|[場场景장])/;
const KEYWORD_PATTERN = new RegExp(`${ACT_WORDS}|${SCENE_WORDS}`, 'i');

function createNumberedPattern(keywords: string): RegExp {
  return new RegExp(
    `^(${keywords}\\.?\\s{1,2}(?:the )?(?:${NUMBER_WORDS}|[a-z])|(?:the )?${NUMBER_WORDS}\\.? ${keywords})` +
      `(?:$|\\s*[.,:;—–-][\\s.,:;—–-]*|\\s{2}|\\t|\\s?(?=[[(])| (?=${SCENE_WORDS}))`,
    'i',
  );
}

const ACT_PATTERN = createNumberedPattern(ACT_WORDS);
const SCENE_PATTERN = createNumberedPattern(SCENE_WORDS);

function formatHeading(text: string): string {
  return formatTitleCase(text.replace(/\s+/g, ' ').trim());
}

function parseNumberedHeading(lineText: string): Heading | undefined {
  if (startsInLowerCase(lineText) && lineText.length > 10) {
    return undefined;
  }
  const text = removeEnclosingBrackets(lineText).replace(
    /^[-=* ]+|\[\d+\]/g,
    '',
  );
  const actMatch = ACT_PATTERN.exec(text);
  const remainder = text.slice(actMatch?.[0].length ?? 0);
  const sceneMatch = SCENE_PATTERN.exec(remainder);
  const description = remainder.slice(sceneMatch?.[0].length ?? 0);
  if (
    (!actMatch && !sceneMatch) ||
    (startsInLowerCase(description) && /[!?]/.test(description))
  ) {
    return undefined;
  }
  return {
    act: actMatch ? formatHeading(actMatch[1]!) : undefined,
    scene: sceneMatch ? formatHeading(sceneMatch[1]!) : undefined,
    description,
  };
}

function parseSlugline(text: string): Heading | undefined {
  const [, number, slugline] = SLUGLINE_PATTERN.exec(text) ?? [];
  if (!slugline) {
    return undefined;
  }
  // Production drafts print the scene number at both ends.
  const scene = number
    ? slugline.replace(new RegExp(`\\s${number}\\.?$`), '')
    : slugline;
  return { scene: formatHeading(scene), isSlugline: true };
}

export function parseHeading({
  text,
  role,
  gapBefore,
  isVerbatim,
}: LayoutLine): Heading | undefined {
  if (role === 'act' || role === 'scene') {
    return { [role]: isVerbatim ? text : formatHeading(text) };
  }
  if (role && role !== 'section') {
    return undefined;
  }
  if (text.length <= MAX_SLUGLINE_LENGTH) {
    const cjkMatch = CJK_HEADING_PATTERN.exec(text);
    if (cjkMatch) {
      return cjkMatch[1] ? { act: text } : { scene: text };
    }
    if (
      UNNUMBERED_HEADING_PATTERN.test(text) &&
      (isUpperCase(text) || gapBefore > 0 || role)
    ) {
      return { act: formatHeading(text.replace(/[.:]$/, '')) };
    }
    const slugline = parseSlugline(text);
    if (slugline) {
      return slugline;
    }
  }
  return KEYWORD_PATTERN.test(text.slice(0, 32))
    ? parseNumberedHeading(text)
    : undefined;
}
