import omit from 'lodash/omit';
import {
  getCallPaths,
  getSignalId,
  signalSchema,
  type IceServers,
  type Signal,
} from '../../types/call';
import type { Unsubscribe } from '../../types/clock';
import type { CallScope, LinkState } from './callState';
import { DocumentPublisher, watchDocuments } from './liveDocuments';
import { PeerLink } from './PeerLink';

const INITIAL_LINK_STATE: LinkState = {
  status: 'connecting',
  videoTrack: null,
};

interface Peer {
  peerId: string;
  link: PeerLink;
  publisher: DocumentPublisher;
}

/** Keeps one PeerLink to each participant that the server lists, and to nobody else. */
export function connectPeers(
  { session, media, troupeId, state }: CallScope,
  localPeerId: string,
  iceServers: IceServers,
): Unsubscribe {
  const path = getCallPaths(troupeId).signals;
  const peersByUserId = new Map<string, Peer>();
  let signals: Signal[] = [];

  function openPeer(userId: string, peerId: string): void {
    const publisher = new DocumentPublisher(
      session,
      path,
      getSignalId(session.userId, userId),
    );
    const link = new PeerLink({
      isOfferer: session.userId < userId,
      clock: session.devices.clock,
      createConnection: listeners =>
        media.createPeerConnection(iceServers, listeners),
      getLocalTrack: kind =>
        state.getState()[kind === 'audio' ? 'microphoneTrack' : 'cameraTrack'],
      sendNegotiation: negotiation =>
        publisher.publishFields({
          ...negotiation,
          senderId: session.userId,
          senderPeerId: localPeerId,
          recipientId: userId,
          recipientPeerId: peerId,
        } satisfies Signal),
      onChange: change =>
        state.setState(({ links }) => ({
          links: {
            ...links,
            [userId]: { ...INITIAL_LINK_STATE, ...links[userId], ...change },
          },
        })),
    });
    peersByUserId.set(userId, { peerId, link, publisher });
  }

  function closePeer({ link, publisher }: Peer, userId: string): void {
    peersByUserId.delete(userId);
    link.close();
    publisher.close();
    state.setState(({ links }) => ({ links: omit(links, [userId]) }));
  }

  function deliverSignals(): void {
    for (const signal of signals) {
      const peer = peersByUserId.get(signal.senderId);
      if (
        peer?.peerId === signal.senderPeerId &&
        signal.recipientPeerId === localPeerId
      ) {
        peer.link.receiveNegotiation(signal);
      }
    }
  }

  function syncPeers(): void {
    const participants = state.getState().call?.participants ?? {};
    for (const [userId, peer] of peersByUserId) {
      if (participants[userId]?.peerId !== peer.peerId) {
        closePeer(peer, userId);
      }
    }
    for (const [userId, { peerId }] of Object.entries(participants)) {
      if (userId !== session.userId && !peersByUserId.has(userId)) {
        openPeer(userId, peerId);
      }
    }
    // An offer can arrive before the snapshot that lists its sender.
    deliverSignals();
  }

  syncPeers();
  const stopSignals = watchDocuments(
    session,
    { path, filters: [['recipientId', '==', session.userId]] },
    signalSchema,
    received => {
      signals = received;
      deliverSignals();
    },
  );
  const unsubscribe = state.subscribe((current, previous) => {
    if (current.call !== previous.call) {
      syncPeers();
    }
    if (current.cameraTrack !== previous.cameraTrack) {
      peersByUserId.forEach(({ link }) => link.refreshTracks());
    }
  });
  return () => {
    unsubscribe();
    stopSignals();
    peersByUserId.forEach(closePeer);
  };
}
