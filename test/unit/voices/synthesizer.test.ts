import { ALL_FORMATS, BufferSource, Input } from 'mediabunny';
import { rmSync } from 'node:fs';
import { createSynthesizer } from '../../../functions/src/voices/createSynthesizer';
import { NeuralVoices } from '../../../functions/src/voices/NeuralVoices';
import { trimSilence } from '../../../functions/src/voices/pcmAudio';
import { syntheticVoiceIdSchema } from '../../../src/types/voices';
import { writeModelDirectory } from './tinyModel';

const CUE = { text: 'It is November.', language: 'en', voiceId: 'lowMale' };

describe('without a model', () => {
  const synthesizeCue = fields => createSynthesizer()({ ...CUE, ...fields });

  test('English becomes an MP3 of the reported length', async () => {
    const { mp3, durationMs } = await synthesizeCue({});
    const input = new Input({
      formats: ALL_FORMATS,
      source: new BufferSource(mp3),
    });

    expect(await input.getMimeType()).toContain('audio/mpeg');
    expect(durationMs).toBeGreaterThan(600);
    expect(await input.computeDuration()).toBeCloseTo(durationMs / 1000, 0.5);
  });

  test('each voice sounds different', async () => {
    const speeches = await Promise.all(
      syntheticVoiceIdSchema.options.map(voiceId => synthesizeCue({ voiceId })),
    );

    expect(new Set(speeches.map(({ mp3 }) => mp3.toString('hex'))).size).toBe(
      4,
    );
  });

  test('typeset punctuation and accents are read like plain ones', async () => {
    expect(await synthesizeCue({ text: 'Zoë wasn’t cold—yet…' })).toEqual(
      await synthesizeCue({ text: "Zoe wasn't cold, yet..." }),
    );
  });

  test('a speech of several chunks is spoken whole', async () => {
    const sentence = await synthesizeCue({});

    const speech = await synthesizeCue({ text: `${CUE.text} `.repeat(25) });

    expect(speech.durationMs).toBeGreaterThan(25 * sentence.durationMs);
  });

  test.each([
    ['another language', { language: 'fr' }],
    ['another alphabet', { text: 'Уже ноябрь, Robin.' }],
    ['text that makes no sound', { text: 'ʔ' }],
  ])('%s is refused', async (_, fields) => {
    expect(await synthesizeCue(fields)).toEqual({
      refusal: 'language-unsupported',
    });
  });
});

describe('with a model directory', () => {
  const directory = writeModelDirectory();
  const brokenDirectory = writeModelDirectory('missing.onnx');
  const synthesizeCue = createSynthesizer(directory);
  const FRENCH_CUE = { ...CUE, text: 'novembre', language: 'fr' };
  afterAll(() =>
    [directory, brokenDirectory].forEach(path =>
      rmSync(path, { recursive: true }),
    ),
  );

  test('the model speaks its language', async () => {
    const { durationMs } = await synthesizeCue(FRENCH_CUE);

    expect(durationMs).toBe(100 * FRENCH_CUE.text.length);
  });

  test('the voice selects its configured speaker', async () => {
    const { samples } = await new NeuralVoices(directory).synthesizeCue({
      ...FRENCH_CUE,
      voiceId: 'lowFemale',
    });

    expect(Math.max(...samples)).toBeCloseTo(0.3);
  });

  test('Flite speaks English when no model does', async () => {
    expect(await synthesizeCue(CUE)).toEqual(await createSynthesizer()(CUE));
  });

  test('more than 200 s of speech is refused', async () => {
    expect(
      await synthesizeCue({ ...FRENCH_CUE, text: 'a'.repeat(2001) }),
    ).toEqual({ refusal: 'speech-too-long' });
  });

  test('a missing model file is an error, not a change of voice', async () => {
    await expect(
      createSynthesizer(brokenDirectory)(FRENCH_CUE),
    ).rejects.toBeDefined();
  });
});

test('trimming keeps 40 ms on each side of the speech', () => {
  const samples = new Float32Array(1000).fill(0.5, 400, 500);

  expect(trimSilence({ samples, sampleRate: 1000 }).samples).toHaveLength(180);
});
