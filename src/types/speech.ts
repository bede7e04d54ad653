/** `stopped` follows a call to `stop`; `interrupted` is a phone call or pulled headphones. */
export type PlaybackResult = 'finished' | 'stopped' | 'interrupted' | 'failed';

export interface Playback {
  /** Never rejects. */
  result: Promise<PlaybackResult>;
  stop(): void;
}

export interface PlaybackOptions {
  /** From 0.5 to 2; 1 is the natural pace. */
  rate: number;
  /** From 0 to 1. */
  volume: number;
}

export type MicrophoneError = 'interrupted' | 'unavailable';

export interface RecognitionListener {
  /** Everything heard since listening started. Earlier words may be revised. */
  onTranscript(transcript: string): void;
  /** The input level in dBFS, 10 to 20 times a second. */
  onLevel(levelDb: number): void;
  /** Word recognition failed, and only levels follow. */
  onLevelsOnly(): void;
  /** Listening has ended. */
  onError(error: MicrophoneError): void;
}
