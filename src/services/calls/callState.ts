import { createStore, type StoreApi } from 'zustand/vanilla';
import type {
  CallMedia,
  FacingMode,
  MediaTrack,
} from '../../device/callDevices';
import type { Call, CallPosition, Presence } from '../../types/call';
import type { Session } from '../session/Session';

export interface LinkState {
  status: 'connecting' | 'connected' | 'retrying';
  videoTrack: MediaTrack | null;
}

export interface CallState {
  status: 'joining' | 'retrying' | 'joined' | 'closed';
  /** The user message for a call that closed without the user leaving. */
  closeMessage: string | null;
  call: Call | null;
  /** Keyed by user id, as are `presences`. */
  links: Record<string, LinkState>;
  presences: Record<string, Presence>;
  position: CallPosition | null;
  microphoneTrack: MediaTrack | null;
  cameraTrack: MediaTrack | null;
  isMuted: boolean;
  isSpeakerOn: boolean;
  isCameraRequested: boolean;
  isInForeground: boolean;
  facingMode: FacingMode;
  /** The user message for a camera that was requested and could not start. */
  cameraMessage: string | null;
}

/** What the parts of one CallEngine share. */
export interface CallScope {
  session: Session;
  media: CallMedia;
  troupeId: string;
  state: StoreApi<CallState>;
}

export function createCallState(): StoreApi<CallState> {
  return createStore<CallState>(() => ({
    status: 'joining',
    closeMessage: null,
    call: null,
    links: {},
    presences: {},
    position: null,
    microphoneTrack: null,
    cameraTrack: null,
    isMuted: false,
    isSpeakerOn: true,
    isCameraRequested: false,
    isInForeground: true,
    facingMode: 'user',
    cameraMessage: null,
  }));
}

/** Ignores `call` if a later revision has already arrived. */
export function storeCall(state: StoreApi<CallState>, call: Call): void {
  if (call.revision > (state.getState().call?.revision ?? 0)) {
    state.setState({ call });
  }
}
