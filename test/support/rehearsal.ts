import { parseRows } from '../../dev/seed/sampleScript';
import {
  LineListener,
  type SpeechInput,
} from '../../src/rehearsal/LineListener';
import type { PartnerVoice } from '../../src/rehearsal/PartnerVoice';
import { RehearsalRunner } from '../../src/rehearsal/RehearsalRunner';
import {
  DEFAULT_RUNNER_SETTINGS,
  type RunnerConfig,
  type RunnerSettings,
} from '../../src/rehearsal/runnerTypes';
import { buildRunningOrder } from '../../src/rehearsal/runningOrder';
import { buildScriptContent } from '../../src/services/scripts/scriptContent';
import type { PlaybackOptions, PlaybackResult } from '../../src/types/speech';
import { SimulatedClock } from './SimulatedClock';

const LEVEL_INTERVAL_MS = 50;

/** A scene's id is its heading, a character's its name, and a line's its first word. */
export function buildContent(scenes: Record<string, string[]>) {
  const lines = Object.entries(scenes).flatMap(([sceneId, rows]) =>
    parseRows(rows).map(({ kind, speakers, text }, index) => ({
      id: /\w+/.exec(text)?.[0] ?? text,
      order: `a${1000 + index}`,
      characterIds: speakers,
      sceneId,
      kind,
      text,
    })),
  );
  const names = new Set(lines.flatMap(line => line.characterIds));
  return buildScriptContent(
    { id: 'script', language: 'en' },
    [...names].map(name => ({ id: name, name })),
    Object.keys(scenes).map((id, index) => ({
      id,
      heading: id,
      order: `a${index}`,
    })),
    new Map(lines.map(line => [line.id, line])),
  );
}

export function buildSteps(rows: string[]) {
  return buildRunningOrder(buildContent({ scene: rows }), ['Me'], {
    sceneId: 'scene',
  });
}

/** A character named Friend is read live. */
function createVoice() {
  const playbacks: (PlaybackOptions & {
    text: string;
    isStopped: boolean;
    settle(result: PlaybackResult): void;
  })[] = [];
  const voice: PartnerVoice = {
    isLive: step => step.speakerName === 'Friend',
    prepare: jest.fn(),
    play({ spokenText }, options) {
      const playback = { ...options, text: spokenText, isStopped: false };
      const result = new Promise<PlaybackResult>(settle =>
        playbacks.push(Object.assign(playback, { settle })),
      );
      return { result, stop: () => (playback.isStopped = true) };
    },
  };
  return { voice, playbacks };
}

function createMicrophone(clock: SimulatedClock) {
  let listener: Parameters<SpeechInput>[1] | undefined;
  let words: string[] = [];
  const input: SpeechInput = (_, nextListener) => {
    listener = nextListener;
    words = [];
    return () => (listener = undefined);
  };
  const sendLevels = (levelDb: number, durationMs: number) => {
    for (let timeMs = 0; timeMs < durationMs; timeMs += LEVEL_INTERVAL_MS) {
      clock.advanceBy(LEVEL_INTERVAL_MS);
      listener?.onLevel(levelDb);
    }
  };
  return {
    input,
    sendLevels,
    getListener: () => listener,
    waitInSilence: (durationMs: number) => sendLevels(-60, durationMs),
    /** Takes a breath, says `text`, then is quiet for less than the silence rule's 1.5 s. */
    sayText(text: string) {
      sendLevels(-60, 400);
      for (const word of text.split(' ')) {
        sendLevels(-20, 300);
        words.push(word);
        listener?.onTranscript(words.join(' '));
      }
      sendLevels(-60, 1000);
    },
  };
}

/** Starts a run of `rows`, in which the actor plays the character named Me. */
export function startRun(
  rows: string[],
  settings: Partial<RunnerSettings> = {},
  startLineId?: string,
) {
  const clock = new SimulatedClock();
  const { voice, playbacks } = createVoice();
  const microphone = createMicrophone(clock);
  const config: RunnerConfig = {
    steps: buildSteps(rows),
    language: 'en',
    voice,
    promptVoice: voice,
    settings: { ...DEFAULT_RUNNER_SETTINGS, ...settings },
    onLineTimed: jest.fn(),
    onFinish: jest.fn(),
  };
  const listener = new LineListener(clock, microphone.input);
  const runner = new RehearsalRunner(clock, listener, config, startLineId);
  runner.play();
  return {
    ...microphone,
    runner,
    config,
    playbacks,
    getState: runner.state.getState,
    getPlayedTexts: () => playbacks.map(({ text }) => text),
    getLineId() {
      const { steps, stepIndex } = runner.state.getState();
      return steps[stepIndex]?.line.id;
    },
    async settlePlayback(result: PlaybackResult = 'finished') {
      playbacks.at(-1)?.settle(result);
    },
  };
}
