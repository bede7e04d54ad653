import countBy from 'lodash/countBy';
import { parseRows } from '../../../dev/seed/sampleScript';
import { LANGUAGES } from '../../../functions/src/analysis/data/languages';
import { generateAnalysis } from '../../../functions/src/analysis/engine/generateAnalysis';
import { createLineContext } from '../../../functions/src/analysis/engine/lineContext';
import { listQuotes } from '../../../functions/src/analysis/templates';
import {
  containsQuote,
  listLineWindows,
} from '../../../scripts/analysis/lineWindows';
import { getSpokenText } from '../../../src/memory/lineText';
import { analysisTopicSchema } from '../../../src/types/analysis';
import { generateScript } from '../../support/scripts';
import { ENGLISH_SCENE, FRENCH_SCENE } from './scenes';

/** Returns the window of the row that Ben speaks. */
function createWindow(rows: string[]) {
  return listLineWindows(parseRows(rows)).find(({ line }) =>
    line.speakers.includes('Ben'),
  );
}

function listAskedFeatures(
  language: string,
  cueText: string,
  lineText: string,
) {
  const window = createWindow([
    `Ana: ${cueText}`,
    `Ben: ${lineText}`,
    'Ana: Hm.',
  ]);
  const analysis = generateAnalysis(window, language);
  const forms = analysis.questions.map(({ form }) => form);
  return Object.entries(
    LANGUAGES.get(analysis.language).phrasebook.featureForms,
  )
    .filter(([, byTopic]) =>
      Object.values(byTopic).some(form => forms.includes(form)),
    )
    .map(([feature]) => feature);
}

function listForms(language: string) {
  const { featureForms, generalForms } = LANGUAGES.get(language).phrasebook;
  return [
    ...Object.values(featureForms),
    ...Object.values(generalForms),
  ].flatMap(Object.values);
}

describe.each([
  ['en', ENGLISH_SCENE],
  ['fr-CA', FRENCH_SCENE],
  ['de', ENGLISH_SCENE],
])('every analysis of a scene tagged %s', (language, lines) => {
  const analyses = listLineWindows(lines).map(window => ({
    window,
    ...generateAnalysis(window, language),
  }));
  const texts = analyses.flatMap(({ questions }) =>
    questions.map(({ text }) => text),
  );

  test('asks one question on each topic', () => {
    for (const { questions } of analyses) {
      expect(questions.map(({ topic }) => topic)).toEqual(
        analysisTopicSchema.options,
      );
    }
  });

  test('offers three different readings', () => {
    for (const { readings } of analyses) {
      expect(new Set(readings.map(({ action }) => action)).size).toBe(3);
    }
  });

  test('quotes its own line', () => {
    const unquoted = analyses.filter(({ window, questions }) =>
      questions
        .flatMap(({ text }) => listQuotes(text))
        .every(quote => !containsQuote(getSpokenText(window.line.text), quote)),
    );

    expect(unquoted.map(({ window }) => window.line.text)).toEqual([]);
  });

  test('quotes only words that the scene has', () => {
    const source = lines.map(({ text }) => text + getSpokenText(text)).join();

    expect(
      texts.flatMap(listQuotes).filter(quote => !containsQuote(source, quote)),
    ).toEqual([]);
  });

  test('has no unfilled placeholder or doubled punctuation', () => {
    expect(
      texts.filter(text =>
        /[{}]|undefined|[.?!]\s?[”»]\.|\?\s?[”»]\s?\?/.test(text),
      ),
    ).toEqual([]);
  });
});

test('no form is over 10% of the questions on 200 lines', () => {
  const forms = listLineWindows(generateScript(200).scenes[0].lines).flatMap(
    window => generateAnalysis(window, 'en').questions.map(({ form }) => form),
  );

  expect(Math.max(...Object.values(countBy(forms)))).toBeLessThan(
    forms.length / 10,
  );
});

