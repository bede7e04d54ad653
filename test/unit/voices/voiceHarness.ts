import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { createPlayback } from '../../../src/rehearsal/createPlayback';
import { buildRunningOrder } from '../../../src/rehearsal/runningOrder';
import { Casting } from '../../../src/rehearsal/voices/Casting';
import { createNeutralVoice } from '../../../src/services/rehearsal/createNeutralVoice';
import { ClipCache } from '../../../src/services/voices/ClipCache';
import { createCastVoice } from '../../../src/services/voices/createCastVoice';
import { VoiceLoader } from '../../../src/services/voices/VoiceLoader';
import {
  getSyntheticMediaKey,
  voiceChoiceSchema,
} from '../../../src/types/voices';
import { openOfflineScript } from '../../support/offlineScript';
import { SimulatedClock } from '../../support/SimulatedClock';

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

export function buildRecording(authorId: string, lineId: string) {
  const mediaKey = `${authorId}/recordings/${lineId}.wav`;
  return { authorId, lineId, mediaKey, startMs: 200, durationMs: 10000 };
}

/** The user plays Ana. `choices` is keyed by character id. */
export async function createCasting({
  script,
  choices = {},
  recordings = [],
  excludesMembers = false,
} = {}) {
  const { session, content, scriptId } = await openOfflineScript(script);
  const steps = buildRunningOrder(content, ['c1'], { sceneId: 's1' });
  const casting = new Casting({
    userId: session.userId,
    content,
    steps,
    recordings,
    excludesMembers,
    characterVoices: Object.entries(choices).map(([characterId, choice]) => ({
      ...voiceChoiceSchema.parse(choice),
      scriptId,
      characterId,
    })),
  });
  return { session, content, steps, casting };
}

/** Gives Ben the synthetic voice, on a recorded backend, speaker and clip player. */
export async function createSyntheticPartner({ clipResult = 'finished' } = {}) {
  const { session, content, steps, casting } = await createCasting({
    choices: { c2: { voiceType: 'synthetic' } },
  });
  const clock = new SimulatedClock();
  const sounds = [];
  const loadedClips = new Set();
  const playSound = (name: string, result) => {
    sounds.push(name);
    return createPlayback(Promise.resolve(), (_, settle) => {
      if (result) {
        settle(result);
      }
      return () => {};
    });
  };
  const loadClip = async () => {
    const clip = {
      play: () => playSound('clip', clipResult),
      release: () => loadedClips.delete(clip),
    };
    loadedClips.add(clip);
    return clip;
  };
  const call = jest.fn(async (_, cue) => ({
    mediaKey: getSyntheticMediaKey(session.userId, cue),
    audioBase64: 'AAAA',
  }));
  const loader = new VoiceLoader({
    ...session,
    backend: { call },
    devices: { ...createMemoryMediaDevices(), clipPlayer: { load: loadClip } },
  });
  const clipCache = new ClipCache((source, signal) =>
    loader.generateAndLoadClip(source, signal),
  );
  const neutralVoice = createNeutralVoice(
    { prepare() {}, speak: () => playSound('neutral', 'finished') },
    content,
  );
  return {
    voice: createCastVoice({ casting, clipCache, neutralVoice, clock }),
    cues: steps.filter(step => !step.isMine),
    call,
    clipCache,
    clock,
    loadedClips,
    sounds,
  };
}
