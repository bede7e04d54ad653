import type { Unsubscribe } from '../types/clock';
import type {
  Playback,
  PlaybackOptions,
  RecognitionListener,
} from '../types/speech';

export interface Utterance {
  text: string;
  /** BCP 47 language tag. */
  language: string;
  /** Each index has its own voice or pitch. */
  voiceIndex: number;
}

/** The phone's own text-to-speech. It speaks one utterance at a time. */
export interface Speaker {
  /** Loads what `speak` needs, so that it starts without delay. */
  prepare(utterance: Utterance): void;
  speak(utterance: Utterance, options: PlaybackOptions): Playback;
}

export interface ClipSource {
  uri: string;
  startMs?: number;
  endMs?: number;
}

export interface Clip {
  /** The length between the start and end offsets, at rate 1. */
  durationMs: number;
  /** Plays from the start offset, and stops an earlier playback of this clip. */
  play(options: PlaybackOptions): Playback;
  release(): void;
}

export interface ClipPlayer {
  /** Resolves when the clip can start without delay. The caller must release it. */
  load(source: ClipSource): Promise<Clip>;
}

/** Every usage allows playback; `background` keeps it going with the screen locked. */
export type AudioUsage = 'playback' | 'recording' | 'background';

/** The only writer of the system's audio mode, which is the union of the held usages. */
export interface AudioMode {
  acquire(usage: AudioUsage): Unsubscribe;
  /** Applies the mode again, after a library has changed the audio session. */
  restore(): void;
  waitUntilApplied(): Promise<void>;
}

/** `levels` reports the input level and no words. */
export type RecognitionEngine = 'onDevice' | 'online' | 'levels';

export interface RecognitionOptions {
  engine: RecognitionEngine;
  /** BCP 47 language tag. */
  language: string;
  /** Names and rare words to bias the recognizer towards. */
  hints: readonly string[];
}

export interface Recognizer {
  /** The most private engine that can recognize `language`. */
  findEngine(language: string): Promise<RecognitionEngine>;
  /** Prompts if necessary, and resolves to whether the microphone may be used. */
  requestPermission(engine: RecognitionEngine): Promise<boolean>;
  /** Listens until the returned function is called. One caller at a time. */
  listen(
    options: RecognitionOptions,
    listener: RecognitionListener,
  ): Unsubscribe;
}

export interface SpeechDevices {
  speaker: Speaker;
  clipPlayer: ClipPlayer;
  audioMode: AudioMode;
  recognizer: Recognizer;
}
