import { createStore } from 'zustand/vanilla';
import { MEGABYTE } from '../../constants/format';
import type { ViewfinderHandle } from '../../device/tapeDevices';
import { AppError } from '../../types/errors';
import {
  AUDIO_BITRATE,
  VIDEO_BITRATES,
  type Take,
  type TakeDetails,
  type VideoQuality,
} from '../../types/take';
import type { Session } from '../session/Session';
import { requireFreeSpace } from './freeSpace';
import { beginTake, savePendingTake } from './pendingTake';

/** A camera takes a moment to start, which would cut off the first word. */
const LEAD_IN_MS = 1000;
const STOP_RETRY_INTERVAL_MS = 500;
const STOP_TIMEOUT_MS = 15000;
const OVERRUN_MS = 60000;
/** Under the upload limit, and under Android's 32-bit size option. */
const MAX_TAKE_BYTES = 2000 * MEGABYTE;

interface TakeRequest {
  viewfinder: ViewfinderHandle;
  details: TakeDetails;
  quality: VideoQuality;
  expectedDurationMs: number;
  countdownSeconds: number;
  /** The countdown waits for this. */
  prepareCues(): Promise<unknown>;
  /** `isInterrupted` is true unless the user stopped the take. */
  onSaved(take: Take, isInterrupted: boolean): void;
}

export type RecorderState =
  | { phase: 'idle'; error?: unknown }
  | { phase: 'preparing' | 'saving' }
  | { phase: 'countdown'; remainingSeconds: number }
  | { phase: 'recording'; startTime: number; hasSceneStarted: boolean };

/** Films one take at a time: checks, counts down, records and saves. */
export class TakeRecorder {
  readonly state = createStore<RecorderState>(() => ({ phase: 'idle' }));
  private request: TakeRequest | undefined;
  private cancelTimer: (() => void) | undefined;
  private onStopTimeout: ((error: Error) => void) | undefined;
  private isStoppedByUser = false;

  constructor(private readonly session: Session) {}

  start(request: TakeRequest): void {
    if (this.request) {
      return;
    }
    this.request = request;
    this.isStoppedByUser = false;
    this.setState({ phase: 'preparing' });
    this.prepareTake(request).then(
      maxSizeBytes =>
        this.request === request &&
        this.countDown(request.countdownSeconds, () =>
          this.recordTake(request, maxSizeBytes),
        ),
      (error: unknown) => this.request === request && this.finish(error),
    );
  }

  /** Cancels a countdown, or ends and saves a recording. */
  stop(cause: 'user' | 'interruption'): void {
    const { phase } = this.state.getState();
    if (phase === 'recording') {
      this.isStoppedByUser = cause === 'user';
      this.setState({ phase: 'saving' });
      this.stopCamera(STOP_TIMEOUT_MS);
    } else if (phase === 'preparing' || phase === 'countdown') {
      this.finish();
    }
  }

  /** Resolves to the size at which the camera must stop. */
  private async prepareTake(request: TakeRequest): Promise<number> {
    const bytesPerMs = (VIDEO_BITRATES[request.quality] + AUDIO_BITRATE) / 8000;
    const usableBytes = await requireFreeSpace(
      this.session,
      Math.min(
        MAX_TAKE_BYTES,
        bytesPerMs * (request.expectedDurationMs + OVERRUN_MS),
      ),
    );
    await beginTake(this.session, request.details);
    await request.prepareCues();
    return Math.min(MAX_TAKE_BYTES, usableBytes);
  }

  private countDown(remainingSeconds: number, onZero: () => void): void {
    if (remainingSeconds <= 0) {
      onZero();
      return;
    }
    this.setState({ phase: 'countdown', remainingSeconds });
    this.cancelTimer = this.session.devices.clock.schedule(
      () => this.countDown(remainingSeconds - 1, onZero),
      1000,
    );
  }

  private recordTake(request: TakeRequest, maxSizeBytes: number): void {
    const { clock } = this.session.devices;
    const recording = { phase: 'recording', startTime: clock.now() } as const;
    this.setState({ ...recording, hasSceneStarted: false });
    this.cancelTimer = clock.schedule(
      () => this.setState({ ...recording, hasSceneStarted: true }),
      LEAD_IN_MS,
    );
    new Promise((resolve, reject) => {
      this.onStopTimeout = reject;
      request.viewfinder.record(maxSizeBytes).then(resolve, reject);
    })
      // A camera that fails can still have written a playable file.
      .catch((cameraError: unknown) => cameraError)
      .then(cameraError => this.saveTake(request, cameraError))
      .then(
        () => this.finish(),
        (error: unknown) => this.finish(error),
      );
  }

  /** Repeats until the camera reports back, because it ignores a stop while it is starting. */
  private stopCamera(timeoutMs: number): void {
    if (timeoutMs <= 0) {
      this.onStopTimeout?.(new Error('record did not settle after stop'));
      return;
    }
    this.cancelTimer = this.session.devices.clock.schedule(
      () => this.stopCamera(timeoutMs - STOP_RETRY_INTERVAL_MS),
      STOP_RETRY_INTERVAL_MS,
    );
    this.request?.viewfinder.stop();
  }

  private async saveTake(
    { onSaved }: TakeRequest,
    cameraError: unknown,
  ): Promise<void> {
    this.setState({ phase: 'saving' });
    const take = await savePendingTake(this.session);
    if (!take) {
      throw new AppError(
        'recording-failed',
        `No playable recording; cameraError is ${String(cameraError)}`,
        "The camera didn't record that take. Try again.",
      );
    }
    onSaved(take, !this.isStoppedByUser);
  }

  private finish(error?: unknown): void {
    this.request = undefined;
    this.setState({ phase: 'idle', error });
  }

  private setState(state: RecorderState): void {
    this.cancelTimer?.();
    this.state.setState(state, true);
  }
}
