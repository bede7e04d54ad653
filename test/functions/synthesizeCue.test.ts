import times from 'lodash/times';
import { createDeleteScript } from '../../functions/src/scripts/deleteScript';
import { createSynthesizeCue } from '../../functions/src/voices/synthesizeCue';
import {
  MAX_SYNTHETIC_TEXT_LENGTH,
  getSyntheticCueId,
  getSyntheticMediaKey,
  synthesizeCueCallable,
} from '../../src/types/voices';
import { grantPro, setQuota } from '../support/plans';
import {
  admin,
  expectRefusal,
  invokeCallable,
  readServerDocument,
} from '../support/server';
import { createTestUser } from '../support/sessions';
import {
  createAccountDocument,
  createScriptDocument,
} from '../support/troupeServer';

const CUE = {
  scriptId: 'script',
  text: 'It is November.',
  language: 'en',
  voiceId: 'lowMale',
};
const CUE_SECONDS = 7;

async function readUsedSeconds(userId: string) {
  const quota = await readServerDocument(`quotas/${userId}`);
  return quota.freeVoiceGrantUsedSeconds;
}

/** Runs the function in this process, on an engine whose every cue lasts CUE_SECONDS. */
async function createCaller(quota = {}) {
  const userId = await createAccountDocument();
  await setQuota(userId, quota);
  const synthesizeSpeech = jest.fn(async ({ text }) => ({
    mp3: Buffer.from(text),
    durationMs: 1000 * CUE_SECONDS,
  }));
  const callable = createSynthesizeCue({ ...admin, synthesizeSpeech });
  const requestCue = (fields = {}) =>
    invokeCallable(callable, userId, { ...CUE, ...fields });
  return { userId, synthesizeSpeech, requestCue };
}

describe('the deployed function', () => {
  test('replies with a media key and audio, and charges its length', async () => {
    const { userId, backend } = await createTestUser();
    const cue = {
      ...CUE,
      text: 'After ninety days, everything goes to auction.',
    };

    const reply = await backend.call(synthesizeCueCallable, cue);

    const audioSeconds = Buffer.byteLength(reply.audioBase64, 'base64') / 5000;
    expect(reply.mediaKey).toBe(getSyntheticMediaKey(userId, cue));
    expect(audioSeconds).toBeGreaterThan(2);
    expect(
      Math.abs((await readUsedSeconds(userId)) - audioSeconds),
    ).toBeLessThan(0.7);
  });

  test('does not charge for a language that it cannot speak', async () => {
    const { userId, backend } = await createTestUser();

    await expect(
      backend.call(synthesizeCueCallable, { ...CUE, language: 'fr' }),
    ).rejects.toMatchObject({ code: 'language-unsupported' });
    expect(await readUsedSeconds(userId)).toBe(0);
  });
});

test('a replay is neither charged nor generated', async () => {
  const { userId, synthesizeSpeech, requestCue } = await createCaller();
  const firstReply = await requestCue();

  expect(await requestCue()).toEqual(firstReply);
  expect(await readUsedSeconds(userId)).toBe(CUE_SECONDS);
  expect(synthesizeSpeech).toHaveBeenCalledTimes(1);
});

test.each([{ voiceId: 'highMale' }, { text: 'March.' }])(
  'a change of %j is charged again',
  async fields => {
    const { userId, requestCue } = await createCaller();
    await requestCue();

    await requestCue(fields);

    expect(await readUsedSeconds(userId)).toBe(2 * CUE_SECONDS);
  },
);

test('the cue that crosses the limit is charged only what is left', async () => {
  const { userId, requestCue } = await createCaller({
    freeVoiceGrantUsedSeconds: 178,
  });

  await requestCue();

  expect(await readUsedSeconds(userId)).toBe(180);
});

test('the cue that crossed the limit can be retried', async () => {
  const { requestCue } = await createCaller({ freeVoiceGrantUsedSeconds: 178 });
  const firstReply = await requestCue();

  expect(await requestCue()).toEqual(firstReply);
});

