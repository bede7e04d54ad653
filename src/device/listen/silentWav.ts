export const SILENCE_DURATION_MS = 60000;

const SAMPLE_RATE = 8000;
const SAMPLE_BYTES = 2;
const HEADER_BYTES = 44;

/** Returns SILENCE_DURATION_MS of 16-bit mono PCM. */
export function createSilentWav(): Uint8Array<ArrayBuffer> {
  const dataBytes = (SAMPLE_BYTES * SAMPLE_RATE * SILENCE_DURATION_MS) / 1000;
  const wav = new Uint8Array(HEADER_BYTES + dataBytes);
  const view = new DataView(wav.buffer);
  const encoder = new TextEncoder();
  wav.set(encoder.encode('RIFF'), 0);
  view.setUint32(4, wav.length - 8, true);
  wav.set(encoder.encode('WAVEfmt '), 8);
  view.setUint32(16, 16, true); // Size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // Channel count
  view.setUint32(24, SAMPLE_RATE, true);
  view.setUint32(28, SAMPLE_RATE * SAMPLE_BYTES, true);
  view.setUint16(32, SAMPLE_BYTES, true);
  view.setUint16(34, 8 * SAMPLE_BYTES, true);
  wav.set(encoder.encode('data'), 36);
  view.setUint32(40, dataBytes, true);
  return wav;
}
