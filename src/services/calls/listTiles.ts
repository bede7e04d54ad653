import type { MediaTrack } from '../../device/callDevices';
import type { CallState, LinkState } from './callState';

export interface Tile {
  userId: string;
  displayName: string;
  isSelf: boolean;
  status: LinkState['status'];
  isMuted: boolean;
  isMirrored: boolean;
  videoTrack: MediaTrack | null;
}

/** The other participants in the troupe's order, then the user. */
export function listTiles(
  state: CallState,
  selfId: string,
  members: readonly Pick<Tile, 'userId' | 'displayName'>[],
): Tile[] {
  const otherTiles = members.flatMap((member): Tile[] => {
    const participant = state.call?.participants[member.userId];
    if (!participant || member.userId === selfId) {
      return [];
    }
    const { status = 'connecting', videoTrack = null } =
      state.links[member.userId] ?? {};
    const { isMuted = false, isSendingVideo = false } =
      state.presences[member.userId] ?? {};
    // Video from a peer that the server gave no camera slot is never shown.
    const isVisible =
      participant.hasCamera && isSendingVideo && status === 'connected';
    return [
      {
        ...member,
        isSelf: false,
        status,
        isMuted,
        isMirrored: false,
        videoTrack: isVisible ? videoTrack : null,
      },
    ];
  });
  return [
    ...otherTiles,
    {
      userId: selfId,
      displayName:
        members.find(({ userId }) => userId === selfId)?.displayName ?? '',
      isSelf: true,
      status: 'connected',
      isMuted: state.isMuted,
      isMirrored: state.facingMode === 'user',
      videoTrack: state.cameraTrack,
    },
  ];
}
