import type { FacingMode } from '../../device/callDevices';
import { setCallCameraCallable } from '../../types/call';
import type { Unsubscribe } from '../../types/clock';
import { AppError } from '../../types/errors';
import { storeCall, type CallScope, type CallState } from './callState';

/** Enough for a tile, and cheap to encode once for each participant. */
const VIDEO_FORMAT = { width: 480, height: 360, frameRate: 20 };
const RELEASE_RETRY_DELAY_MS = 3000;

function getRequestedFacingMode({
  isCameraRequested,
  isInForeground,
  facingMode,
}: CallState): FacingMode | null {
  return isCameraRequested && isInForeground ? facingMode : null;
}

/** Opens the camera while it is requested and the server grants this peer a camera slot. */
export function controlCamera(
  { session, media, troupeId, state }: CallScope,
  peerId: string,
): Unsubscribe {
  let isStopped = false;
  let lastUpdate = Promise.resolve();

  function closeCamera(): void {
    const { cameraTrack } = state.getState();
    if (cameraTrack) {
      state.setState({ cameraTrack: null });
      media.closeTrack(cameraTrack);
    }
  }

  function hasSlot(): boolean {
    return (
      state.getState().call?.participants[session.userId]?.hasCamera ?? false
    );
  }

  async function syncSlot(): Promise<void> {
    const hasCamera = state.getState().isCameraRequested;
    if (!isStopped && hasCamera !== hasSlot()) {
      const { call } = await session.backend.call(setCallCameraCallable, {
        troupeId,
        peerId,
        hasCamera,
      });
      storeCall(state, call);
    }
  }

  async function openCamera(): Promise<void> {
    const facingMode = getRequestedFacingMode(state.getState());
    if (
      isStopped ||
      !facingMode ||
      !hasSlot() ||
      state.getState().cameraTrack
    ) {
      return;
    }
    const cameraTrack = await media.openTrack({
      video: { ...VIDEO_FORMAT, facingMode },
    });
    if (isStopped || facingMode !== getRequestedFacingMode(state.getState())) {
      media.closeTrack(cameraTrack);
    } else {
      state.setState({ cameraTrack });
    }
  }

  function handleFailure(error: unknown): void {
    if (!isStopped && state.getState().isCameraRequested) {
      state.setState({
        isCameraRequested: false,
        cameraMessage:
          error instanceof AppError
            ? error.userMessage
            : "The camera wouldn't start, so you're on sound only. Close other apps that use it, then turn it on.",
      });
    }
    session.devices.clock.schedule(enqueueUpdate, RELEASE_RETRY_DELAY_MS);
  }

  function enqueueUpdate(): void {
    lastUpdate = lastUpdate
      .then(syncSlot)
      .then(openCamera)
      .catch(handleFailure);
  }

  enqueueUpdate();
  const unsubscribe = state.subscribe((current, previous) => {
    if (getRequestedFacingMode(current) !== getRequestedFacingMode(previous)) {
      // Capture stops without waiting for the server, and a phone opens one camera at a time.
      closeCamera();
      enqueueUpdate();
    }
  });
  return () => {
    isStopped = true;
    unsubscribe();
    closeCamera();
  };
}
