import { useEffect, useEffectEvent, useState } from 'react';
import {
  ListenPlayer,
  type ListenConfig,
  type ListenState,
} from '../../rehearsal/listen/ListenPlayer';
import type { Step } from '../../rehearsal/runningOrder';
import { connectMediaSession } from '../../services/listen/connectMediaSession';
import { playSilence } from '../../services/listen/playSilence';
import type { ScriptContent } from '../../types/script';
import { useAudioUsage } from '../audio/useAudioUsage';
import { useIsScreenFocused } from '../useIsScreenFocused';
import { useDevices } from '../useServices';

interface PlayerOptions {
  content: ScriptContent;
  startLineId?: string;
  /** Called as each line starts to play, with the screen locked too. */
  onLineStart(lineId: string): void;
  onFinish(): void;
}

/** Binds a ListenPlayer to a screen. It plays on in the background, and pauses under another screen. */
export function useListenPlayer(
  playlist: Omit<ListenConfig, 'playSilence'>,
  { content, startLineId, onLineStart, onFinish }: PlayerOptions,
): { player: ListenPlayer; state: ListenState } {
  const devices = useDevices();
  const isFocused = useIsScreenFocused();
  const config: ListenConfig = {
    ...playlist,
    playSilence: durationMs => playSilence(devices, durationMs),
  };
  const [player] = useState(() => new ListenPlayer(config, startLineId));

  // Not useStore: its synchronous render would run before the next sound starts.
  const [state, setState] = useState(player.state.getState);
  const handleState = useEffectEvent(
    (next: ListenState, previous: ListenState) => {
      const step = next.steps[next.stepIndex];
      setState(next);
      if (step && next.segment && !previous.segment) {
        onLineStart(step.line.id);
      }
      if (next.phase === 'finished' && previous.phase !== 'finished') {
        onFinish();
      }
    },
  );
  useEffect(() => player.state.subscribe(handleState), [player]);
  useEffect(() => player.configure(config));

  const describeStep = useEffectEvent(({ line }: Step) => ({
    title: content.scenes.find(({ id }) => id === line.sceneId)?.heading ?? '',
    subtitle: content.script.title,
  }));
  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    const disconnect = connectMediaSession(devices, player, describeStep);
    return () => {
      disconnect();
      player.pause();
    };
  }, [devices, player, isFocused]);
  useAudioUsage('background');

  return { player, state };
}
