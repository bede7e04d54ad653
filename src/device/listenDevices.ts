/** `pause` also reports a phone call or pulled headphones. */
export type MediaCommand = 'play' | 'pause' | 'back' | 'skip';

export interface NowPlaying {
  title: string;
  subtitle: string;
  isPlaying: boolean;
}

/** Shows the lock-screen controls and, while `isPlaying`, keeps a locked phone running the app. */
export interface MediaSession {
  update(nowPlaying: NowPlaying): void;
  close(): void;
}

export interface ListenDevices {
  /** The URI of a silent file of SILENCE_DURATION_MS. */
  getSilenceUri(): string;
  /** One session is open at a time. The caller holds the `background` audio usage. */
  openMediaSession(onCommand: (command: MediaCommand) => void): MediaSession;
}
