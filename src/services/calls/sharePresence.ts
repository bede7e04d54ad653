import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import {
  CALL_LIMITS,
  getCallPaths,
  presenceSchema,
  type CallPosition,
} from '../../types/call';
import type { Unsubscribe } from '../../types/clock';
import type { CallScope } from './callState';
import { DocumentPublisher, watchDocuments } from './liveDocuments';

/** Ids break a tie, so simultaneous moves resolve to the same line on every phone. */
function findLatestPosition(
  positions: readonly (CallPosition | null)[],
): CallPosition | null {
  return (
    orderBy(
      compact(positions),
      ['sequence', 'scriptId', 'lineId'],
      ['desc'],
    )[0] ?? null
  );
}

/** Sends heartbeats, and exchanges the mute state, camera state and current line. */
export function sharePresence({
  session,
  troupeId,
  state,
}: CallScope): Unsubscribe {
  const path = getCallPaths(troupeId).presences;
  const publisher = new DocumentPublisher(session, path, session.userId);
  let cancelHeartbeat: Unsubscribe | undefined;

  function publishPresence(): void {
    const { isMuted, cameraTrack, position } = state.getState();
    publisher.publishFields({
      isMuted,
      isSendingVideo: cameraTrack !== null,
      position,
    });
    cancelHeartbeat?.();
    cancelHeartbeat = session.devices.clock.schedule(
      publishPresence,
      CALL_LIMITS.heartbeatIntervalMs,
    );
  }

  publishPresence();
  const stopPresences = watchDocuments(
    session,
    { path },
    presenceSchema,
    presences =>
      state.setState(current => ({
        presences: keyBy(presences, 'id'),
        position: findLatestPosition(
          [current, ...presences].map(({ position }) => position),
        ),
      })),
  );
  const unsubscribe = state.subscribe((current, previous) => {
    const isLocalMove =
      current.position !== previous.position &&
      current.presences === previous.presences;
    if (
      isLocalMove ||
      current.isMuted !== previous.isMuted ||
      current.cameraTrack !== previous.cameraTrack ||
      // A participant who leaves may have held the only stored copy of the position.
      current.call !== previous.call
    ) {
      publishPresence();
    }
  });
  return () => {
    unsubscribe();
    stopPresences();
    cancelHeartbeat?.();
    publisher.close();
  };
}
