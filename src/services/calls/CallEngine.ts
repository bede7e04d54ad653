import type { CallMedia } from '../../device/callDevices';
import {
  callSchema,
  joinCallCallable,
  leaveCallCallable,
  startCallCallable,
  type Call,
  type CallIntent,
  type IceServers,
} from '../../types/call';
import type { Unsubscribe } from '../../types/clock';
import { getUserMessage, TransientError } from '../../types/errors';
import type { Session } from '../session/Session';
import { defineCall } from './callCollections';
import { getCallRetryDelayMs } from './callRetryDelay';
import { createCallState, storeCall, type CallScope } from './callState';
import { connectPeers } from './connectPeers';
import { controlCamera } from './controlCamera';
import { watchDocuments } from './liveDocuments';
import { sharePresence } from './sharePresence';

/** One user's part in a troupe's call, from `open` to `close`. */
export class CallEngine {
  readonly state = createCallState();
  private readonly scope: CallScope;
  private peerId: string;
  private releaseCallbacks: Unsubscribe[] = [];
  private disconnectCallbacks: Unsubscribe[] = [];

  constructor(
    private readonly session: Session,
    readonly media: CallMedia,
    private readonly troupeId: string,
  ) {
    this.scope = { session, media, troupeId, state: this.state };
    this.peerId = session.devices.createId();
  }

  async open(intent: CallIntent): Promise<void> {
    try {
      await this.acquireAudio();
    } catch {
      this.close(
        "The microphone wouldn't start. End any other call, then try again.",
      );
    }
    if (this.isClosed()) {
      this.releaseAudio();
    } else {
      await this.joinCall(intent, 0);
    }
  }

  close(closeMessage: string | null = null): void {
    if (!this.isClosed()) {
      this.disconnectPeers();
      this.releaseAudio();
      this.state.setState({ status: 'closed', closeMessage });
      this.sendLeave();
    }
  }

  setMuted(isMuted: boolean): void {
    const { microphoneTrack } = this.state.getState();
    if (microphoneTrack) {
      microphoneTrack.enabled = !isMuted;
    }
    this.state.setState({ isMuted });
  }

  setSpeakerOn(isSpeakerOn: boolean): void {
    this.media.setSpeakerOn(isSpeakerOn);
    this.state.setState({ isSpeakerOn });
  }

  setCameraOn(isCameraRequested: boolean): void {
    this.state.setState({ isCameraRequested, cameraMessage: null });
  }

  flipCamera(): void {
    this.state.setState(({ facingMode }) => ({
      facingMode: facingMode === 'user' ? 'environment' : 'user',
    }));
  }

  /** The camera stops in the background, and keeps its slot. */
  setInForeground(isInForeground: boolean): void {
    this.state.setState({ isInForeground });
  }

  moveToLine(scriptId: string, lineId: string | null): void {
    this.state.setState(({ position }) => ({
      position: { scriptId, lineId, sequence: (position?.sequence ?? 0) + 1 },
    }));
  }

  private isClosed(): boolean {
    return this.state.getState().status === 'closed';
  }

  private async acquireAudio(): Promise<void> {
    const { audioMode } = this.session.devices;
    // The covered screen releases its audio mode, which must not overwrite the call's.
    await audioMode.waitUntilApplied();
    this.releaseCallbacks.push(await this.media.startAudioSession(), () =>
      audioMode.restore(),
    );
    const microphoneTrack = await this.media.openTrack({ audio: true });
    this.releaseCallbacks.unshift(() => this.media.closeTrack(microphoneTrack));
    microphoneTrack.enabled = !this.state.getState().isMuted;
    this.state.setState({ microphoneTrack });
  }

  private releaseAudio(): void {
    this.releaseCallbacks.splice(0).forEach(release => release());
  }

  private disconnectPeers(): void {
    this.disconnectCallbacks.splice(0).forEach(disconnect => disconnect());
  }

  private async joinCall(
    intent: CallIntent,
    failureCount: number,
  ): Promise<void> {
    const { session, troupeId, peerId } = this;
    try {
      const request = { troupeId, peerId };
      const { call, iceServers } = await session.backend.call(
        intent === 'start' ? startCallCallable : joinCallCallable,
        request,
      );
      if (this.isClosed()) {
        // The leave that `close` sent may have reached the server before this join.
        this.sendLeave();
      } else {
        this.enterCall(call, iceServers);
      }
    } catch (error) {
      if (error instanceof TransientError && !this.isClosed()) {
        this.state.setState({ status: 'retrying' });
        this.disconnectCallbacks.push(
          session.devices.clock.schedule(
            () => void this.joinCall(intent, failureCount + 1),
            getCallRetryDelayMs(failureCount),
          ),
        );
      } else {
        this.close(getUserMessage(error));
      }
    }
  }

  private enterCall(call: Call, iceServers: IceServers): void {
    const { scope, peerId } = this;
    storeCall(this.state, call);
    this.state.setState({ status: 'joined' });
    this.disconnectCallbacks.push(
      connectPeers(scope, peerId, iceServers),
      sharePresence(scope),
      controlCamera(scope, peerId),
      watchDocuments(
        this.session,
        defineCall(this.troupeId).query,
        callSchema,
        ([latest]) => {
          // The first snapshot can predate the join.
          if (latest && latest.revision > call.revision) {
            this.handleCallChange(latest);
          }
        },
      ),
    );
  }

  private handleCallChange(call: Call): void {
    const participant = call.participants[this.session.userId];
    if (
      call.state === 'ended' ||
      call.callId !== this.state.getState().call?.callId
    ) {
      this.close(joinCallCallable.refusals['call-ended']);
    } else if (!participant) {
      // The heartbeat timed out. The server refuses this join if the user was removed instead.
      this.disconnectPeers();
      this.peerId = this.session.devices.createId();
      this.state.setState({ status: 'retrying' });
      void this.joinCall('join', 0);
    } else if (participant.peerId !== this.peerId) {
      this.close('You joined this call on another device.');
    } else {
      storeCall(this.state, call);
    }
  }

  /** If this fails, the heartbeat timeout removes the participant. */
  private sendLeave(): void {
    const { session, troupeId, peerId } = this;
    session.backend
      .call(leaveCallCallable, { troupeId, peerId })
      .catch(() => undefined);
  }
}
