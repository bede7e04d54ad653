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
  ListenPosition,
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
import { useListenPlayer } from './useListenPlayer';

export interface ListeningOptions {
  content: ScriptContent;
  role: Role;
  initialSelection: Selection;
  startLineId?: string;
  /** Applies instead of the stored preference until the user chooses a mode. */
  initialMyLinesMode?: MyLinesMode;
  /** Called as each line starts, and with null at the end. */
  onPositionChange?(position: ListenPosition | null): void;
  onFinish?(): void;
}

export interface Listening extends ListenState {
  content: ScriptContent;
  selection: Selection;
  player: ListenPlayer;
  voices: CastVoices;
  preparation: ScenePreparation;
  /** The settings in effect, which the plan and the scene can narrow. */
  settings: ListenSettings;
  /** False when every line is the actor's, where gaps would be only silence. */
  canLeaveGaps: boolean;
  updatePreferences(fields: Partial<ListenPreferences>): void;
  changeMode(mode: MyLinesMode): void;
  /** Stops playback. */
  changePosition(position: ListenPosition): void;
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
  content,
  role,
  initialSelection,
  startLineId,
  initialMyLinesMode,
  onPositionChange,
  onFinish,
}: ListeningOptions): Listening {
  const { isPro } = usePlan();
  const preferences = useLocalValue(listenPreferencesDefinition);
  const [selection, setSelection] = useState(initialSelection);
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
    {
      content,
      startLineId,
      onLineStart(lineId) {
        if ('sceneId' in selection) {
          onPositionChange?.({ selection, lineId });
        }
      },
      onFinish() {
        onPositionChange?.(null);
        onFinish?.();
      },
    },
  );

  return {
    ...state,
    content,
    selection,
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
    changePosition(position) {
      player.load(
        buildRunningOrder(content, role.characterIds, position.selection),
        position.lineId,
      );
      setSelection(position.selection);
    },
    toggleLoop: () => setIsLooping(!isLooping),
    start: () =>
      preparation.request(
        () => player.play(),
        state.steps[state.stepIndex]?.line.id,
      ),
  };
}
