import findLastIndex from 'lodash/findLastIndex';
import once from 'lodash/once';
import sumBy from 'lodash/sumBy';
import { createMp3Encoder } from 'wasm-media-encoders';

export interface PcmAudio {
  /** Mono, from -1 to 1. */
  samples: Float32Array;
  sampleRate: number;
}

const SILENCE_AMPLITUDE = 0.01;
/** Keeps the quiet edges of the first and last consonants. */
const EDGE_SECONDS = 0.04;
/** Constant, because players compute the duration of a headerless MP3 from its bitrate. */
const BITRATE_KBPS = 40;

const loadEncoder = once(createMp3Encoder);

function isAudible(sample: number): boolean {
  return Math.abs(sample) > SILENCE_AMPLITUDE;
}

export function getDurationMs({ samples, sampleRate }: PcmAudio): number {
  return (1000 * samples.length) / sampleRate;
}

/** `chunks` is not empty, and has one sample rate. */
export function concatenateAudio(chunks: readonly PcmAudio[]): PcmAudio {
  const samples = new Float32Array(sumBy(chunks, 'samples.length'));
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk.samples, offset);
    offset += chunk.samples.length;
  }
  return { samples, sampleRate: chunks[0]!.sampleRate };
}

/** Leading silence would delay the cue, and be charged. Returns null if all of it is silent. */
export function trimSilence({
  samples,
  sampleRate,
}: PcmAudio): PcmAudio | null {
  const firstIndex = samples.findIndex(isAudible);
  if (firstIndex < 0) {
    return null;
  }
  const edgeLength = Math.round(EDGE_SECONDS * sampleRate);
  return {
    sampleRate,
    samples: samples.subarray(
      Math.max(0, firstIndex - edgeLength),
      findLastIndex(samples, isAudible) + 1 + edgeLength,
    ),
  };
}

export async function encodeMp3({
  samples,
  sampleRate,
}: PcmAudio): Promise<Buffer> {
  const encoder = await loadEncoder();
  encoder.configure({ channels: 1, sampleRate, bitrate: BITRATE_KBPS });
  // The encoder reuses its output buffer, so the body is copied before `finalize`.
  const body = Buffer.from(encoder.encode([samples]));
  return Buffer.concat([body, encoder.finalize()]);
}
