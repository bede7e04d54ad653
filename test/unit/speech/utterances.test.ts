import { rankByLocale } from '../../../src/device/speech/locales';
import {
  selectVoice,
  splitUtteranceText,
} from '../../../src/device/speech/utterances';

test.each([[[]], [['a']], [['a', 'b', 'c']]])(
  'seven characters sound different with the voices %j',
  voices => {
    const choices = Array.from({ length: 7 }, (_, voiceIndex) =>
      JSON.stringify(selectVoice(voices, voiceIndex)),
    );
    expect(new Set(choices).size).toBe(7);
  },
);

test.each([
  ['Go. Go on now.', ['Go. ', 'Go on now.']],
  ['one two three four', ['one two ', 'three four']],
  ['abcdefghijkl', ['abcdefghij', 'kl']],
])('splits %j at the best boundary within the limit', (text, expected) => {
  expect(splitUtteranceText(text, 10)).toEqual(expected);
});

test.each([
  ['sv', ['sv_SE', 'sv-FI']],
  ['sv-FI', ['sv-FI', 'sv_SE']],
])('ranks the locales for %s', (language, expected) => {
  expect(rankByLocale(['en-US', 'sv-FI', 'sv_SE'], String, language)).toEqual(
    expected,
  );
});
