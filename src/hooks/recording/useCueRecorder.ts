import maxBy from 'lodash/maxBy';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import {
  CueRecorder,
  type CueRecorderState,
  type RunResult,
} from '../../services/recording/CueRecorder';
import {
  findStartLineId,
  needsRecording,
  planRun,
  type RecordableLine,
} from '../../services/recording/recordingStatus';
import { saveCharacterVoice } from '../../services/voices/characterVoices';
import type { Character, Script } from '../../types/script';
import { useAudioUsage } from '../audio/useAudioUsage';
import { useSuppressCalls } from '../calls/useSuppressCalls';
import { useAction } from '../useAction';
import { useOnScreenHidden } from '../useOnScreenHidden';
import { useSession } from '../useServices';
import { useWakeLock } from '../useWakeLock';
import {
  useRecordingPlayback,
  type RecordingPlayback,
} from './useRecordingPlayback';

export interface CueRecording extends CueRecorderState {
  recorder: CueRecorder;
  playback: RecordingPlayback;
  items: readonly RecordableLine[];
  index: number;
  item: RecordableLine;
  readerName: string | null;
  /** How the last attempt to record ended, until the user moves on. */
  outcome: RunResult | 'denied' | null;
  errorMessage: string | null;
  setReaderName(name: string | null): void;
  selectLine(index: number): void;
  startRecording(): void;
}

/** Binds a CueRecorder to one character's `items`, which must not be empty. */
export function useCueRecorder(
  script: Script,
  character: Character,
  items: readonly RecordableLine[],
  sceneId: string | undefined,
): CueRecording {
  const session = useSession();
  const playback = useRecordingPlayback();
  const [recorder] = useState(() => new CueRecorder(session, script));
  const [lineId, setLineId] = useState(() => findStartLineId(items, sceneId));
  const [readerName, setReaderName] = useState(
    () =>
      maxBy(items, ({ recording }) => recording?.recordedAt)?.recording
        ?.readerName ?? null,
  );
  const [outcome, setOutcome] = useState<CueRecording['outcome']>(null);
  const isMountedRef = useRef(false);
  const state = useStore(recorder.state);
  const index = Math.max(
    0,
    items.findIndex(({ line }) => line.id === lineId),
  );

  const run = useAction(async () => {
    playback.stop();
    setOutcome(null);
    if (!(await session.devices.recognizer.requestPermission('levels'))) {
      setOutcome('denied');
    } else if (isMountedRef.current) {
      const result = await recorder.recordLines({
        lines: planRun(items, index),
        readerName,
        onLineStart: line => setLineId(line.id),
      });
      setOutcome(result);
      // A part's first recordings become its voice. Later ones leave the user's choice alone.
      if (result.savedCount > 0 && items.every(needsRecording)) {
        await saveCharacterVoice(session, script.id, character, {
          voiceType: 'own',
        });
      }
    }
  });

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      recorder.endLine('interruption');
    };
  }, [recorder]);
  useOnScreenHidden(() => {
    playback.stop();
    recorder.endLine('interruption');
  });
  useAudioUsage('recording');
  useWakeLock(state.phase !== 'idle');
  useSuppressCalls(state.phase !== 'idle');

  return {
    ...state,
    recorder,
    playback,
    items,
    index,
    item: items[index]!,
    readerName,
    outcome,
    errorMessage: run.errorMessage,
    setReaderName,
    selectLine(nextIndex) {
      playback.stop();
      setOutcome(null);
      setLineId(items[nextIndex]?.line.id);
    },
    startRecording: () => run.run(),
  };
}
