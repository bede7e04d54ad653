import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { synthesizeWav } from '../../../functions/src/voices/flite';

const WAV_HEADER_LENGTH = 44;
const BYTES_PER_SECOND = 32000;

/** Chromium's fake microphone loops the file: 1 s of silence, a line of about 2 s, then 4 s of silence. */
export async function writeMicrophoneWav(path: string) {
  const speech = await synthesizeWav(
    'I thought you had them in your coat.',
    'rms',
    1,
  );
  const wav = Buffer.concat([
    speech.subarray(0, WAV_HEADER_LENGTH),
    Buffer.alloc(BYTES_PER_SECOND),
    speech.subarray(WAV_HEADER_LENGTH),
    Buffer.alloc(4 * BYTES_PER_SECOND),
  ]);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.writeUInt32LE(wav.length - WAV_HEADER_LENGTH, WAV_HEADER_LENGTH - 4);
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, wav);
}
