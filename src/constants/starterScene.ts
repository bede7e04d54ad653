import type { ParsedLine, ParsedScript } from '../types/parsedScript';

export const STARTER_ROLES = [
  { name: 'Robin', description: 'Wants a coat back, and hates saying why' },
  { name: 'Marlow', description: 'Runs lost property by the book' },
] as const;

function createSpeech(speaker: string, text: string): ParsedLine {
  return { kind: 'dialogue', speakers: [speaker], text };
}

function createAction(text: string): ParsedLine {
  return { kind: 'action', speakers: [], text };
}

export const STARTER_SCENE: ParsedScript = {
  title: 'Lost Property',
  sourceType: 'text',
  language: 'en',
  scenes: [
    {
      heading: 'A railway station, closing time',
      lines: [
        createAction(
          'The lost property office. Marlow is pulling down the shutter. Robin gets a hand under it.',
        ),
        createSpeech(
          'Marlow',
          'We closed at six. That is railway property you are holding up.',
        ),
        createSpeech(
          'Robin',
          'I left a coat on the train. Brown, too big, smells of oranges.',
        ),
        createSpeech(
          'Marlow',
          'I have forty brown coats. When did you lose it?',
        ),
        createSpeech('Robin', 'March.'),
        createSpeech('Marlow', 'It is November.'),
        createSpeech('Robin', "Well, I wasn't cold until now."),
        createSpeech('Marlow', '[Opening a ledger.] Contents of the pockets?'),
        createSpeech(
          'Robin',
          "I don't know. I never looked. They weren't my pockets.",
        ),
        createSpeech('Marlow', 'Then the owner will have to come in person.'),
        createSpeech(
          'Robin',
          "If you can arrange that, I'll take him instead of the coat.",
        ),
        createAction('Marlow closes the ledger.'),
        createSpeech(
          'Marlow',
          'It was folded. People who forget a coat do not fold it.',
        ),
        createSpeech(
          'Robin',
          'He always wanted to see where that line ended. I gave him the window seat.',
        ),
        createSpeech(
          'Marlow',
          'After ninety days, everything goes to auction. That is the rule, and I have never broken it.',
        ),
        createSpeech(
          'Robin',
          'No. Of course. [Turning to go, then stopping.] How did you know it was folded?',
        ),
        createSpeech(
          'Marlow',
          '[Lifting a parcel onto the counter.] Somebody keeps handing it in. Every eighty-nine days. Try the left pocket.',
        ),
        createSpeech(
          'Robin',
          'Not yet. Could you stay closed a little longer?',
        ),
      ],
    },
  ],
};
