import type { Clip } from '../../device/speechDevices';
import type { VoiceSource } from '../../rehearsal/voices/Casting';
import type { Unsubscribe } from '../../types/clock';

/** `signal` aborts once nothing needs the clip. */
type ClipLoader = (source: VoiceSource, signal: AbortSignal) => Promise<Clip>;

interface CacheEntry {
  clip: Promise<Clip | null>;
  controller: AbortController;
  referenceCount: number;
}

/** Keeps a clip loaded while it plays or is about to, because phones allow few players. */
export class ClipCache {
  private entries = new Map<string, CacheEntry>();
  private preloadReleases: Unsubscribe[] = [];

  constructor(private readonly loadClip: ClipLoader) {}

  /** `clip` resolves to null if it is unavailable. The caller must call `release` exactly once. */
  retain(source: VoiceSource): {
    clip: Promise<Clip | null>;
    release: Unsubscribe;
  } {
    const { entries } = this;
    const key = JSON.stringify(source);
    const entry = entries.get(key) ?? this.createEntry(source);
    entries.set(key, entry);
    entry.referenceCount++;
    return {
      clip: entry.clip,
      release() {
        if (--entry.referenceCount === 0) {
          entries.delete(key);
          entry.controller.abort();
          void entry.clip.then(clip => clip?.release());
        }
      },
    };
  }

  /** Replaces the set of preloaded clips. */
  preload(sources: readonly VoiceSource[]): void {
    const previousReleases = this.preloadReleases;
    this.preloadReleases = sources.map(source => this.retain(source).release);
    previousReleases.forEach(release => release());
  }

  /** Makes the next use of each clip load it again, so that unavailable clips are retried. */
  invalidate(): void {
    this.entries = new Map();
  }

  private createEntry(source: VoiceSource): CacheEntry {
    const controller = new AbortController();
    const clip = this.loadClip(source, controller.signal).catch(() => null);
    return { clip, controller, referenceCount: 0 };
  }
}
