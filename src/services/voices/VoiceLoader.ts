import { fromBase64 } from '@exodus/bytes/base64.js';
import { createStore } from 'zustand/vanilla';
import type { Clip } from '../../device/speechDevices';
import type {
  SyntheticSource,
  VoiceSource,
} from '../../rehearsal/voices/Casting';
import { synthesizeCueCallable } from '../../types/voices';
import { getFileStore, getStoredFile } from '../media/mediaStores';
import { resolveRecordingClip } from '../recording/recordings';
import type { Session } from '../session/Session';

/** Brings recorded and synthetic cues onto the phone, and loads them for playback. */
export class VoiceLoader {
  /** The failure of the latest request for a synthetic cue; null after a success. */
  readonly state = createStore<{ error: unknown }>(() => ({ error: null }));
  private lastRequest: Promise<void> = Promise.resolve();

  constructor(private readonly session: Session) {}

  /**
   * Spends voice time. Requests run one at a time, so the last seconds go to the
   * earliest cue. A request whose `signal` aborts before its turn is never sent.
   */
  generateCue(source: SyntheticSource, signal: AbortSignal): Promise<void> {
    const request = this.lastRequest.then(async () => {
      if (!signal.aborted) {
        await this.downloadCue(source);
        this.state.setState({ error: null });
      }
    });
    this.lastRequest = request.catch(error => this.state.setState({ error }));
    return request;
  }

  /** Never spends voice time. Rejects if the clip is unavailable. */
  async loadClip(source: VoiceSource): Promise<Clip> {
    const { session } = this;
    return session.devices.clipPlayer.load(
      source.kind === 'recorded'
        ? await resolveRecordingClip(session, source.recording)
        : { uri: (await getStoredFile(session, source.mediaKey)).uri },
    );
  }

  /** Like `loadClip`, but first generates a synthetic cue that is not on the phone. */
  async generateAndLoadClip(
    source: VoiceSource,
    signal: AbortSignal,
  ): Promise<Clip> {
    if (
      source.kind === 'synthetic' &&
      !(await getFileStore(this.session).findFile(source.mediaKey))
    ) {
      await this.generateCue(source, signal);
    }
    return this.loadClip(source);
  }

  private async downloadCue({ cue }: SyntheticSource): Promise<void> {
    const { mediaKey, audioBase64 } = await this.session.backend.call(
      synthesizeCueCallable,
      cue,
    );
    await getFileStore(this.session).writeBytes(
      mediaKey,
      fromBase64(audioBase64),
    );
  }
}