test.each([
  ['counterQuestion', 'en', 'Where were you?', 'Why do you ask?'],
  ['evasion', 'en', 'Where were you?', 'Oh, I don’t remember.'],
  ['shortAnswer', 'en', 'Where were you?', 'In the country.'],
  ['refusal', 'en', 'Sign it.', "I won't."],
  ['command', 'en', 'It is late.', 'Give me the key.'],
  ['interruption', 'en', 'I only meant--', 'It is late.'],
  ['pause', 'en', 'It is late.', 'It is. [Beat.] I sold the house.'],
  ['repetition', 'en', 'It is late.', 'Rain, rain and more rain.'],
  [
    'turn',
    'en',
    'It is late.',
    'I liked this town at first. But it got small.',
  ],
  ['command', 'fr', 'Il est tard.', 'Ne me regardez pas.'],
  ['money', 'fr', 'Il est tard.', 'J’ai perdu l’argent.'],
  ['echo', 'fr', 'On a fermé l’usine hier.', 'Une usine ne ferme pas ainsi.'],
  ['interruption', 'fr', 'Je voulais seulement…', 'Il est tard.'],
  ['counterQuestion', 'ru', 'Где ты был?', 'А тебе зачем?'],
  ['counterQuestion', 'zh', '你去哪儿了？', '你为什么问？'],
])('detects %s in %s: %s / %s', (feature, language, cueText, lineText) => {
  expect(listAskedFeatures(language, cueText, lineText)).toContain(feature);
});

test.each([
  ['denial', 'en', 'It is late.', 'No one told me.'],
  ['command', 'en', 'It is late.', "Don't you like it here?"],
  ['feeling', 'en', 'It is late.', 'I am afraid the train has left.'],
  ['interruption', 'en', 'It was a long winter...', 'It is late.'],
  ['command', 'fr', 'Il est tard.', 'Chez moi, on dort tôt.'],
  ['death', 'de', 'Es ist spät.', 'Die Tür ist offen.'],
])(
  'does not detect %s in %s: %s / %s',
  (feature, language, cueText, lineText) => {
    expect(listAskedFeatures(language, cueText, lineText)).not.toContain(
      feature,
    );
  },
);

test.each([
  ['the asker', 'Where is it?', 'In the car.', 'Ana'],
  ['a vocative', 'Where is it?', 'You tell her, my dear Cleo.', 'Cleo'],
  ['the target of a direction', 'Where is it?', '[To Cleo.] Help.', 'Cleo'],
  ['nobody in an aside', 'Where is it?', '[Aside.] Help.', undefined],
  ['nobody if it is ambiguous', 'It is late.', 'So it is.', undefined],
])('the partner is %s', (_, cueText, lineText, expectedPartner) => {
  const window = createWindow([
    `Ana: ${cueText}`,
    `Ben: ${lineText}`,
    'Cleo: Hm.',
  ]);

  expect(
    createLineContext(window, 'en', LANGUAGES.get('en').lexicon).partner,
  ).toBe(expectedPartner);
});

test.each([
  ['placeholder syntax', '{partner} costs $& and $1.'],
  ['a prototype key', 'constructor constructor __proto__'],
  ['no spaces', '雨'.repeat(5000)],
  ['one long word', 'a'.repeat(20000)],
  ['many directions', 'Go [a] '.repeat(2500)],
])('a line with %s gets six short questions', (_, text) => {
  const { questions } = generateAnalysis(createWindow([`Ben: ${text}`]), 'en');

  expect(questions.filter(question => question.text.length < 500)).toHaveLength(
    6,
  );
});

test('no English form uses a gendered pronoun', () => {
  expect(
    listForms('en').filter(form => /\b(he|she|him|his|her|hers)\b/i.test(form)),
  ).toEqual([]);
});

test('no French form puts a name where it would contract or elide', () => {
  expect(
    listForms('fr').filter(form =>
      /(?:^| )(?:à|de|que) \{(?:partner|\w+Speaker)\}/i.test(form),
    ),
  ).toEqual([]);
});
