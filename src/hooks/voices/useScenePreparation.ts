import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import takeWhile from 'lodash/takeWhile';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useRef, useState } from 'react';
import { estimateDurationMs } from '../../rehearsal/lineDuration';
import type { SyntheticSource } from '../../rehearsal/voices/Casting';
import { listSyntheticKeys } from '../../services/voices/syntheticFiles';
import { getUserMessage, hasErrorCode } from '../../types/errors';
import { getBillableSeconds } from '../../types/plans';
import { usePlan } from '../billing/usePlan';
import { useIsOnline } from '../useIsOnline';
import { useSession } from '../useServices';
import { useToast } from '../useToast';
import type { CastVoices } from './useCastVoices';

/** A retry cannot change these refusals, so the neutral voice takes that cue. */
const UNSPEAKABLE_CODES = ['speech-too-long', 'language-unsupported'];

interface PendingPreparation {
  missingSources: readonly SyntheticSource[];
  estimatedSeconds: number;
  /** Null unless generation is running. */
  generatedCount: number | null;
  errorMessage: string | null;
  onReady(): void;
}

export interface ScenePreparation {
  /** What PreparationSheet shows; null while it is closed. */
  pending: PendingPreparation | null;
  /** Calls `onReady` once every synthetic cue is on the phone, or the user goes on without. */
  request(onReady: () => void, firstLineId?: string): void;
  confirm(): void;
  /** Goes on in the neutral voice, and does not ask about the same cues again. */
  skip(): void;
  cancel(): void;
}

/** Starts at `firstLineId`, so that limited seconds go to the cues that play next. */
function listMissingSources(
  { content, casting, voicedSteps }: CastVoices,
  storedKeys: ReadonlySet<string>,
  firstLineId: string | undefined,
): SyntheticSource[] {
  const earlierLines = new Set(
    takeWhile(content.lines, ({ id }) => id !== firstLineId),
  );
  const sources = sortBy(voicedSteps, ({ line }) => earlierLines.has(line))
    .map(step => casting.selectSource(step))
    .filter(source => source?.kind === 'synthetic')
    .filter(({ mediaKey }) => !storedKeys.has(mediaKey));
  return uniqBy(sources, 'mediaKey');
}

function createPending(
  missingSources: readonly SyntheticSource[],
  onReady: () => void,
): PendingPreparation {
  const estimatedSeconds = sumBy(missingSources, ({ cue }) =>
    getBillableSeconds(estimateDurationMs(cue.text, cue.language)),
  );
  return {
    missingSources,
    estimatedSeconds,
    generatedCount: null,
    errorMessage: null,
    onReady,
  };
}

/** Generates a scene's synthetic cues before it plays. Render PreparationSheet with the result. */
export function useScenePreparation(voices: CastVoices): ScenePreparation {
  const session = useSession();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const [pending, setPending] = useState<PendingPreparation | null>(null);
  const [answeredKeys] = useState(() => new Set<string>());
  const controllerRef = useRef<AbortController>(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  /** Aborts the work in progress, and returns the signal for the next. */
  const renewSignal = (): AbortSignal => {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  };

  const cancel = (): void => {
    renewSignal();
    setPending(null);
  };

  const finish = ({ missingSources, onReady }: PendingPreparation): void => {
    missingSources.forEach(({ mediaKey }) => answeredKeys.add(mediaKey));
    voices.clipCache.invalidate();
    cancel();
    onReady();
  };

  const generateCues = async (current: PendingPreparation): Promise<void> => {
    const signal = renewSignal();
    for (const [index, source] of current.missingSources.entries()) {
      setPending({ ...current, generatedCount: index, errorMessage: null });
      const error = await voices.loader
        .generateCue(source, signal)
        .catch((failure: unknown) => failure);
      if (signal.aborted) {
        return;
      }
      if (hasErrorCode(error, 'voice-time-used')) {
        break;
      }
      if (error && !UNSPEAKABLE_CODES.some(code => hasErrorCode(error, code))) {
        setPending({
          ...createPending(
            current.missingSources.slice(index),
            current.onReady,
          ),
          errorMessage: getUserMessage(error),
        });
        return;
      }
    }
    finish(current);
  };

  // New minutes are a reason to ask again.
  const hasVoiceTime = usePlan().voice.remainingSeconds > 0;
  useEffect(() => {
    if (hasVoiceTime) {
      answeredKeys.clear();
    }
  }, [answeredKeys, hasVoiceTime]);

  return {
    pending,
    cancel,
    request(onReady, firstLineId) {
      const signal = renewSignal();
      if (!isOnline || !voices.usesSyntheticVoice) {
        onReady();
        return;
      }
      listSyntheticKeys(session).then(keys => {
        if (signal.aborted) {
          return;
        }
        const sources = listMissingSources(voices, new Set(keys), firstLineId);
        if (sources.every(({ mediaKey }) => answeredKeys.has(mediaKey))) {
          onReady();
        } else {
          setPending(createPending(sources, onReady));
        }
      }, showError);
    },
    confirm: () => void (pending && generateCues(pending)),
    skip: () => void (pending && finish(pending)),
  };
}
