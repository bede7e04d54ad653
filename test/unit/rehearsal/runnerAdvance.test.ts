import { startRun } from '../../support/rehearsal';

const OWN_LINE = 'Nobody told me about the garden party';
const SCENE = [
  'Ana: Why are you late?',
  `Me: ${OWN_LINE}.`,
  'Ana: Everybody told you.',
  'Me: Then everybody mumbled.',
  'Ana: Sit down.',
  'Cy: Quickly.',
];
const FROM_OWN_LINE = SCENE.slice(1);

describe('advancing on speech', () => {
  test('plays the next cue when my line ends', () => {
    const run = startRun(FROM_OWN_LINE);
    run.sayText(OWN_LINE);
    expect(run.getPlayedTexts()).toEqual(['Everybody told you.']);
  });

  test('opens the microphone only between the lines that the app speaks', async () => {
    const run = startRun(SCENE);
    expect(run.getListener()).toBeUndefined();
    await run.settlePlayback();
    expect(run.getListener()).toBeDefined();
    run.sayText(OWN_LINE);
    expect(run.getListener()).toBeUndefined();
  });

  test("ignores the echo of the partner's voice", async () => {
    const run = startRun(FROM_OWN_LINE);
    run.sayText(OWN_LINE);
    await run.settlePlayback();
    run.sendLevels(-20, 150);
    run.waitInSilence(10000);
    expect(run.getLineId()).toBe('Then');
  });

  test('counts the words that I have said', () => {
    const run = startRun(FROM_OWN_LINE);
    run.sayText('Nobody told me');
    expect(run.getState().spokenWordCount).toBe(3);
  });

  const TWO_OWN_LINES = [
    `Me: ${OWN_LINE}.`,
    'She sits.',
    'Me: Perhaps the letter went missing.',
    'Ana: Nonsense.',
  ];

  test('waits for the second of two of my lines, however long the action takes', () => {
    const run = startRun(TWO_OWN_LINES);
    run.sayText(OWN_LINE);
    run.waitInSilence(10000);
    expect(run.getLineId()).toBe('Perhaps');
  });

  test('follows two of my lines said without a break', () => {
    const run = startRun(TWO_OWN_LINES);
    run.sayText(`${OWN_LINE} perhaps the letter went missing`);
    expect(run.getPlayedTexts()).toEqual(['Nonsense.']);
  });

  test('follows me into my next line after a misheard ending', () => {
    const run = startRun(TWO_OWN_LINES);
    run.sayText('nobody told me about the god perhaps the letter went missing');
    expect(run.getPlayedTexts()).toEqual(['Nonsense.']);
  });

  test('waits for a reply that repeats the line before it', () => {
    const run = startRun([
      'Friend: Good night, my dear.',
      'Me: Good night, my dear.',
    ]);
    run.sayText('good night my dear');
    run.waitInSilence(10000);
    expect(run.getState().stepIndex).toBe(1);
    run.sayText('good night my dear');
    expect(run.getState().phase).toBe('finished');
  });

  test("follows a friend's lines and plays nothing", () => {
    const run = startRun(['Friend: Why are you late?', `Me: ${OWN_LINE}.`]);
    run.sayText('why are you late');
    run.sayText(OWN_LINE);
    expect(run.getState().phase).toBe('finished');
    expect(run.playbacks).toEqual([]);
  });
});

describe('holding for pauses', () => {
  test.each([
    { sceneIds: ['scene'], lineIds: [] },
    { sceneIds: [], lineIds: ['Nobody'] },
  ])('waits in an unfinished line with holds %j', holds => {
    const run = startRun(FROM_OWN_LINE, { holds });
    run.sayText('Nobody told me');
    run.waitInSilence(2500);
    expect(run.getLineId()).toBe('Nobody');
  });

  test('is suggested when I go back after being cut off', () => {
    const run = startRun(FROM_OWN_LINE);
    run.sayText('Nobody told me');
    run.waitInSilence(2500);
    run.runner.skipBack();
    expect(run.getState().isHoldSuggested).toBe(true);
  });

  test('is not suggested when I go back to a line that I finished', () => {
    const run = startRun(FROM_OWN_LINE);
    run.sayText(OWN_LINE);
    run.runner.skipBack();
    expect(run.getState().isHoldSuggested).toBe(false);
  });
});

describe('prompts', () => {
  test('saying "Line" speaks my next words', () => {
    const run = startRun(FROM_OWN_LINE);
    run.sayText('Nobody told line');
    expect(run.getPlayedTexts()).toEqual(['me about the garden']);
  });

  test('the line continues after a prompt', async () => {
    const run = startRun(FROM_OWN_LINE);
    run.sayText('Nobody told me');
    run.runner.speakPrompt();
    expect(run.getListener()).toBeUndefined();
    await run.settlePlayback();
    run.sayText('about the garden party');
    expect(run.getLineId()).toBe('Everybody');
  });

  test('each request gives further words', () => {
    const run = startRun(FROM_OWN_LINE, { advanceMode: 'tap' });
    run.runner.speakPrompt();
    run.runner.speakPrompt();
    expect(run.getPlayedTexts()).toEqual([
      'Nobody told me about',
      'the garden party',
    ]);
  });
});

describe('other advance modes', () => {
  test('tap mode waits without the microphone', () => {
    const run = startRun(FROM_OWN_LINE, { advanceMode: 'tap' });
    run.waitInSilence(60000);
    expect(run.getLineId()).toBe('Nobody');
    expect(run.getListener()).toBeUndefined();
  });

  test.each(['speech', 'tap', 'pause', 'timed'] as const)(
    'a tap overrides the %s mode, and advances once',
    advanceMode => {
      const run = startRun(FROM_OWN_LINE, { advanceMode });
      run.runner.skipForward();
      run.waitInSilence(60000);
      expect(run.getLineId()).toBe('Everybody');
    },
  );

  const textLength = OWN_LINE.length + 1;
  test.each([
    ['a fixed pause', { advanceMode: 'pause', pauseSeconds: 3 }, 3000],
    [
      'my rehearsed timing',
      {
        advanceMode: 'timed',
        lineTimings: { Nobody: { durationMs: 5000, textLength } },
      },
      5000,
    ],
    [
      'an estimate once the line is rewritten',
      {
        advanceMode: 'timed',
        lineTimings: { Nobody: { durationMs: 5000, textLength: 5 } },
      },
      3600,
    ],
  ] as const)('waits for %s', (_, settings, expectedMs) => {
    const run = startRun(FROM_OWN_LINE, settings);
    run.waitInSilence(expectedMs - 50);
    expect(run.playbacks).toHaveLength(0);
    run.waitInSilence(50);
    expect(run.playbacks).toHaveLength(1);
  });
});

describe('line timings', () => {
  test('reports how long my line took', () => {
    const run = startRun(FROM_OWN_LINE, { advanceMode: 'tap' });
    run.waitInSilence(2500);
    run.runner.skipForward();
    expect(run.config.onLineTimed).toHaveBeenCalledWith(
      run.config.steps[0],
      2500,
    );
  });

  test('ignores a line that was skipped', () => {
    const run = startRun(FROM_OWN_LINE, { advanceMode: 'tap' });
    run.waitInSilence(300);
    run.runner.skipForward();
    expect(run.config.onLineTimed).not.toHaveBeenCalled();
  });

  test('ignores a line during which the run was paused', () => {
    const run = startRun(FROM_OWN_LINE);
    run.runner.pause();
    run.runner.play();
    run.sayText(OWN_LINE);
    expect(run.config.onLineTimed).not.toHaveBeenCalled();
  });
});
