import { createStore } from 'zustand/vanilla';
import type { RecognitionEngine, Recognizer } from '../../device/speechDevices';
import type { SpeechInput } from '../../rehearsal/LineListener';
import type { StoredValue } from '../storage/StoredValue';

export interface SpeechAccessState {
  /** `needsConsent` and `denied` wait for the user's answer. */
  status: 'idle' | 'needsConsent' | 'denied';
  /** The engine in use; null until access is granted. */
  engine: RecognitionEngine | null;
  /** Word recognition failed, so `engine` fell back to levels until the next request. */
  hasRecognitionFailed: boolean;
}

/** Obtains the microphone, and consent before any audio goes to an online recognizer. */
export class SpeechAccess {
  readonly state = createStore<SpeechAccessState>(() => ({
    status: 'idle',
    engine: null,
    hasRecognitionFailed: false,
  }));
  private pendingRequest: { onGranted(): void } | undefined;

  constructor(
    private readonly recognizer: Recognizer,
    private readonly consent: StoredValue<{ isAllowed: boolean | null }>,
    private readonly language: string,
  ) {}

  /** Calls `onGranted` once the app may listen, unless the request is cancelled first. */
  request(onGranted: () => void): void {
    const request = { onGranted };
    this.pendingRequest = request;
    void this.checkAccess()
      .catch(() => ({ status: 'denied' }) as const)
      .then(result => {
        if (this.pendingRequest !== request) {
          return;
        }
        this.state.setState({ ...result, hasRecognitionFailed: false });
        if (result.status === 'idle') {
          onGranted();
        }
      });
  }

  cancelRequest(): void {
    this.pendingRequest = undefined;
    this.state.setState({ status: 'idle' });
  }

  /** Stores the answer, then continues the pending request. */
  async answerConsent(isAllowed: boolean): Promise<void> {
    this.state.setState({ status: 'idle' });
    await this.consent.update({ isAllowed });
    if (this.pendingRequest) {
      this.request(this.pendingRequest.onGranted);
    }
  }

  readonly openInput: SpeechInput = (hints, listener) => {
    const engine = this.state.getState().engine ?? 'levels';
    return this.recognizer.listen(
      { engine, language: this.language, hints },
      {
        ...listener,
        onLevelsOnly: () =>
          this.state.setState({ engine: 'levels', hasRecognitionFailed: true }),
      },
    );
  };

  private async checkAccess(): Promise<Partial<SpeechAccessState>> {
    const [bestEngine] = await Promise.all([
      this.recognizer.findEngine(this.language),
      this.consent.loaded,
    ]);
    const { isAllowed } = this.consent.state.getState().value;
    if (bestEngine === 'online' && isAllowed === null) {
      return { status: 'needsConsent' };
    }
    const engine =
      bestEngine === 'online' && !isAllowed ? 'levels' : bestEngine;
    return (await this.recognizer.requestPermission(engine))
      ? { status: 'idle', engine }
      : { status: 'denied' };
  }
}
