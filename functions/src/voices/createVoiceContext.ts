import once from 'lodash/once';
import type { VoiceContext } from './VoiceContext';

export function createVoiceContext(): VoiceContext {
  // Imported on first use, so that no other function loads the speech engines.
  const loadSynthesizer = once(async () => {
    const { createSynthesizer } = await import('./createSynthesizer');
    return createSynthesizer(process.env.VOICE_MODEL_DIRECTORY);
  });
  return { synthesizeSpeech: async cue => (await loadSynthesizer())(cue) };
}
