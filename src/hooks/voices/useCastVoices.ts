import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import type { PartnerVoice } from '../../rehearsal/PartnerVoice';
import type { Step } from '../../rehearsal/runningOrder';
import { Casting } from '../../rehearsal/voices/Casting';
import { defineCharacterVoices } from '../../services/voices/characterVoices';
import { ClipCache } from '../../services/voices/ClipCache';
import { createCastVoice } from '../../services/voices/createCastVoice';
import { VoiceLoader } from '../../services/voices/VoiceLoader';
import type { ScriptContent } from '../../types/script';
import { useNeutralVoice } from '../audio/useNeutralVoice';
import { usePlan } from '../billing/usePlan';
import { useCollection } from '../useCollection';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useServices';
import {
  usePlayableRecordings,
  useRecordingDownloads,
} from './useCueRecordings';

interface CastVoicesOptions {
  content: ScriptContent;
  /** Must be memoized. */
  steps: readonly Step[];
  /** Playback spends no voice time; `useScenePreparation` does, after showing the cost. */
  isPreparedFirst?: boolean;
  /** The neutral voice replaces troupe members' recordings. */
  excludesMembers?: boolean;
  /** The app speaks the actor's lines too. */
  speaksMyLines?: boolean;
}

export interface CastVoices {
  content: ScriptContent;
  /** Memoized. */
  voice: PartnerVoice;
  casting: Casting;
  loader: VoiceLoader;
  clipCache: ClipCache;
  /** The steps that the actor does not say. */
  voicedSteps: readonly Step[];
  usesSyntheticVoice: boolean;
  /** A member's voice is chosen, and `excludesMembers` leaves it out. */
  hasExcludedMembers: boolean;
  /** Why the latest synthetic cue could not be generated, or null. */
  syntheticError: unknown;
}

/** The voices that the user has chosen for the characters of a running order. */
export function useCastVoices({
  content,
  steps,
  isPreparedFirst = false,
  excludesMembers = false,
  speaksMyLines = false,
}: CastVoicesOptions): CastVoices {
  const session = useSession();
  const { userId } = session;
  const { clock } = session.devices;
  const characterVoices = useCollection(defineCharacterVoices(userId)).records;
  const recordings = usePlayableRecordings(content);
  const neutralVoice = useNeutralVoice(content);
  const isOnline = useIsOnline();
  const hasVoiceTime = usePlan().voice.remainingSeconds > 0;

  const loader = useMemo(() => new VoiceLoader(session), [session]);
  const clipCache = useMemo(
    () =>
      new ClipCache((source, signal) =>
        isPreparedFirst
          ? loader.loadClip(source)
          : loader.generateAndLoadClip(source, signal),
      ),
    [loader, isPreparedFirst],
  );
  useEffect(() => () => clipCache.preload([]), [clipCache]);
  useEffect(() => {
    if (isOnline && hasVoiceTime) {
      clipCache.invalidate();
    }
  }, [clipCache, isOnline, hasVoiceTime]);

  const cast = useMemo(() => {
    const casting = new Casting({
      userId,
      content,
      steps,
      characterVoices,
      recordings,
      excludesMembers,
    });
    const voicedSteps = steps.filter(step => speaksMyLines || !step.isMine);
    return {
      casting,
      voicedSteps,
      usesSyntheticVoice: voicedSteps.some(step => casting.isSynthetic(step)),
      hasExcludedMembers:
        excludesMembers &&
        voicedSteps.some(
          step => casting.getStepChoice(step).voiceType === 'member',
        ),
    };
  }, [
    userId,
    content,
    steps,
    characterVoices,
    recordings,
    excludesMembers,
    speaksMyLines,
  ]);
  const { casting, voicedSteps } = cast;
  const voice = useMemo(
    () => createCastVoice({ casting, clipCache, neutralVoice, clock }),
    [casting, clipCache, neutralVoice, clock],
  );
  useRecordingDownloads(casting, voicedSteps);

  const syntheticError = useStore(loader.state, ({ error }) => error);
  return { ...cast, content, voice, loader, clipCache, syntheticError };
}
