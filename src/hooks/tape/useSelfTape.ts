import { usePreventRemove } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import type { ViewfinderHandle } from '../../device/tapeDevices';
import {
  TakeRecorder,
  type RecorderState,
} from '../../services/tape/TakeRecorder';
import {
  createTakeDetails,
  formatTakeName,
  getNextTakeNumber,
} from '../../services/tape/takes';
import type { Role, ScriptContent } from '../../types/script';
import {
  tapePreferencesSchema,
  type PrompterPosition,
  type TakeDetails,
  type TapePreferences,
  type TapeTarget,
} from '../../types/take';
import { useSuppressCalls } from '../calls/useSuppressCalls';
import { useLocalValue, type StoredValueBinding } from '../useLocalValue';
import { useOnScreenHidden } from '../useOnScreenHidden';
import { useSession } from '../useServices';
import { useToast } from '../useToast';
import { useWakeLock } from '../useWakeLock';
import { useOrientationLock } from './useOrientationLock';
import { useTakes } from './useTakes';
import { useTapeReader, type TapeReader } from './useTapeReader';

const preferencesDefinition = {
  key: 'tape/preferences',
  schema: tapePreferencesSchema,
};

export interface SelfTapeOptions {
  content: ScriptContent;
  role: Role;
  target: TapeTarget;
  onChangeTarget(changes: Partial<TapeTarget>): void;
  onOpenTakes(): void;
}

export interface SelfTape extends SelfTapeOptions {
  preferences: StoredValueBinding<TapePreferences>;
  reader: TapeReader;
  state: RecorderState;
  details: TakeDetails;
  /** The name of the take being filmed, or of the next. */
  takeName: string;
  isCameraReady: boolean;
  /** For the current orientation. */
  prompterPosition: PrompterPosition;
  movePrompter(position: PrompterPosition): void;
  /** Pass null while the camera is not ready. */
  setViewfinder(viewfinder: ViewfinderHandle | null): void;
  startTake(): void;
  stopTake(): void;
}

/** The state of the Self-tape screen. */
export function useSelfTape(options: SelfTapeOptions): SelfTape {
  const { content, role, target, onOpenTakes } = options;
  const session = useSession();
  const { showToast, dismissToast } = useToast();
  const preferences = useLocalValue(preferencesDefinition);
  const { takes, discardedTakes } = useTakes(content.script.id);
  const [viewfinder, setViewfinder] = useState<ViewfinderHandle | null>(null);
  const [recorder] = useState(() => new TakeRecorder(session));
  const state = useStore(recorder.state);
  const isBusy = state.phase !== 'idle';
  const { isPortrait } = useOrientationLock(isBusy);
  const positionField = isPortrait ? 'portraitPosition' : 'landscapePosition';
  const details = createTakeDetails(content, role, target, isPortrait);
  const reader = useTapeReader({
    ...options,
    preferences: preferences.value,
    isPlaying: state.phase === 'recording' && state.hasSceneStarted,
  });

  useWakeLock(isBusy);
  useSuppressCalls(isBusy);
  usePreventRemove(isBusy, () => recorder.stop('user'));
  useOnScreenHidden(() => recorder.stop('interruption'));
  useEffect(() => () => recorder.stop('interruption'), [recorder, viewfinder]);

  const startRecorder = (): void => {
    if (!viewfinder) {
      return;
    }
    dismissToast();
    recorder.start({
      ...preferences.value,
      viewfinder,
      details,
      expectedDurationMs: sumBy(Object.values(reader.timings), 'durationMs'),
      prepareCues: reader.prepareCues,
      onSaved: (take, isInterrupted) =>
        showToast(
          isInterrupted
            ? `${formatTakeName(take)} was cut short. What you filmed is saved.`
            : `${formatTakeName(take)} saved`,
          { label: 'Review', onPress: onOpenTakes },
        ),
    });
  };
  // The phone can be turned while the reader's questions are open.
  const startRecorderRef = useRef(startRecorder);
  useEffect(() => {
    startRecorderRef.current = startRecorder;
  });

  return {
    ...options,
    preferences,
    reader,
    state,
    details,
    takeName: formatTakeName({
      ...details,
      number: getNextTakeNumber([...takes, ...discardedTakes], details),
    }),
    isCameraReady: viewfinder !== null,
    prompterPosition: preferences.value[positionField],
    movePrompter: position => preferences.update({ [positionField]: position }),
    setViewfinder,
    startTake: () => reader.requestAccess(() => startRecorderRef.current()),
    onOpenTakes() {
      dismissToast();
      onOpenTakes();
    },
    stopTake: () => recorder.stop('user'),
  };
}
