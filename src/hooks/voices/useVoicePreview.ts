import minBy from 'lodash/minBy';
import { useEffect, useEffectEvent, useState } from 'react';
import { watchPlayback } from '../../rehearsal/createPlayback';
import { getCueExcerpt } from '../../rehearsal/cueExcerpt';
import type { Step } from '../../rehearsal/runningOrder';
import { playClipOnce } from '../../services/media/playClipOnce';
import type { Unsubscribe } from '../../types/clock';
import { getUserMessage } from '../../types/errors';
import type { VoiceChoice } from '../../types/voices';
import { useNeutralVoice } from '../audio/useNeutralVoice';
import type { CastVoices } from './useCastVoices';

/** Long enough to judge a voice, and about three seconds of voice time. */
const IDEAL_PREVIEW_LENGTH = 40;

interface PreviewRequest {
  /** Identifies the button that started the preview. */
  id: string;
  choice: VoiceChoice;
  /** The preview is one of these. */
  steps: readonly Step[];
}

export interface VoicePreview {
  playingId: string | undefined;
  errorMessage: string | null;
  play(request: PreviewRequest): void;
  stop(): void;
}

/** Plays one short line in a voice. Unlike a cue, a preview never falls back to another voice. */
export function useVoicePreview({
  content,
  casting,
  loader,
}: CastVoices): VoicePreview {
  const neutralVoice = useNeutralVoice(content);
  const [request, setRequest] = useState<PreviewRequest>();
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  const startPreview = useEffectEvent(
    ({ choice, steps }: PreviewRequest): Unsubscribe | undefined => {
      const fullStep = minBy(steps, ({ spokenText }) =>
        Math.abs(spokenText.length - IDEAL_PREVIEW_LENGTH),
      );
      if (!fullStep) {
        return undefined;
      }
      const step =
        fullStep.spokenText.length > 2 * IDEAL_PREVIEW_LENGTH
          ? { ...fullStep, spokenText: getCueExcerpt(fullStep.spokenText) }
          : fullStep;
      const source = casting.selectSource(step, choice);
      const playback = source
        ? playClipOnce(signal => loader.generateAndLoadClip(source, signal))
        : neutralVoice.play(step, { rate: 1, volume: 1 });
      return watchPlayback(playback, result => {
        setRequest(undefined);
        if (result === 'failed') {
          setErrorMessage(
            source?.kind === 'synthetic'
              ? getUserMessage(loader.state.getState().error)
              : "Couldn't play this voice. Try again.",
          );
        }
      });
    },
  );
  useEffect(() => request && startPreview(request), [request]);

  return {
    playingId: request?.id,
    errorMessage,
    play(nextRequest) {
      setErrorMessage(null);
      setRequest(nextRequest);
    },
    stop: () => setRequest(undefined),
  };
}
