export interface VoiceContext {}
