import { useEffect, useMemo, useState } from 'react';
import { buildRunningOrder } from '../../rehearsal/runningOrder';
import { buildPacedTimings } from '../../rehearsal/tape/pacing';
import { resolveRecordingClip } from '../../services/recording/recordings';
import {
  defineHolds,
  defineLineTimings,
} from '../../services/rehearsal/rehearsalValues';
import type { LineTimings } from '../../types/rehearsal';
import type { Role, ScriptContent } from '../../types/script';
import type { TapePreferences, TapeTarget } from '../../types/take';
import { usePlan } from '../billing/usePlan';
import { useRunner, type Run } from '../rehearsal/useRunner';
import { useLocalValue } from '../useLocalValue';
import { useSession } from '../useServices';
import { useCastVoices, type CastVoices } from '../voices/useCastVoices';
import {
  useScenePreparation,
  type ScenePreparation,
} from '../voices/useScenePreparation';

interface TapeReaderOptions {
  content: ScriptContent;
  role: Role;
  target: TapeTarget;
  preferences: TapePreferences;
  isPlaying: boolean;
}

export interface TapeReader {
  run: Run;
  voices: CastVoices;
  preparation: ScenePreparation;
  timings: LineTimings;
  canListen: boolean;
  /** The chosen mode, or `timed` where speech cannot be used. */
  advanceMode: TapePreferences['advanceMode'];
  /** Asks every question that the reader needs answered, so that none comes up in a take. */
  requestAccess(onReady: () => void): void;
  prepareCues(): Promise<void>;
  /** Ends the current line, or resumes a reader that an error has paused. */
  advance(): void;
}

/** The cue partner of a take. It runs the scene from the top while `isPlaying`. */
export function useTapeReader({
  content,
  role: { characterIds },
  target: { sceneId, lineId, isSlate },
  preferences,
  isPlaying,
}: TapeReaderOptions): TapeReader {
  const session = useSession();
  const { videoCamera, connectivity } = session.devices;
  const { id: scriptId, language } = content.script;
  const { hasReader, prompterSpeed, pauseSeconds, readerVolume } = preferences;
  const rehearsedTimings = useLocalValue(defineLineTimings(scriptId)).value;
  const holds = useLocalValue(defineHolds(scriptId)).value;
  const [hasListeningFailed, setHasListeningFailed] = useState(false);
  const canListen = videoCamera.canListenWhileFilming && !hasListeningFailed;
  const advanceMode =
    preferences.advanceMode === 'speech' && !canListen
      ? 'timed'
      : preferences.advanceMode;

  const steps = useMemo(
    () =>
      isSlate
        ? []
        : buildRunningOrder(content, characterIds, {
            sceneId,
            firstLineId: lineId,
          }),
    [content, characterIds, sceneId, lineId, isSlate],
  );
  const timings = useMemo(
    () => buildPacedTimings(steps, rehearsedTimings, language, prompterSpeed),
    [steps, rehearsedTimings, language, prompterSpeed],
  );
  const voices = useCastVoices({
    content,
    steps,
    isPreparedFirst: true,
    excludesMembers: !usePlan().isPro,
  });
  const preparation = useScenePreparation(voices);
  const voice = useMemo(
    () => (hasReader ? voices.voice : { ...voices.voice, isLive: () => true }),
    [voices.voice, hasReader],
  );
  const run = useRunner({
    content,
    steps,
    voice,
    settings: {
      advanceMode,
      pauseSeconds,
      holds,
      lineTimings: timings,
      volume: readerVolume,
    },
  });
  const { runner } = run;

  // Between takes the run waits at its first line, also after a change of scene.
  useEffect(() => {
    if (!isPlaying) {
      runner.reset();
    }
  }, [runner, isPlaying, steps]);
  // A microphone error pauses the run, which then resumes on timing.
  if (run.error !== null && run.isLive && !hasListeningFailed) {
    setHasListeningFailed(true);
  }
  // Level-only listening takes over the audio session on iOS, so it is stopped before it starts.
  const { access } = run.microphone;
  useEffect(
    () =>
      access.state.subscribe(({ engine }, previous) => {
        if (engine === 'levels' && previous.engine !== 'levels') {
          runner.pause();
          setHasListeningFailed(true);
        }
      }),
    [access, runner],
  );
  useEffect(() => {
    if (isPlaying) {
      runner.play();
    }
  }, [runner, isPlaying, hasListeningFailed]);

  return {
    run,
    voices,
    preparation,
    timings,
    canListen,
    advanceMode,
    advance() {
      if (run.phase === 'running') {
        runner.skipForward();
      } else if (run.phase === 'paused' && isPlaying) {
        runner.play();
      }
    },
    requestAccess(onReady) {
      const requestVoices = (): void =>
        hasReader ? preparation.request(onReady) : onReady();
      if (advanceMode === 'speech' && steps.length > 0) {
        access.request(requestVoices);
      } else {
        requestVoices();
      }
    },
    async prepareCues() {
      const cues = voices.voicedSteps.filter(step => !voice.isLive(step));
      if (connectivity.isOnline()) {
        // The neutral voice reads a cue whose download fails.
        await Promise.allSettled(
          cues
            .flatMap(step => voices.casting.findRecording(step) ?? [])
            .map(recording => resolveRecordingClip(session, recording)),
        );
      }
      voice.prepare(cues.slice(0, 1));
    },
  };
}
