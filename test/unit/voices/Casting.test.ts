import { MAX_SYNTHETIC_TEXT_LENGTH } from '../../../src/types/voices';
import { buildScript } from '../../support/scripts';
import { buildRecording, createCasting } from './voiceHarness';

const MEMBER_CHOICE = { voiceType: 'member', voiceMemberId: 'member' };

async function listVoices(options) {
  const { casting, steps } = await createCasting(options);
  return steps.map(step => {
    const source = casting.selectSource(step);
    return source?.recording?.authorId ?? source?.kind ?? 'neutral';
  });
}

test('my recordings play without being chosen, and the neutral voice fills in', async () => {
  expect(
    await listVoices({ recordings: [buildRecording('owner', 'l3')] }),
  ).toEqual(['neutral', 'owner', 'neutral', 'neutral']);
});

test('without a choice, the member with the most recordings of a character plays', async () => {
  expect(
    await listVoices({
      recordings: [
        buildRecording('other', 'l3'),
        buildRecording('member', 'l3'),
        buildRecording('member', 'l5'),
      ],
    }),
  ).toEqual(['neutral', 'member', 'neutral', 'member']);
});

test("without a choice, my recordings win over a member's", async () => {
  expect(
    await listVoices({
      recordings: [
        buildRecording('member', 'l3'),
        buildRecording('owner', 'l3'),
      ],
    }),
  ).toEqual(['neutral', 'owner', 'neutral', 'neutral']);
});

test('a saved choice wins over my recordings', async () => {
  expect(
    await listVoices({
      choices: { c2: { voiceType: 'synthetic' } },
      recordings: [buildRecording('owner', 'l3')],
    }),
  ).toEqual(['neutral', 'synthetic', 'neutral', 'synthetic']);
});

test("a member's voice plays only that member's recordings", async () => {
  expect(
    await listVoices({
      choices: { c2: MEMBER_CHOICE },
      recordings: [
        buildRecording('member', 'l3'),
        buildRecording('other', 'l5'),
      ],
    }),
  ).toEqual(['neutral', 'member', 'neutral', 'neutral']);
});

test("excludesMembers replaces a member's voice with the neutral one", async () => {
  expect(
    await listVoices({
      choices: { c2: MEMBER_CHOICE },
      recordings: [buildRecording('member', 'l3')],
      excludesMembers: true,
    }),
  ).not.toContain('member');
});

test('a monologue plays my recordings, and the synthetic voice for the rest', async () => {
  const script = buildScript('Alone', {
    Night: ['Ana: First.', 'Ana: Second.', 'Ana: Third.'],
  });

  expect(
    await listVoices({ script, recordings: [buildRecording('owner', 'l2')] }),
  ).toEqual(['synthetic', 'owner', 'synthetic']);
});

test('a speech over the length limit stays neutral', async () => {
  const script = buildScript('Alone', {
    Night: [`Ana: ${'a'.repeat(MAX_SYNTHETIC_TEXT_LENGTH + 1)}`],
  });

  expect(await listVoices({ script })).toEqual(['neutral']);
});

test('directions are not sent to the synthetic voice', async () => {
  const { casting, steps } = await createCasting({
    choices: { c1: { voiceType: 'synthetic' } },
  });

  expect(casting.selectSource(steps[2]).cue.text).toBe(
    'Then we are swimming to the island.',
  );
});

test('an excerpt plays the end of its recording', async () => {
  const { casting, steps } = await createCasting({
    recordings: [buildRecording('owner', 'l3')],
  });
  const secondHalf = steps[1].spokenText.slice(18);

  const source = casting.selectSource({ ...steps[1], spokenText: secondHalf });

  expect(source.recording).toMatchObject({ startMs: 4700, durationMs: 5500 });
});
