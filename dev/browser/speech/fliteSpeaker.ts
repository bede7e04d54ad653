import { selectVoice } from '../../../src/device/speech/utterances';
import type {
  Clip,
  Speaker,
  Utterance,
} from '../../../src/device/speechDevices';
import { deferPlayback } from '../../../src/rehearsal/createPlayback';
import { FLITE_PATH, FLITE_VOICES } from '../../fliteEndpoint';
import { browserClipPlayer } from './browserClipPlayer';

const MAX_CACHED_CLIP_COUNT = 8;

async function fetchClip(requestBody: string): Promise<Clip> {
  const response = await fetch(FLITE_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: requestBody,
  });
  if (!response.ok) {
    throw new Error(`${FLITE_PATH} responded with status ${response.status}`);
  }
  const uri = URL.createObjectURL(await response.blob());
  const clip = await browserClipPlayer.load({ uri });
  return {
    ...clip,
    release() {
      clip.release();
      URL.revokeObjectURL(uri);
    },
  };
}

/** Speaks through the preview server, for a browser that has no voices of its own. */
export function createFliteSpeaker(): Speaker {
  /** By request body, the least recently used first. */
  const clips = new Map<string, Promise<Clip>>();

  const loadClip = ({ text, voiceIndex }: Utterance): Promise<Clip> => {
    const requestBody = JSON.stringify({
      text,
      ...selectVoice(FLITE_VOICES, voiceIndex),
    });
    const clip = clips.get(requestBody) ?? fetchClip(requestBody);
    clip.catch(() => clips.delete(requestBody));
    clips.delete(requestBody);
    clips.set(requestBody, clip);
    for (const [key, staleClip] of [...clips].slice(
      0,
      -MAX_CACHED_CLIP_COUNT,
    )) {
      clips.delete(key);
      staleClip.then(({ release }) => release()).catch(() => undefined);
    }
    return clip;
  };

  return {
    prepare: utterance => void loadClip(utterance),
    speak: (utterance, options) =>
      deferPlayback(loadClip(utterance), clip => clip.play(options)),
  };
}
