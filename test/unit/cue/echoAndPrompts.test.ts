import { CueHarness, startLine } from './cueHarness';

const LINE = 'I kept the letter. Nobody else has read it.';
const AFTER_PARTNER = {
  previousText: 'He left it at the station, in a suitcase.',
};

describe('the tail of the app’s voice', () => {
  test.each(['in a suitcase', 'suit case', 'in a'])(
    'heard as "%s" starts no silence',
    heard => {
      const harness = new CueHarness()
        .emitSilence(500)
        .startLine(LINE, AFTER_PARTNER);
      harness.emitSound(250).emitTranscript(heard);
      expect(harness.emitSilence(5000).cueReasons).toEqual([]);
    },
  );

  test('lights no words', () => {
    const harness = new CueHarness().startLine(LINE, AFTER_PARTNER);
    expect(harness.emitTranscript('in a suitcase').spokenWordCount).toBe(0);
  });

  test('does not finish a line that repeats it', () => {
    const harness = new CueHarness().startLine('A suitcase?', AFTER_PARTNER);
    expect(
      harness.emitTranscript('a suitcase').emitSilence(3000).cueReasons,
    ).toEqual([]);
    expect(harness.sayWords('a suitcase').emitSilence(50).cueReasons).toEqual([
      'ending',
    ]);
  });

  test('is not confused with an actor who repeats the partner', () => {
    const harness = startLine('A suitcase?', AFTER_PARTNER).sayWords(
      'a suitcase',
    );
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });

  test('is not confused with an actor who comes in at once', () => {
    const harness = new CueHarness().startLine(LINE, AFTER_PARTNER);
    expect(harness.emitTranscript(LINE).cueReasons).toEqual(['ending']);
  });
});

describe('calling for a prompt', () => {
  test.each([
    'line',
    'i kept the letter line',
    'i kept the letter line please',
  ])('"%s" asks once and does not cue', heard => {
    const harness = startLine(LINE).sayWords(heard).emitSilence(5000);
    expect(harness).toMatchObject({ promptRequestCount: 1, cueReasons: [] });
  });

  test('leaves the position where the actor stopped', () => {
    const harness = startLine(LINE)
      .sayWords('i kept the')
      .emitSilence(800)
      .sayWords('line');
    expect(harness.emitSilence(400)).toMatchObject({
      promptRequestCount: 1,
      spokenWordCount: 3,
    });
  });

  test('works on a one-word line', () => {
    const harness = startLine('No.').sayWords('line').emitSilence(2000);
    expect(harness).toMatchObject({ promptRequestCount: 1, cueReasons: [] });
  });

  test('works twice in a row', () => {
    const harness = startLine(LINE).sayWords('line').emitSilence(1000);
    expect(harness.sayWords('line').emitSilence(1000).promptRequestCount).toBe(
      2,
    );
  });

  test('works in the script’s language', () => {
    const harness = startLine('Ich weiß es nicht.', {
      language: 'de',
    }).sayWords('Text');
    expect(harness.emitSilence(400).promptRequestCount).toBe(1);
  });

  test.each([
    ['Hold the line. I will fetch her.', 'hold the line'],
    ['The house is mine. Get out of it.', 'the house is line'],
  ])('is not heard in "%s"', (text, heard) => {
    expect(
      startLine(text).sayWords(heard).emitSilence(1000).promptRequestCount,
    ).toBe(0);
  });

  test('is withdrawn when the recognizer revises the word', () => {
    const harness = startLine('Lionel, come here.')
      .sayWords('line')
      .emitSound(100);
    expect(
      harness.emitTranscript('lionel').emitSilence(1000).promptRequestCount,
    ).toBe(0);
  });
});

describe('a spoken prompt', () => {
  function speakPrompt() {
    const harness = startLine(LINE).sayWords('i kept the letter nobody');
    harness.engine.suspend();
    harness.sayWords('else has read it');
    harness.engine.resume('else has read it');
    harness.transcript = '';
    return harness;
  }

  test('does not count as the actor’s words', () => {
    const harness = speakPrompt()
      .emitTranscript('has read it')
      .emitSilence(5000);
    expect(harness).toMatchObject({ spokenWordCount: 5, cueReasons: [] });
  });

  test('lets the actor finish from the same word', () => {
    const harness = speakPrompt().emitSilence(300).sayWords('else has read it');
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });
});