test('nothing is generated without seconds left', async () => {
  const { synthesizeSpeech, requestCue } = await createCaller({
    freeVoiceGrantUsedSeconds: 180,
  });

  await expectRefusal(requestCue(), 'voice-time-used');
  expect(synthesizeSpeech).not.toHaveBeenCalled();
});

test("purchased seconds are spent after Pro's allowance", async () => {
  const { userId, requestCue } = await createCaller({
    voiceSecondsUsed: 898,
    purchasedVoiceSeconds: 60,
  });
  await grantPro(userId);

  await requestCue();

  expect(await readServerDocument(`quotas/${userId}`)).toMatchObject({
    voiceSecondsUsed: 900,
    purchasedVoiceSeconds: 55,
    freeVoiceGrantUsedSeconds: 0,
  });
});

test('an engine failure is not charged', async () => {
  const { userId, synthesizeSpeech, requestCue } = await createCaller();
  synthesizeSpeech.mockRejectedValue(new Error('out of memory'));

  await expect(requestCue()).rejects.toThrow('out of memory');
  expect(await readUsedSeconds(userId)).toBe(0);
});

/** Holds the engine until two requests have passed their first quota check. */
function holdUntilSecondCall(synthesizeSpeech) {
  const synthesize = synthesizeSpeech.getMockImplementation();
  let releaseCalls;
  const barrier = new Promise(resolve => (releaseCalls = resolve));
  synthesizeSpeech.mockImplementation(async cue => {
    if (synthesizeSpeech.mock.calls.length === 2) {
      releaseCalls();
    }
    await barrier;
    return synthesize(cue);
  });
}

test('parallel requests never take the meter past 180 s', async () => {
  const { userId, synthesizeSpeech, requestCue } = await createCaller({
    freeVoiceGrantUsedSeconds: 175,
  });
  holdUntilSecondCall(synthesizeSpeech);

  const results = await Promise.allSettled(
    times(2, index => requestCue({ text: `Cue ${index}.` })),
  );

  expect(
    results
      .map(({ reason }) => reason?.details?.refusal ?? reason ?? 'generated')
      .sort(),
  ).toEqual(['generated', 'voice-time-used']);
  expect(await readUsedSeconds(userId)).toBe(180);
});

test('parallel requests for one cue are charged once', async () => {
  const { userId, synthesizeSpeech, requestCue } = await createCaller();
  holdUntilSecondCall(synthesizeSpeech);

  await Promise.all(times(2, () => requestCue()));

  expect(await readUsedSeconds(userId)).toBe(CUE_SECONDS);
});

test.each([
  ['over the length limit', 'a'.repeat(MAX_SYNTHETIC_TEXT_LENGTH + 1)],
  ['without a word', '…'],
])('text %s is refused', async (_, text) => {
  const { requestCue } = await createCaller();

  await expectRefusal(requestCue({ text }), 'invalid-request');
});

test('a caller past the rate limit is refused', async () => {
  const { userId, requestCue } = await createCaller();
  await admin.firestore
    .doc(`users/${userId}/rateLimits/synthesizeCue`)
    .set({ count: 1000, windowEndsAt: Date.now() + 600000 });

  await expectRefusal(requestCue(), 'rate-limited');
});

describe('after its script is deleted', () => {
  async function createDeletedCue() {
    const caller = await createCaller();
    const scriptId = await createScriptDocument(caller.userId);
    await caller.requestCue({ scriptId });
    await invokeCallable(
      createDeleteScript({ ...admin, mediaHost: null }),
      caller.userId,
      { scriptId },
    );
    return caller;
  }

  test("a cue's audio is gone from the server", async () => {
    const { userId } = await createDeletedCue();

    expect(
      await readServerDocument(
        `users/${userId}/syntheticCues/${getSyntheticCueId(CUE)}`,
      ),
    ).toEqual({ chargedSeconds: CUE_SECONDS, createdAt: expect.any(Number) });
  });

  test('the same cue in another script is not charged again', async () => {
    const { userId, requestCue } = await createDeletedCue();

    await requestCue();

    expect(await readUsedSeconds(userId)).toBe(CUE_SECONDS);
  });
});
