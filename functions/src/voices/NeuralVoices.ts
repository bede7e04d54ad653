import mapValues from 'lodash/mapValues';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import type { OfflineTts } from 'sherpa-onnx-node';
import { z } from 'zod';
import {
  syntheticVoiceIdSchema,
  type SyntheticCue,
} from '../../../src/types/voices';
import type { PcmAudio } from './pcmAudio';

const modelSchema = z.object({
  /** A Piper voice is a `vits` model. */
  type: z.enum(['kokoro', 'vits']),
  /** sherpa-onnx's path options for `type`, relative to the model directory. */
  files: z.strictObject({
    model: z.string(),
    tokens: z.string(),
    voices: z.string().optional(),
    dataDir: z.string().optional(),
    lexicon: z.string().optional(),
  }),
  speakerIds: z.record(syntheticVoiceIdSchema, z.int().min(0)),
});
type VoiceModel = z.infer<typeof modelSchema>;

/** The models that a directory's `voices.json` lists by language. Each loads on first use. */
export class NeuralVoices {
  private readonly modelsByLanguage: ReadonlyMap<string, VoiceModel>;
  private readonly engines = new Map<VoiceModel, Promise<OfflineTts>>();

  constructor(private readonly directory: string) {
    const manifest = z
      .record(z.string(), modelSchema)
      .parse(
        JSON.parse(readFileSync(resolve(directory, 'voices.json'), 'utf8')),
      );
    this.modelsByLanguage = new Map(Object.entries(manifest));
  }

  /** Resolves to null if there is no model for the cue's language. */
  async synthesizeCue({
    text,
    language,
    voiceId,
  }: SyntheticCue): Promise<PcmAudio | null> {
    const model = this.modelsByLanguage.get(language);
    if (!model) {
      return null;
    }
    const engine = this.engines.get(model) ?? this.loadEngine(model);
    this.engines.set(model, engine);
    const sid = model.speakerIds[voiceId];
    return (await engine).generateAsync({ text, sid, speed: 1 });
  }

  private async loadEngine({ type, files }: VoiceModel): Promise<OfflineTts> {
    const { default: sherpaOnnx } = await import('sherpa-onnx-node');
    return sherpaOnnx.OfflineTts.createAsync({
      model: {
        [type]: mapValues(files, path => path && resolve(this.directory, path)),
        numThreads: availableParallelism(),
      },
    });
  }
}
