import type {
  MediaTrack,
  PeerConnection,
  PeerConnectionListeners,
} from '../../device/callDevices';
import {
  CALL_LIMITS,
  type IceCandidate,
  type Negotiation,
} from '../../types/call';
import type { Clock, Unsubscribe } from '../../types/clock';
import { getCallRetryDelayMs } from './callRetryDelay';
import type { LinkState } from './callState';

const CONNECT_TIMEOUT_MS = 20000;
/** ICE often recovers from `disconnected` by itself. */
const DISCONNECT_TIMEOUT_MS = 4000;

interface PeerLinkOptions {
  /** Exactly one side offers, so offers never collide. */
  isOfferer: boolean;
  clock: Clock;
  createConnection(listeners: PeerConnectionListeners): PeerConnection;
  getLocalTrack(kind: string | undefined): MediaTrack | null;
  sendNegotiation(negotiation: Negotiation): void;
  onChange(change: Partial<LinkState>): void;
}

interface Attempt {
  connection: PeerConnection;
  local: Negotiation;
  hasRemoteDescription: boolean;
  remoteCandidateCount: number;
}

/**
 * The connection to one participant. Audio and video are negotiated once, so a camera
 * change only replaces a track. After a failure the offerer starts a new attempt.
 */
export class PeerLink {
  private attempt: Attempt | null = null;
  private failureCount = 0;
  private lastTask = Promise.resolve();
  private cancelTimer: Unsubscribe | null = null;

  constructor(private readonly options: PeerLinkOptions) {
    if (options.isOfferer) {
      this.sendOffer(1);
    } else {
      this.setTimer(() => this.handleFailure(), CONNECT_TIMEOUT_MS);
    }
  }

  receiveNegotiation(remote: Negotiation): void {
    if (!this.options.isOfferer && remote.attempt > this.getAttemptNumber()) {
      this.openAttempt(remote.attempt);
    }
    if (remote.attempt === this.getAttemptNumber()) {
      this.enqueueTask(attempt => this.applyNegotiation(attempt, remote));
    }
  }

  refreshTracks(): void {
    this.enqueueTask(({ connection }) => this.attachTracks(connection));
  }

  close(): void {
    const connection = this.attempt?.connection;
    this.attempt = null;
    this.cancelTimer?.();
    connection?.close();
  }

  private getAttemptNumber(): number {
    return this.attempt?.local.attempt ?? 0;
  }

  private openAttempt(attemptNumber: number): void {
    this.close();
    // Operations on a closed connection never settle.
    this.lastTask = Promise.resolve();
    const attempt: Attempt = {
      local: { attempt: attemptNumber, sdp: '', candidates: [] },
      hasRemoteDescription: false,
      remoteCandidateCount: 0,
      connection: this.options.createConnection({
        onCandidate: candidate =>
          this.addLocalCandidate(attempt, candidate ?? {}),
        onTrack: track => {
          if (attempt === this.attempt && track?.kind === 'video') {
            this.options.onChange({ videoTrack: track });
          }
        },
        onStateChange: state => {
          if (attempt === this.attempt) {
            this.handleConnectionState(state);
          }
        },
      }),
    };
    this.attempt = attempt;
    this.setTimer(() => this.handleFailure(), CONNECT_TIMEOUT_MS);
  }

  private sendOffer(attemptNumber: number): void {
    this.openAttempt(attemptNumber);
    this.enqueueTask(async attempt => {
      attempt.connection.addTransceiver('audio', { direction: 'sendrecv' });
      attempt.connection.addTransceiver('video', { direction: 'sendrecv' });
      await this.sendDescription(attempt);
    });
  }

  private async sendDescription(attempt: Attempt): Promise<void> {
    const { connection } = attempt;
    await this.attachTracks(connection);
    const { isOfferer } = this.options;
    const { sdp = '' } = await (isOfferer
      ? connection.createOffer()
      : connection.createAnswer());
    await connection.setLocalDescription({
      type: isOfferer ? 'offer' : 'answer',
      sdp,
    });
    this.updateNegotiation(attempt, { sdp });
  }

  private async applyNegotiation(
    attempt: Attempt,
    { sdp, candidates }: Negotiation,
  ): Promise<void> {
    const { isOfferer } = this.options;
    if (!attempt.hasRemoteDescription) {
      attempt.hasRemoteDescription = true;
      await attempt.connection.setRemoteDescription({
        type: isOfferer ? 'answer' : 'offer',
        sdp,
      });
      if (!isOfferer) {
        await this.sendDescription(attempt);
      }
    }
    for (const candidate of candidates.slice(attempt.remoteCandidateCount)) {
      attempt.remoteCandidateCount++;
      // Another candidate can still connect.
      await attempt.connection
        .addIceCandidate(candidate)
        .catch(() => undefined);
    }
  }

  private async attachTracks(connection: PeerConnection): Promise<void> {
    for (const transceiver of connection.getTransceivers()) {
      transceiver.direction = 'sendrecv';
      await transceiver.sender.replaceTrack(
        this.options.getLocalTrack(transceiver.receiver.track?.kind),
      );
    }
  }

  private addLocalCandidate(
    attempt: Attempt,
    { candidate, sdpMid = null, sdpMLineIndex = null }: Partial<IceCandidate>,
  ): void {
    const { candidates } = attempt.local;
    if (candidate && candidates.length < CALL_LIMITS.candidateCount) {
      this.updateNegotiation(attempt, {
        candidates: [...candidates, { candidate, sdpMid, sdpMLineIndex }],
      });
    }
  }

  private updateNegotiation(
    attempt: Attempt,
    change: Partial<Negotiation>,
  ): void {
    attempt.local = { ...attempt.local, ...change };
    if (attempt === this.attempt && attempt.local.sdp) {
      this.options.sendNegotiation(attempt.local);
    }
  }

  private handleConnectionState(state: string): void {
    if (state === 'connected') {
      this.cancelTimer?.();
      this.failureCount = 0;
      this.options.onChange({ status: 'connected' });
    } else if (state === 'disconnected') {
      this.setTimer(() => this.handleFailure(), DISCONNECT_TIMEOUT_MS);
      this.options.onChange({ status: 'retrying' });
    } else if (state === 'failed' || state === 'closed') {
      this.handleFailure();
    }
  }

  private handleFailure(): void {
    if (this.options.isOfferer) {
      this.setTimer(
        () => this.sendOffer(this.getAttemptNumber() + 1),
        getCallRetryDelayMs(this.failureCount++),
      );
    }
    this.options.onChange({ status: 'retrying' });
  }

  private setTimer(callback: () => void, delayMs: number): void {
    this.cancelTimer?.();
    this.cancelTimer = this.options.clock.schedule(callback, delayMs);
  }

  /** Runs `task` after the current attempt's earlier tasks, unless that attempt is replaced. */
  private enqueueTask(task: (attempt: Attempt) => Promise<void>): void {
    const { attempt } = this;
    if (!attempt) {
      return;
    }
    this.lastTask = this.lastTask
      .then(() => (attempt === this.attempt ? task(attempt) : undefined))
      .catch(() =>
        attempt === this.attempt ? this.handleFailure() : undefined,
      );
  }
}
