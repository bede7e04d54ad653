import maxBy from 'lodash/maxBy';
import {
  analysisTopicSchema,
  type AnalysisTopic,
} from '../../../../src/types/analysis';
import type { Feature, Phrasebook } from '../data/types';
import { excerptEnd, excerptStart } from '../excerpts';
import {
  canFillTemplate,
  fillTemplate,
  listQuotes,
  type TemplateValues,
} from '../templates';
import type { LineContext } from './lineContext';
import { pickOption } from './pickOption';
import type { Speech } from './speech';

const TOPICS = analysisTopicSchema.options;
/** A shorter sentence, such as "Oh!", is quoted together with its neighbour. */
const MIN_QUOTE_LENGTH = 14;
const MAX_UNQUOTED_QUESTION_COUNT = 2;

export interface Observation {
  feature: Feature;
  values: TemplateValues;
}

export interface Question {
  topic: AnalysisTopic;
  /** The template that `text` was filled from. */
  form: string;
  text: string;
}

function quoteOpening({ firstSentence, spokenText }: Speech): string {
  return excerptStart(
    firstSentence.length < MIN_QUOTE_LENGTH ? spokenText : firstSentence,
  );
}

function quoteEnding({ lastSentence, spokenText }: Speech): string {
  return excerptEnd(
    lastSentence.length < MIN_QUOTE_LENGTH ? spokenText : lastSentence,
  );
}

/** The values that every form may use. */
function getSharedValues({
  speech,
  cue,
  reply,
  partner,
}: LineContext): TemplateValues {
  const opening = quoteOpening(speech);
  const wholeSentences = speech.sentences
    .map(excerptStart)
    .filter(quote => !quote.endsWith('…') && quote.length >= MIN_QUOTE_LENGTH);
  return {
    partner,
    opening,
    ending: quoteEnding(speech),
    phrase: maxBy(wholeSentences, ({ length }) => length) ?? opening,
    cueSpeaker: cue?.speaker,
    cue: cue && quoteEnding(cue),
    replySpeaker: reply?.speaker,
    reply: reply && quoteOpening(reply),
  };
}

function fillForms(
  topic: AnalysisTopic,
  forms: readonly string[],
  values: TemplateValues,
): Question[] {
  return forms
    .filter(form => canFillTemplate(form, values))
    .map(form => ({ topic, form, text: fillTemplate(form, values) }));
}

function hasLineQuote({ form }: Question): boolean {
  return /\{(?:opening|ending|phrase|sentence)\}/.test(form);
}

function hasName({ form }: Question): boolean {
  return /\{(?:partner|cueSpeaker)\}/.test(form);
}

function hasNoQuote({ text }: Question): boolean {
  return listQuotes(text).length === 0;
}

/** Applies each preference in turn, unless no candidate would remain. */
function narrowCandidates(
  candidates: Question[],
  chosen: readonly Question[],
): Question[] {
  const usedQuotes = chosen.flatMap(({ text }) => listQuotes(text));
  const needsQuote =
    chosen.filter(hasNoQuote).length >= MAX_UNQUOTED_QUESTION_COUNT;
  const preferences: ((question: Question) => boolean)[] = [
    question => chosen.some(hasLineQuote) || hasLineQuote(question),
    question => chosen.some(hasName) || hasName(question),
    question => !needsQuote || !hasNoQuote(question),
    ({ text }) => listQuotes(text).every(quote => !usedQuotes.includes(quote)),
  ];
  return preferences.reduce(
    (remaining, isPreferred) =>
      remaining.some(isPreferred) ? remaining.filter(isPreferred) : remaining,
    candidates,
  );
}

/** Gives each observation one free topic, then fills the other topics from the general forms. */
export function createQuestions(
  context: LineContext,
  observations: readonly Observation[],
  { featureForms, generalForms }: Phrasebook,
): Question[] {
  const sharedValues = getSharedValues(context);
  const seed = `${sharedValues.cue}${context.speech.spokenText}`;
  const chosen: Question[] = [];
  const listFreeTopics = (): AnalysisTopic[] =>
    TOPICS.filter(topic => chosen.every(question => question.topic !== topic));
  const chooseQuestion = (candidates: Question[]): void => {
    const question = pickOption(candidates, chosen.length + seed);
    if (question) {
      chosen.push(question);
    }
  };

  for (const { feature, values } of observations) {
    chooseQuestion(
      listFreeTopics().flatMap(topic => {
        const form = featureForms[feature][topic];
        return form
          ? fillForms(topic, [form], { ...sharedValues, ...values })
          : [];
      }),
    );
  }
  for (const topic of listFreeTopics()) {
    const candidates = fillForms(topic, generalForms[topic], sharedValues);
    chooseQuestion(narrowCandidates(candidates, chosen));
  }
  return TOPICS.flatMap(topic =>
    chosen.filter(question => question.topic === topic),
  );
}
