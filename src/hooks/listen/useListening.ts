import { useMemo, useState } from 'react';
import { estimateDurationMs } from '../../rehearsal/lineDuration';
import type {
  ListenPlayer,
  ListenState,
} from '../../rehearsal/listen/ListenPlayer';
import {
  buildRunningOrder,
  type Selection,
} from '../../rehearsal/runningOrder';
import { listenPreferencesDefinition } from '../../services/listen/listenValues';
import type {
  ListenPreferences,
  ListenSettings,
  MyLinesMode,
} from '../../types/listen';
import type { Role, ScriptContent } from '../../types/script';
import { usePlan } from '../billing/usePlan';
import { useLocalValue } from '../useLocalValue';
import { useCastVoices, type CastVoices } from '../voices/useCastVoices';
import {
  useScenePreparation,
  type ScenePreparation,
} from '../voices/useScenePreparation';
import { useListenPlayer, type PlayerOptions } from './useListenPlayer';

export interface ListeningOptions extends PlayerOptions {
  role: Role;
  /** Later values are ignored; remount to change it. */
  initialSelection: Selection;
  /** Applies instead of the stored preference until the user chooses a mode. */
  initialMyLinesMode?: MyLinesMode;
}

export interface Listening extends ListenState {
  content: ScriptContent;
  player: ListenPlayer;
  voices: CastVoices;
  preparation: ScenePreparation;
  /** The settings in effect, which the plan and the scene can narrow. */
  settings: ListenSettings;
  /** False when every line is the actor's, where gaps would be only silence. */
  canLeaveGaps: boolean;
  updatePreferences(fields: Partial<ListenPreferences>): void;
  changeMode(mode: MyLinesMode): void;
  toggleLoop(): void;
  /** Plays, after preparing any synthetic cues that are missing. */
  start(): void;
}

function resolveMode(
  mode: MyLinesMode,
  canRepeat: boolean,
  canLeaveGaps: boolean,
): MyLinesMode {
  const isAvailable = mode === 'repeat' ? canRepeat : canLeaveGaps;
  return isAvailable ? mode : 'spoken';
}

/** The state of the Listen screen. */
export function useListening({
  role,
  initialSelection,
  initialMyLinesMode,
  ...playerOptions
}: ListeningOptions): Listening {
  const { content } = playerOptions;
  const { isPro } = usePlan();
  const preferences = useLocalValue(listenPreferencesDefinition);
  const [selection] = useState(initialSelection);
  const [modeOverride, setModeOverride] = useState(initialMyLinesMode);
  const [isLooping, setIsLooping] = useState(false);
  const steps = useMemo(
    () => buildRunningOrder(content, role.characterIds, selection),
    [content, role.characterIds, selection],
  );
  const canLeaveGaps = steps.some(step => !step.isMine);
  const myLinesMode = resolveMode(
    modeOverride ?? preferences.value.myLinesMode,
    isPro,
    canLeaveGaps,
  );
  const settings = { ...preferences.value, myLinesMode, isLooping };

  const voices = useCastVoices({
    content,
    steps,
    isPreparedFirst: true,
    speaksMyLines: myLinesMode !== 'gap',
  });
  const preparation = useScenePreparation(voices);
  const { player, state } = useListenPlayer(
    {
      steps,
      settings,
      voice: voices.voice,
      getLineDurationMs: step =>
        voices.casting.findOwnRecording(step)?.durationMs ??
        estimateDurationMs(step.line.text, content.script.language),
    },
    playerOptions,
  );

  return {
    ...state,
    content,
    player,
    voices,
    preparation,
    settings,
    canLeaveGaps,
    updatePreferences: preferences.update,
    changeMode(mode) {
      setModeOverride(undefined);
      preferences.update({ myLinesMode: mode });
    },
    toggleLoop: () => setIsLooping(!isLooping),
    start: () => preparation.request(() => player.play()),
  };
}
