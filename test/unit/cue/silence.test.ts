import { CueHarness, startLine } from './cueHarness';

const LINE = 'I kept the letter. Nobody else in this house has read it.';
const HOLD = { holdsForPauses: true };

describe('silence', () => {
  test('cues 1.5 s after the actor dries', () => {
    const harness = startLine(LINE).sayWords('i kept the letter');
    expect(harness.emitSilence(1450).cueReasons).toEqual([]);
    expect(harness.emitSilence(50).cueReasons).toEqual(['silence']);
  });

  test('does not count before the actor speaks', () => {
    expect(startLine(LINE).emitSilence(20000).cueReasons).toEqual([]);
  });

  test('is not started by a cough', () => {
    expect(startLine(LINE).emitSound(250).emitSilence(5000).cueReasons).toEqual(
      [],
    );
  });

  test('is not extended by a final result with the same words', () => {
    const harness = startLine(LINE)
      .sayWords('i kept the letter')
      .emitSilence(1200);
    harness.emitTranscript('I kept the letter.');
    expect(harness.emitSilence(300).cueReasons).toEqual(['silence']);
  });

  test('may last 4 s at a written pause', () => {
    const harness = startLine('I kept it. [Pause.] Nobody knows.').sayWords(
      'i kept it',
    );
    expect(harness.emitSilence(3950).cueReasons).toEqual([]);
    expect(harness.emitSilence(50).cueReasons).toEqual(['silence']);
  });

  test('ends a line that has no words', () => {
    const harness = startLine('[Sighs.] …', {}, { hasLevels: false });
    expect(harness.emitSilence(500).cueReasons).toEqual(['silence']);
  });

  test('does not cue a stopped line', () => {
    const harness = startLine(LINE).sayWords('i kept');
    harness.engine.stopLine();
    expect(harness.emitSilence(5000).cueReasons).toEqual([]);
  });
});

describe('holding for pauses', () => {
  test('waits for as long as the line is unfinished', () => {
    const harness = startLine(LINE, HOLD).sayWords('i kept the letter');
    expect(harness.emitSilence(30000).cueReasons).toEqual([]);
    harness.sayWords('nobody else in this house has read it');
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });

  test('cues after 4 s when the recognizer may have lost a short last word', () => {
    const harness = startLine('I know nothing about it.', HOLD).sayWords(
      'i know nothing about',
    );
    expect(harness.emitSilence(3950).cueReasons).toEqual([]);
    expect(harness.emitSilence(50).cueReasons).toEqual(['silence']);
  });

  test('does not take an aside for the rest of the line', () => {
    const harness = startLine(LINE, HOLD)
      .sayWords('i kept the letter')
      .emitSilence(1000);
    harness.sayWords('oh sorry what comes after that bit again');
    expect(harness.emitSilence(3000).cueReasons).toEqual([]);
  });

  test('can be turned on during a pause', () => {
    const harness = startLine(LINE)
      .sayWords('i kept the letter')
      .emitSilence(1000);
    harness.engine.setHoldsForPauses(true);
    expect(harness.emitSilence(10000).cueReasons).toEqual([]);
  });

  test('cues after 4 s when the recognizer stopped but the voice went on', () => {
    const harness = startLine(LINE, HOLD)
      .sayWords('i kept the letter')
      .emitSound(2400);
    expect(harness.emitSilence(3950).cueReasons).toEqual([]);
    expect(harness.emitSilence(50).cueReasons).toEqual(['silence']);
  });
});

describe('levels without a recognizer', () => {
  test.each([
    [false, 1500],
    [true, 4000],
  ])('with hold %s, cue %i ms after the voice', (holdsForPauses, timeoutMs) => {
    const harness = startLine(LINE, { holdsForPauses }).emitSound(800);
    expect(harness.emitSilence(timeoutMs - 50).cueReasons).toEqual([]);
    expect(harness.emitSilence(50).cueReasons).toEqual(['silence']);
  });

  test('find speech that began before the first reading', () => {
    const harness = new CueHarness().startLine(LINE).emitSound(1500);
    expect(harness.emitSilence(1500).cueReasons).toEqual(['silence']);
  });

  test('find speech between stretches of digital silence', () => {
    const harness = startLine(LINE, {}, { roomDb: -Infinity }).emitSound(800);
    expect(harness.emitSilence(1500).cueReasons).toEqual(['silence']);
  });

  test('ignore the digital silence of a starting microphone', () => {
    const harness = new CueHarness({ roomDb: -45 })
      .startLine(LINE)
      .emitSound(100, -160);
    harness.emitSilence(500).emitSound(800);
    expect(harness.emitSilence(1500).cueReasons).toEqual(['silence']);
  });

  test('do not take a fan that starts for the actor', () => {
    expect(startLine(LINE).emitSound(20000, -40).cueReasons).toEqual([]);
  });
});

describe('a noisy room', () => {
  test('delays a matched ending by at most 600 ms', () => {
    expect(startLine(LINE).sayWords(LINE).emitSound(600).cueReasons).toEqual([
      'ending',
    ]);
  });

  test('is remembered from the previous line', () => {
    const harness = startLine('Yes.', {}, { roomDb: -40 })
      .sayWords('yes')
      .emitSilence(50);
    harness.startLine(LINE).sayWords(LINE);
    expect(harness.cueReasons).toEqual([]);
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });

  test('does not cut off a voice that is no louder than the room', () => {
    const harness = startLine(LINE, {}, { roomDb: -26 });
    expect(
      harness.sayWords('i kept the letter nobody else in this house')
        .cueReasons,
    ).toEqual([]);
  });
});
