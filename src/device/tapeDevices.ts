import type { ComponentType, Ref } from 'react';
import type { TapePreferences } from '../types/take';

export interface CapturePermissions {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

export interface VideoCamera {
  /** Whether the recognizer can use the microphone during a recording. */
  canListenWhileFilming: boolean;
  fileExtension: string;
  /** Never prompts. */
  getPermissions(): Promise<CapturePermissions>;
  requestPermissions(): Promise<CapturePermissions>;
  /** The URIs of the recordings in the cache, which all accounts share. */
  listCachedRecordings(): Promise<string[]>;
  clearCachedRecordings(): Promise<void>;
}

export interface ViewfinderHandle {
  /**
   * Records into the cache, and resolves after `stop`, an interruption or
   * `maxSizeBytes`. After a rejection the cache may still hold a playable file.
   * Must not be called again before it settles.
   */
  record(maxSizeBytes: number): Promise<void>;
  stop(): void;
}

/** Remount the view to change `facing`, `quality` or `isPortrait`. It fills its parent. */
export interface ViewfinderProps extends Pick<
  TapePreferences,
  'facing' | 'quality'
> {
  ref: Ref<ViewfinderHandle>;
  isPortrait: boolean;
  onReady(): void;
  onError(): void;
}

export interface VideoClip {
  /** A local file. */
  uri: string;
  startMs: number;
  endMs: number;
}

export interface RenderOptions {
  /** In bits a second. A source under it keeps its own bitrate. */
  maxVideoBitrate: number;
  signal: AbortSignal;
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
}

export interface VideoEditor {
  /** Resolves to null if the file is not a playable video. */
  findDurationMs(uri: string): Promise<number | null>;
  /** Resolves to an image URI for each of `timesMs`. */
  createThumbnails(uri: string, timesMs: readonly number[]): Promise<string[]>;
  /**
   * Re-encodes `clips` as one temporary MP4 with the first clip's frame size and
   * no location metadata, and resolves to its URI. Rejects when `signal` aborts.
   */
  render(clips: readonly VideoClip[], options: RenderOptions): Promise<string>;
}

export interface TapeDevices {
  videoCamera: VideoCamera;
  Viewfinder: ComponentType<ViewfinderProps>;
  videoEditor: VideoEditor;
}
