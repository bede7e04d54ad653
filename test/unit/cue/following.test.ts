import { startLine } from './cueHarness';

const LINE = 'I kept the letter. Nobody else has read it.';

describe('the end of a line', () => {
  test('cues at the first quiet reading after the last three words', () => {
    const harness = startLine(LINE).sayWords(LINE);
    expect(harness.cueReasons).toEqual([]);
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });

  test('cues inside the transcript event when there are no levels', () => {
    const harness = startLine(LINE, {}, { hasLevels: false });
    expect(harness.emitTranscript(LINE).cueReasons).toEqual(['ending']);
  });

  test('cues when the actor runs two sentences together', () => {
    const harness = startLine('Fancy that! Eh?').sayWords('fancy that eh');
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });

  test('matches a year that the script spells out', () => {
    const harness = startLine('It was eighteen ninety-five.').sayWords(
      'it was 1895',
    );
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });

  test('cues only once', () => {
    const harness = startLine(LINE).sayWords(LINE).emitSilence(100);
    expect(
      harness.sayWords('read it').emitSilence(5000).cueReasons,
    ).toHaveLength(1);
  });

  test('cues a misheard ending after a moment of quiet', () => {
    const harness = startLine(LINE).sayWords(
      'i kept the letter nobody else as red hat',
    );
    expect(harness.emitSilence(500).cueReasons).toEqual(['alignment']);
  });

  test.each(['no', 'know', 'now'])(
    'cues the line "No." heard as "%s"',
    heard => {
      expect(
        startLine('No.').sayWords(heard).emitSilence(500).cueReasons,
      ).toHaveLength(1);
    },
  );

  test('waits for the last of five repeated words', () => {
    const harness = startLine('Never, never, never, never, never.');
    harness.sayWords('never never never').emitSilence(1000);
    harness.sayWords('never').emitSilence(1000);
    expect(harness.cueReasons).toEqual([]);
    expect(harness.sayWords('never').emitSilence(50).cueReasons).toEqual([
      'ending',
    ]);
  });

  test('waits when the last words also come earlier', () => {
    const harness = startLine('Let me go. I said, let me go.').sayWords(
      'let me go',
    );
    expect(harness.emitSilence(1400).cueReasons).toEqual([]);
  });

  test('waits through a pause before the last word', () => {
    const harness = startLine('The one I wanted was you.').sayWords(
      'the one i wanted was',
    );
    expect(harness.emitSilence(1400).cueReasons).toEqual([]);
  });

  test('does not take a stray syllable for a short last sentence', () => {
    const harness = startLine('Fancy that, Julia! Eh?').sayWords(
      'fancy that julie a',
    );
    expect(harness.emitSilence(1400).cueReasons).toEqual([]);
  });

  test.each([
    'But I only meant to—',
    'But I only meant to --',
    '“But I only meant to—” [She stops.]',
  ])('cuts in on %s while the voice continues', text => {
    expect(startLine(text).sayWords('but i only meant to').cueReasons).toEqual([
      'ending',
    ]);
  });

  test('moves on without a pause when the next line is also the actor’s', () => {
    const harness = startLine(LINE, { isFollowedByOwnLine: true });
    expect(harness.sayWords(LINE).cueReasons).toEqual(['ending']);
  });

  test('matches an ending that the recognizer writes as a numeral', () => {
    const harness = startLine(
      'He died at twenty-one.',
      {},
      { hasLevels: false },
    );
    expect(harness.emitTranscript('he died at 21').cueReasons).toEqual([
      'ending',
    ]);
  });

  test.each([
    [
      'de',
      'Ich weiß es nicht, gnädige Frau.',
      'ich weiss es nicht gnädige frau',
    ],
    ['ru', 'Я всё ещё жду ответа.', 'я все еще жду ответа'],
    ['zh', '我不知道，你呢？', '我不 知道 你呢'],
  ])('follows a line in %s', (language, text, heard) => {
    const harness = startLine(text, { language }).sayWords(heard);
    expect(harness.emitSilence(50).cueReasons).toEqual(['ending']);
  });
});

describe('the position in a line', () => {
  const SPEECH =
    'We were happy here once. The orchard ran down to the river, and the children swam all summer. Then came the flood. Now look at it.';

  test('advances through misheard words', () => {
    expect(
      startLine(SPEECH).sayWords('we wear happy hear wants').spokenWordCount,
    ).toBe(5);
  });

  test('goes back when the actor starts again', () => {
    const harness = startLine(SPEECH).sayWords(
      'we were happy here once the orchard ran down',
    );
    expect(harness.sayWords('sorry we were happy here').spokenWordCount).toBe(
      4,
    );
  });

  test('does not cue when a restart adds up to the length of the line', () => {
    const harness = startLine(LINE).sayWords(
      'i kept the letter nobody i kept the letter',
    );
    expect(harness.emitSilence(1400).cueReasons).toEqual([]);
  });

  test('jumps over a skipped sentence', () => {
    const harness = startLine(SPEECH).sayWords(
      'we were happy here once then came the flood',
    );
    expect(harness.spokenWordCount).toBe(22);
  });

  test('follows a revised transcript', () => {
    const harness = startLine(SPEECH).sayWords(
      'we were happy here once the or',
    );
    expect(
      harness.emitTranscript('We were happy here once.').spokenWordCount,
    ).toBe(5);
  });

  test('keeps what was heard when the recognizer restarts', () => {
    const harness = startLine('No, no, no, no, no, no, no.').sayWords(
      'no no no no no',
    );
    expect(harness.emitTranscript('no').spokenWordCount).toBe(6);
  });

  test('does not count the words of a direction', () => {
    expect(
      startLine('Well [she sits down] go on then.').sayWords('well go')
        .spokenWordCount,
    ).toBe(2);
  });
});
