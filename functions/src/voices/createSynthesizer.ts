import sumBy from 'lodash/sumBy';
import { splitUtteranceText } from '../../../src/device/speech/utterances';
import { synthesizeFliteCue } from './flite';
import { NeuralVoices } from './NeuralVoices';
import {
  concatenateAudio,
  encodeMp3,
  getDurationMs,
  trimSilence,
  type PcmAudio,
} from './pcmAudio';
import type { Synthesizer } from './VoiceContext';

const MAX_CHUNK_LENGTH = 300;
/** Encodes to less than the 1 MiB that a Firestore document holds. */
const MAX_DURATION_MS = 200000;

/** Uses the neural model that `modelDirectory` has for a cue's language, and otherwise Flite. */
export function createSynthesizer(modelDirectory?: string): Synthesizer {
  const neuralVoices = modelDirectory ? new NeuralVoices(modelDirectory) : null;
  return async cue => {
    const chunks: PcmAudio[] = [];
    // Digits and spelled-out words make short texts long, so the limit is checked chunk by chunk.
    for (const text of splitUtteranceText(cue.text, MAX_CHUNK_LENGTH)) {
      const audio =
        (await neuralVoices?.synthesizeCue({ ...cue, text })) ??
        (await synthesizeFliteCue({ ...cue, text }));
      if (!audio) {
        return { refusal: 'language-unsupported' };
      }
      chunks.push(audio);
      if (sumBy(chunks, getDurationMs) > MAX_DURATION_MS) {
        return { refusal: 'speech-too-long' };
      }
    }
    const speech = trimSilence(concatenateAudio(chunks));
    return speech
      ? { mp3: await encodeMp3(speech), durationMs: getDurationMs(speech) }
      : { refusal: 'language-unsupported' };
  };
}
