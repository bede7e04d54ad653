import { ENGLISH_GENERAL_FORMS } from './english/generalForms';
import { ENGLISH_LEXICON } from './english/lexicon';
import { ENGLISH_READINGS } from './english/readings';
import { ENGLISH_STRUCTURE_FORMS } from './english/structureForms';
import { ENGLISH_WORD_FORMS } from './english/wordForms';
import { FRENCH_GENERAL_FORMS } from './french/generalForms';
import { FRENCH_LEXICON } from './french/lexicon';
import { FRENCH_READINGS } from './french/readings';
import { FRENCH_STRUCTURE_FORMS } from './french/structureForms';
import { FRENCH_WORD_FORMS } from './french/wordForms';
import type { Lexicon, Phrasebook } from './types';

/** English, the app's language, is also used for a script whose language has no phrasebook. */
export const DEFAULT_PHRASEBOOK: Phrasebook = {
  language: 'en',
  featureForms: { ...ENGLISH_STRUCTURE_FORMS, ...ENGLISH_WORD_FORMS },
  generalForms: ENGLISH_GENERAL_FORMS,
  readings: ENGLISH_READINGS,
};

const FRENCH_PHRASEBOOK: Phrasebook = {
  language: 'fr',
  featureForms: { ...FRENCH_STRUCTURE_FORMS, ...FRENCH_WORD_FORMS },
  generalForms: FRENCH_GENERAL_FORMS,
  readings: FRENCH_READINGS,
};

export const LANGUAGES: ReadonlyMap<
  string,
  { lexicon: Lexicon; phrasebook: Phrasebook }
> = new Map([
  ['en', { lexicon: ENGLISH_LEXICON, phrasebook: DEFAULT_PHRASEBOOK }],
  ['fr', { lexicon: FRENCH_LEXICON, phrasebook: FRENCH_PHRASEBOOK }],
]);
