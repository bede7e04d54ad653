import type { Unsubscribe } from '../types/clock';

/** In dBFS: 0 is full scale. */
export interface InputLevel {
  rmsDb: number;
  peakDb: number;
}

/** Measures the microphone's samples, and stores none. Screens use `useInputLevel`. */
export interface MicrophoneMeter {
  /** Calls `onLevel` 10 to 20 times a second, and rejects if the microphone is unavailable. */
  start(onLevel: (level: InputLevel) => void): Promise<Unsubscribe>;
}

export interface RecorderListener {
  /** The level in dBFS at `timeMs` in the file: average power on iOS, peak on Android. */
  onLevel(levelDb: number, timeMs: number): void;
  /** The system took the microphone. The caller must still stop or cancel. */
  onInterrupted(): void;
}

export interface RecordedAudio {
  /** A temporary file, to move into the FileStore at once. */
  uri: string;
  extension: string;
}

/** Call exactly one of the two methods. */
export interface ActiveRecording {
  stop(): Promise<RecordedAudio>;
  /** Stops, and deletes the file. */
  cancel(): Promise<void>;
}

export interface Recorder {
  /** Needs the microphone permission and the `recording` audio usage. */
  start(listener: RecorderListener): Promise<ActiveRecording>;
}

export interface RecordingDevices {
  microphoneMeter: MicrophoneMeter;
  recorder: Recorder;
}
