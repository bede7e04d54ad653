import { francAll } from 'franc-min';
import type { LayoutLine } from '../layout/layoutDocument';

const SAMPLE_LINE_COUNT = 40;
const SAMPLE_LINE_LENGTH = 50;
/** Below this length, trigrams confuse languages that share an alphabet. */
const MIN_RELIABLE_LENGTH = 300;
/** ISO 639-3 codes, as franc reports them, with their BCP 47 tags. */
const TAGS_BY_CODE = new Map(
  `eng:en spa:es fra:fr deu:de ita:it por:pt nld:nl swe:sv pol:pl ces:cs hun:hu
  ron:ro hrv:hr tur:tr ind:id vie:vi tgl:fil rus:ru ukr:uk bul:bg srp:sr ell:el
  arb:ar pes:fa urd:ur hin:hi ben:bn tam:ta tel:te tha:th cmn:zh jpn:ja kor:ko`
    .split(/\s+/)
    .map(pair => pair.split(':') as [string, string]),
);
const COMMON_CODES = ['eng', 'spa', 'fra', 'deu', 'ita', 'por', 'rus'];

export function detectLanguage(lines: readonly LayoutLine[]): string {
  const step = Math.ceil(lines.length / SAMPLE_LINE_COUNT);
  let sample = '';
  for (let index = 0; index < lines.length; index += step) {
    // Of two neighbours, the longer is less likely to be only a name.
    const [text = '', nextText = ''] = lines
      .slice(index, index + Math.min(2, step))
      .map(line => line.text);
    sample += `${(text.length < nextText.length ? nextText : text).slice(0, step > 1 ? SAMPLE_LINE_LENGTH : 500)} `;
  }
  if (/[א-ת]{2} [א-ת]{2}/.test(sample)) {
    return 'he';
  }
  const margin = sample.length < MIN_RELIABLE_LENGTH ? 0.15 : 0.02;
  const [[code] = ['']] = francAll(sample, { only: [...TAGS_BY_CODE.keys()] })
    .map(([language, score]) => {
      const bonus =
        Number(COMMON_CODES.includes(language)) +
        Number(language === 'eng') / 2;
      return [language, score + bonus * margin] as const;
    })
    .sort(([, a], [, b]) => b - a);
  return TAGS_BY_CODE.get(code) ?? 'en';
}
