import { useEffect, useEffectEvent, useState } from 'react';
import type { StoreApi } from 'zustand';
import type { InputLevel } from '../../device/recordingDevices';
import {
  LevelAnalyzer,
  type LevelVerdict,
  type ReaderBalance,
} from '../../rehearsal/tape/soundCheck';
import { measureReaderBalance } from '../../services/tape/measureReaderBalance';
import { useAudioUsage } from '../audio/useAudioUsage';
import { useInputLevel } from '../audio/useInputLevel';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useOnScreenHidden } from '../useOnScreenHidden';
import { useDevices } from '../useServices';
import { useToast } from '../useToast';
import type { SelfTape } from './useSelfTape';

export interface SoundCheck {
  level: StoreApi<InputLevel>;
  hasMeterFailed: boolean;
  /** Who speaks in the comparison with the reader; null unless it is running. */
  speaker: 'reader' | 'actor' | null;
  /** Null once the reader's volume has changed. */
  balance: ReaderBalance | null;
  /** Undefined if the app reads nothing in this scene. */
  startComparison: (() => void) | undefined;
}

export function useSoundCheck(
  { reader: { voices }, preferences }: SelfTape,
  onVerdict: (verdict: LevelVerdict) => void,
): SoundCheck {
  const devices = useDevices();
  const { showError } = useToast();
  const { hasReader, readerVolume: volume } = preferences.value;
  const [analyzer] = useState(() => new LevelAnalyzer());
  const [speaker, setSpeaker] = useState<SoundCheck['speaker']>(null);
  const [result, setResult] = useState<ReaderBalance & { volume: number }>();
  const isComparing = speaker !== null;
  const cue = voices.voicedSteps.find(step => !voices.voice.isLive(step));

  useAudioUsage('recording');
  useOnScreenHidden(() => setSpeaker(null));
  const { level, hasFailed } = useInputLevel(
    useIsScreenFocused() && !isComparing,
    reading => onVerdict(analyzer.addReading(reading)),
  );

  const runComparison = useEffectEvent(async (signal: AbortSignal) => {
    const balance =
      cue &&
      (await measureReaderBalance(devices, {
        voice: voices.voice,
        cue,
        volume,
        signal,
        onLevel: levelDb => level.setState({ rmsDb: levelDb, peakDb: levelDb }),
        onActorTurn: () => setSpeaker('actor'),
      }).catch(showError));
    if (!signal.aborted) {
      setResult(balance ? { ...balance, volume } : undefined);
      setSpeaker(null);
    }
  });
  useEffect(() => {
    const controller = new AbortController();
    if (isComparing) {
      void runComparison(controller.signal);
    }
    return () => controller.abort();
  }, [isComparing]);

  return {
    level,
    hasMeterFailed: hasFailed,
    speaker,
    balance: result?.volume === volume && !isComparing ? result : null,
    startComparison: hasReader && cue ? () => setSpeaker('reader') : undefined,
  };
}
