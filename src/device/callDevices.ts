import type { ComponentType } from 'react';
import type { IceCandidate, IceServers } from '../types/call';
import type { Unsubscribe } from '../types/clock';

export interface MediaTrack {
  readonly kind: string;
  enabled: boolean;
}

interface SessionDescription {
  type: 'offer' | 'answer';
  sdp: string;
}

interface Transceiver {
  direction: string | null;
  readonly sender: { replaceTrack(track: MediaTrack | null): Promise<void> };
  readonly receiver: { readonly track: MediaTrack | null };
}

/** The subset of the W3C RTCPeerConnection that calls use. */
export interface PeerConnection {
  addTransceiver(
    kind: 'audio' | 'video',
    init: { direction: 'sendrecv' },
  ): unknown;
  getTransceivers(): Transceiver[];
  createOffer(): Promise<{ sdp?: string }>;
  createAnswer(): Promise<{ sdp?: string }>;
  setLocalDescription(description: SessionDescription): Promise<void>;
  setRemoteDescription(description: SessionDescription): Promise<void>;
  addIceCandidate(candidate: IceCandidate): Promise<void>;
  close(): void;
}

export interface PeerConnectionListeners {
  onCandidate(candidate: Partial<IceCandidate> | null): void;
  onTrack(track: MediaTrack | null): void;
  /** Reports the W3C `connectionState`. */
  onStateChange(state: string): void;
}

export type FacingMode = 'user' | 'environment';

export type TrackConstraints =
  | { audio: true }
  | {
      video: {
        facingMode: FacingMode;
        width: number;
        height: number;
        frameRate: number;
      };
    };

export interface TrackViewProps {
  track: MediaTrack;
  isMirrored: boolean;
}

export interface CallMedia {
  /** Remote audio plays without a view. */
  createPeerConnection(
    iceServers: IceServers,
    listeners: PeerConnectionListeners,
  ): PeerConnection;
  openTrack(constraints: TrackConstraints): Promise<MediaTrack>;
  closeTrack(track: MediaTrack): void;
  /** Holds the system's call audio mode until the result is called. */
  startAudioSession(): Promise<Unsubscribe>;
  setSpeakerOn(isOn: boolean): void;
  /** Fills its parent with a video track. */
  TrackView: ComponentType<TrackViewProps>;
}

export interface CallDevices {
  /** Evaluates the WebRTC library on first use. */
  loadCallMedia(): Promise<CallMedia>;
}
