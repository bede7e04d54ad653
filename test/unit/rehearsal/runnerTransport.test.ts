import fc from 'fast-check';
import { buildSteps, startRun } from '../../support/rehearsal';

const SCENE = [
  'Ana: Why are you late?',
  'Me: Nobody told me about the garden party.',
  'Ana: Everybody told you.',
  'Me: Then everybody mumbled.',
  'Ana: Sit down.',
  'Cy: Quickly.',
];

describe('the partner', () => {
  test('speaks at the set pace and volume', () => {
    const run = startRun(SCENE, { rate: 1.3, volume: 0.4 });
    expect(run.playbacks).toMatchObject([{ rate: 1.3, volume: 0.4 }]);
  });

  test('waits for the pick-up delay', async () => {
    const run = startRun(SCENE, { pickupDelayMs: 500 }, 'Sit');
    await run.settlePlayback();
    run.waitInSilence(450);
    expect(run.getPlayedTexts()).toEqual(['Sit down.']);
    run.waitInSilence(50);
    expect(run.getPlayedTexts()).toEqual(['Sit down.', 'Quickly.']);
  });

  test('interrupts at once after a dash', async () => {
    const run = startRun(['Ana: But I—', 'Cy: No.'], { pickupDelayMs: 500 });
    await run.settlePlayback();
    expect(run.getPlayedTexts()).toEqual(['But I—', 'No.']);
  });

  test('has its next two cues loaded while I speak', () => {
    const { config } = startRun(SCENE, {}, 'Nobody');
    expect(config.voice.prepare).toHaveBeenLastCalledWith([
      config.steps[2],
      config.steps[4],
    ]);
  });
});

describe('pausing', () => {
  test("restarts the partner's line on resume", () => {
    const run = startRun(SCENE);
    run.runner.pause();
    run.runner.play();
    expect(run.playbacks).toMatchObject([
      { text: 'Why are you late?', isStopped: true },
      { text: 'Why are you late?', isStopped: false },
    ]);
  });

  test('keeps my position in my line', () => {
    const run = startRun(SCENE, {}, 'Nobody');
    run.sayText('Nobody told me');
    run.runner.pause();
    run.runner.play();
    run.waitInSilence(5000);
    run.sayText('about the');
    expect(run.getState().spokenWordCount).toBe(5);
  });

  test.each([
    ['interrupted', 'interrupted'],
    ['failed', 'playbackFailed'],
  ] as const)('follows a playback that is %s', async (result, error) => {
    const run = startRun(SCENE);
    await run.settlePlayback(result);
    expect(run.getState()).toMatchObject({
      phase: 'paused',
      stepIndex: 0,
      error,
    });
  });

  test('follows a call that takes the microphone', () => {
    const run = startRun(SCENE, {}, 'Nobody');
    run.getListener()?.onError('interrupted');
    expect(run.getState()).toMatchObject({
      phase: 'paused',
      error: 'interrupted',
    });
  });
});

describe('the end of the run', () => {
  test('is reported once', async () => {
    const run = startRun(SCENE, {}, 'Quickly');
    await run.settlePlayback();
    run.runner.skipForward();
    run.runner.configure({ ...run.config, steps: buildSteps(SCENE) });
    expect(run.config.onFinish).toHaveBeenCalledTimes(1);
  });

  test('returns to the first line when looping', async () => {
    const run = startRun(SCENE, { isLooping: true }, 'Quickly');
    await run.settlePlayback();
    run.waitInSilence(1000);
    expect(run.getPlayedTexts()).toEqual(['Quickly.', 'Why are you late?']);
  });

  test('reports the running time without pauses', async () => {
    const run = startRun(SCENE, {}, 'Quickly');
    run.waitInSilence(1000);
    run.runner.pause();
    run.waitInSilence(9000);
    run.runner.play();
    run.waitInSilence(2000);
    await run.settlePlayback();
    expect(run.getState().elapsedMs).toBe(3000);
  });
});

describe('a live edit', () => {
  function editDuringOwnLine(rows: string[]) {
    const run = startRun(SCENE, {}, 'Nobody');
    run.sayText('Nobody told me');
    run.runner.configure({ ...run.config, steps: buildSteps(rows) });
    return run;
  }

  test('to another line keeps my position', () => {
    const run = editDuringOwnLine(['Cy: Hello.', ...SCENE]);
    expect(run.getState()).toMatchObject({
      phase: 'running',
      stepIndex: 2,
      spokenWordCount: 3,
    });
  });

  test('to my current line listens for the new words', () => {
    const run = editDuringOwnLine(SCENE.with(1, 'Me: Nobody rang the bell.'));
    run.sayText('nobody rang the bell');
    expect(run.getLineId()).toBe('Everybody');
  });

  test('that cuts my current line moves to the next', () => {
    const run = editDuringOwnLine(SCENE.toSpliced(1, 1));
    expect(run.getPlayedTexts()).toEqual(['Everybody told you.']);
  });
});

test('no sequence of controls overlaps two sounds, or a sound and the microphone', async () => {
  type Run = ReturnType<typeof startRun>;
  const commands: Record<string, (run: Run) => unknown> = {
    play: run => run.runner.play(),
    pause: run => run.runner.pause(),
    reset: run => run.runner.reset(),
    skipForward: run => run.runner.skipForward(),
    skipBack: run => run.runner.skipBack(),
    speakPrompt: run => run.runner.speakPrompt(),
    sayText: run => run.sayText('then everybody mumbled'),
    waitInSilence: run => run.waitInSilence(2000),
    cutLines: run =>
      run.runner.configure({
        ...run.config,
        steps: buildSteps(SCENE.slice(2, 4)),
      }),
    restoreLines: run => run.runner.configure(run.config),
    finishPlayback(run) {
      run.playbacks.forEach(playback => (playback.isStopped = true));
      return run.settlePlayback();
    },
  };
  const sequences = fc.array(fc.constantFrom(...Object.keys(commands)), {
    minLength: 40,
  });
  await fc.assert(
    fc.asyncProperty(sequences, async names => {
      const run = startRun(SCENE.toSpliced(2, 0, 'Friend: Really?'));
      for (const name of names) {
        await commands[name](run);
        const activeCount =
          run.playbacks.filter(playback => !playback.isStopped).length +
          (run.getListener() ? 1 : 0);
        expect(activeCount).toBe(run.getState().phase === 'running' ? 1 : 0);
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});
