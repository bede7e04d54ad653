import { CLIP_TIMEOUT_MS } from '../../../src/services/voices/createCastVoice';
import { TransientError } from '../../../src/types/errors';
import { createSyntheticPartner, flushPromises } from './voiceHarness';

const OPTIONS = { rate: 1, volume: 1 };

test('a stored cue replays without a request', async () => {
  const { voice, cues, call, sounds } = await createSyntheticPartner();

  await voice.play(cues[0], OPTIONS).result;
  await voice.play(cues[0], OPTIONS).result;

  expect(sounds).toEqual(['clip', 'clip']);
  expect(call).toHaveBeenCalledTimes(1);
});

test('a failed request falls back to the neutral voice', async () => {
  const { voice, cues, call, sounds } = await createSyntheticPartner();
  call.mockRejectedValue(new TransientError('offline'));

  expect(await voice.play(cues[0], OPTIONS).result).toBe('finished');
  expect(sounds).toEqual(['neutral']);
});

test('a request that hangs falls back after the timeout', async () => {
  const { voice, cues, call, clock, sounds } = await createSyntheticPartner();
  call.mockReturnValue(new Promise(() => {}));
  const playback = voice.play(cues[0], OPTIONS);

  clock.advanceBy(CLIP_TIMEOUT_MS);

  expect(await playback.result).toBe('finished');
  expect(sounds).toEqual(['neutral']);
});

test('a clip that fails to play falls back to the neutral voice', async () => {
  const { voice, cues, sounds } = await createSyntheticPartner({
    clipResult: 'failed',
  });

  expect(await voice.play(cues[0], OPTIONS).result).toBe('finished');
  expect(sounds).toEqual(['clip', 'neutral']);
});

test('a cue that is stopped while it loads stays silent', async () => {
  const { voice, cues, sounds } = await createSyntheticPartner();

  voice.play(cues[0], OPTIONS).stop();
  await flushPromises();

  expect(sounds).toEqual([]);
});

test('a cue that is skipped before its request is sent costs nothing', async () => {
  const { voice, cues, call } = await createSyntheticPartner();

  voice.prepare([cues[0]]);
  voice.prepare([cues[1]]);
  await flushPromises();

  expect(call.mock.calls.map(([, cue]) => cue.text)).toEqual([
    cues[1].spokenText,
  ]);
});

test('a prepared cue that failed is requested again after invalidate', async () => {
  const { voice, cues, call, clipCache, sounds } =
    await createSyntheticPartner();
  call.mockRejectedValueOnce(new TransientError('offline'));
  voice.prepare([cues[0]]);
  await flushPromises();

  clipCache.invalidate();
  await voice.play(cues[0], OPTIONS).result;

  expect(sounds).toEqual(['clip']);
});

test('preparing nothing releases every clip but the one that is playing', async () => {
  const { voice, cues, loadedClips } = await createSyntheticPartner({
    clipResult: null,
  });
  voice.prepare(cues);
  voice.play(cues[0], OPTIONS);
  await flushPromises();

  voice.prepare([]);
  await flushPromises();

  expect(loadedClips.size).toBe(1);
});
