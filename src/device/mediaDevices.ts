import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MediaUrlRequest, SignedMediaUrl } from '../types/media';

export interface StoredFile {
  key: string;
  /** Valid until the app quits. Store the key, because iOS moves the app's container. */
  uri: string;
  sizeBytes: number;
}

/**
 * One account's private files, named by media key. A write replaces the key's
 * file, and a failed write leaves no partial file.
 */
export interface FileStore {
  /** Takes over a temporary file, such as the camera's output. */
  moveIn(key: string, sourceUri: string): Promise<void>;
  /** `sourceUri` may be the `uri` of another stored file. */
  copyIn(key: string, sourceUri: string): Promise<void>;
  writeBytes(key: string, bytes: Uint8Array): Promise<void>;
  writeText(key: string, text: string): Promise<void>;
  /** Rejects with `createHttpError` if the status is not 200. */
  download(key: string, url: string): Promise<void>;
  readBytes(key: string): Promise<Uint8Array>;
  readText(key: string): Promise<string>;
  findFile(key: string): Promise<StoredFile | null>;
  listFiles(keyPrefix: string): Promise<StoredFile[]>;
  /** Does nothing if the file is missing. */
  deleteFile(key: string): Promise<void>;
  /** Deletes all of the account's files, with those downloaded from other users. */
  clear(): Promise<void>;
  getFreeBytes(): Promise<number>;
}

export interface UploadOptions {
  /** `fraction` is from 0 to 1. */
  onProgress(fraction: number): void;
  signal: AbortSignal;
}

/**
 * Storage that other devices can reach. Every method is idempotent. An AppError
 * is a refusal; a TransientError or any other failure is retried.
 */
export interface MediaStore {
  put(key: string, file: StoredFile, options: UploadOptions): Promise<void>;
  getUrl(key: string, ttlSeconds: number): Promise<string>;
  delete(key: string): Promise<void>;
}

/** Asks the server, as the signed-in account, to authorize one request. */
export type SignMediaUrl = (
  request: MediaUrlRequest,
) => Promise<SignedMediaUrl>;

export interface SharedFile {
  uri: string;
  /** The name that the recipient sees: from `toSafeFileName`, and unique in one share. */
  name: string;
  mimeType: string;
}

/** Android also reports `cancelled` after a successful share, if the receiving app returns no result. */
export type ShareResult = 'shared' | 'cancelled';

export interface ShareSheet {
  /** Shares copies, so the caller may delete `files` when this settles. */
  shareFiles(files: readonly SharedFile[]): Promise<ShareResult>;
  /** `text` may contain a link. */
  shareText(text: string): Promise<ShareResult>;
}

export interface VideoPlayerHandle {
  seekTo(positionMs: number): void;
}

export interface VideoPlayerProps {
  ref?: Ref<VideoPlayerHandle>;
  uri: string;
  accessibilityLabel: string;
  isPaused: boolean;
  isLooping?: boolean;
  isMuted?: boolean;
  /** Shows the platform's own playback controls. */
  hasControls?: boolean;
  resizeMode?: 'contain' | 'cover';
  style?: StyleProp<ViewStyle>;
  onLoad?(video: { durationMs: number; width: number; height: number }): void;
  /** Called about 20 times a second during playback. */
  onProgress?(positionMs: number): void;
  onEnd?(): void;
  onError?(): void;
}

export interface MediaDevices {
  openFileStore(userId: string): FileStore;
  /** Null where the deployment has no MediaStore, and media stays on the phone. */
  openMediaStore: ((signUrl: SignMediaUrl) => MediaStore) | null;
  shareSheet: ShareSheet;
  /** A screen that plays its sound must hold the `playback` audio usage. */
  VideoPlayer: ComponentType<VideoPlayerProps>;
}
