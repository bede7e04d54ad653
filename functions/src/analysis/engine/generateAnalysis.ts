import { getBaseLanguage } from '../../../../src/memory/readings';
import type { Reading } from '../../../../src/types/analysis';
import { ACTIONS_BY_FEATURE, DEFAULT_ACTIONS } from '../data/actionChoices';
import { FEATURE_GROUPS } from '../data/featureGroups';
import { DEFAULT_PHRASEBOOK, LANGUAGES } from '../data/languages';
import {
  createQuestions,
  type Observation,
  type Question,
} from './createQuestions';
import { createLineContext, type LineContext } from './lineContext';
import type { LineWindow } from './LineWindow';
import { pickOption } from './pickOption';
import { STRUCTURE_DETECTORS } from './structureDetectors';
import { WORD_DETECTORS } from './wordDetectors';

const DETECTORS = { ...STRUCTURE_DETECTORS, ...WORD_DETECTORS };

interface GeneratedAnalysis {
  language: string;
  questions: Question[];
  readings: Reading[];
}

/** Keeps the first feature of each group, and the first feature that quotes each word. */
function listObservations(context: LineContext): Observation[] {
  const observations: Observation[] = [];
  const isWordQuoted = (word?: string): boolean =>
    word !== undefined &&
    observations.some(
      ({ values }) => values.word?.toLowerCase() === word.toLowerCase(),
    );
  for (const group of FEATURE_GROUPS) {
    for (const feature of group) {
      const values = DETECTORS[feature](context);
      if (values && !isWordQuoted(values.word)) {
        observations.push({ feature, values });
        break;
      }
    }
  }
  return observations;
}

export function generateAnalysis(
  window: LineWindow,
  language: string,
): GeneratedAnalysis {
  const { lexicon, phrasebook = DEFAULT_PHRASEBOOK } =
    LANGUAGES.get(getBaseLanguage(language)) ?? {};
  const context = createLineContext(window, language, lexicon);
  const observations = listObservations(context);
  const actionChoices =
    observations
      .map(({ feature }) => ACTIONS_BY_FEATURE[feature])
      .find(Boolean) ?? DEFAULT_ACTIONS;
  return {
    language: phrasebook.language,
    questions: createQuestions(context, observations, phrasebook),
    readings: Object.entries(actionChoices)
      .flatMap(
        ([stance, ids]) => pickOption(ids, stance + window.line.text) ?? [],
      )
      .map(id => phrasebook.readings[id]),
  };
}
