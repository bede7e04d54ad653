import type { VoiceContext } from './VoiceContext';

export function createVoiceContext(): VoiceContext {
  return {};
}
