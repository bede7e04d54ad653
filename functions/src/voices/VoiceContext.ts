import type { SyntheticCue } from '../../../src/types/voices';

type SynthesisResult =
  | { mp3: Buffer; durationMs: number }
  | { refusal: 'language-unsupported' | 'speech-too-long' };

export type Synthesizer = (cue: SyntheticCue) => Promise<SynthesisResult>;

export interface VoiceContext {
  synthesizeSpeech: Synthesizer;
}
