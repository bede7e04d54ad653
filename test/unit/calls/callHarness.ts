import { CallEngine } from '../../../src/services/calls/CallEngine';
import { SimulatedClock } from '../../support/SimulatedClock';

export const flushPromises = () => new Promise(setImmediate);

function createConnection(listeners) {
  return {
    listeners,
    addTransceiver: jest.fn(),
    getTransceivers: () => [],
    createOffer: async () => ({ sdp: 'offer' }),
    createAnswer: async () => ({ sdp: 'answer' }),
    setLocalDescription: jest.fn(),
    setRemoteDescription: jest.fn(),
    addIceCandidate: jest.fn(async () => undefined),
    close: jest.fn(),
  };
}

export function createParticipant(peerId: string) {
  return { peerId, hasCamera: false, joinedAt: 0 };
}

/** An engine for user `self` on a fake server. It offers to ids that sort after its own. */
export function createHarness(otherId = 'zoe') {
  const clock = new SimulatedClock();
  const listenersByCollection = new Map();
  const connections = [];
  const openTracks = new Set();
  let idCount = 0;
  let call = {
    id: 'current',
    callId: 'call',
    troupeId: 'troupe',
    startedBy: otherId,
    state: 'active',
    revision: 1,
    participants: { [otherId]: createParticipant('remote') },
  };
  const reviseCall = participants =>
    (call = { ...call, participants, revision: call.revision + 1 });
  const emitDocuments = (collection, documents) => {
    listenersByCollection.get(collection)({ getAll: () => documents });
    return flushPromises();
  };
  const backend = {
    call: jest.fn(async (_, { peerId, hasCamera = false }) => ({
      iceServers: [],
      call: reviseCall({
        ...call.participants,
        self: { ...createParticipant(peerId), hasCamera },
      }),
    })),
    write: jest.fn(),
    listen({ path }, onSnapshot) {
      const collection = path.split('/').at(-1);
      listenersByCollection.set(collection, onSnapshot);
      return () => listenersByCollection.delete(collection);
    },
  };
  const media = {
    createPeerConnection(_, listeners) {
      connections.push(createConnection(listeners));
      return connections.at(-1);
    },
    openTrack: jest.fn(async ({ audio }) => {
      const track = { kind: audio ? 'audio' : 'video', enabled: true };
      openTracks.add(track);
      return track;
    }),
    closeTrack: track => openTracks.delete(track),
    startAudioSession: async () => jest.fn(),
  };
  const devices = {
    clock,
    createId: () => `peer${++idCount}`,
    audioMode: { waitUntilApplied: jest.fn(), restore: jest.fn() },
  };
  return {
    engine: new CallEngine(
      { userId: 'self', backend, devices },
      media,
      'troupe',
    ),
    backend,
    media,
    connections,
    openTracks,
    listenersByCollection,
    emitDocuments,
    emitParticipants: participants =>
      emitDocuments('calls', [reviseCall(participants)]),
    emitSignal: fields =>
      emitDocuments('signals', [
        {
          senderId: otherId,
          senderPeerId: 'remote',
          recipientId: 'self',
          recipientPeerId: 'peer1',
          attempt: 1,
          sdp: 'remote',
          candidates: [],
          ...fields,
        },
      ]),
    listWrites: collection =>
      backend.write.mock.calls
        .flatMap(([writes]) => writes)
        .filter(({ path }) => path.endsWith(collection))
        .map(({ fields }) => fields),
    async advanceTime(durationMs) {
      await flushPromises();
      clock.advanceBy(durationMs);
      await flushPromises();
    },
  };
}

export async function openHarness(otherId?: string) {
  const harness = createHarness(otherId);
  await harness.engine.open('join');
  await flushPromises();
  return harness;
}
