import type { ComponentType } from 'react';
import type { Clock, Unsubscribe } from '../types/clock';

export type KeyValuePair = readonly [key: string, value: string];

export interface KeyValueStorage {
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly KeyValuePair[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
}

export interface Connectivity {
  isOnline(): boolean;
  subscribe(listener: () => void): Unsubscribe;
}

export interface AppleCredential {
  identityToken: string;
  rawNonce: string;
  authorizationCode: string | null;
  /** Apple sends the name on the first authorization only. */
  displayName: string | null;
}

export interface AppleSignIn {
  isAvailable(): Promise<boolean>;
  /** Resolves to null when the user cancels. */
  requestCredential(): Promise<AppleCredential | null>;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

export interface CoreDevices {
  storage: KeyValueStorage;
  connectivity: Connectivity;
  clock: Clock;
  wakeLock: WakeLock;
  appleSignIn: AppleSignIn;
  AppleSignInButton: ComponentType<{ onPress(): void }>;
  createId(): string;
  /** Opens Cuelight's page in the system settings. */
  openSystemSettings(): Promise<void>;
}
