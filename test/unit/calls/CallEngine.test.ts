import { listTiles } from '../../../src/services/calls/listTiles';
import { CALL_LIMITS } from '../../../src/types/call';
import { AppError, TransientError } from '../../../src/types/errors';
import {
  createHarness,
  createParticipant,
  flushPromises,
  openHarness,
} from './callHarness';

const createCandidate = candidate => ({
  candidate,
  sdpMid: '0',
  sdpMLineIndex: 0,
});
const presence = {
  id: 'zoe',
  isMuted: false,
  isSendingVideo: true,
  position: null,
};

describe('negotiation', () => {
  test('a repeated signal applies each candidate once', async () => {
    const { connections, emitSignal } = await openHarness('ana');
    const candidates = ['a', 'b'].map(createCandidate);
    await emitSignal({ candidates: candidates.slice(0, 1) });
    await emitSignal({ candidates });
    expect(connections[0].addIceCandidate.mock.calls.flat()).toEqual(
      candidates,
    );
  });

  test.each(['senderPeerId', 'recipientPeerId'])(
    'ignores an offer with a stale %s',
    async field => {
      const { connections, emitSignal } = await openHarness('ana');
      await emitSignal({ [field]: 'stale' });
      expect(connections).toEqual([]);
    },
  );

  test.each(['failed', 'disconnected', 'connecting'])(
    'offers again when the connection stays %s',
    async state => {
      const { engine, connections, listWrites, advanceTime } =
        await openHarness();
      connections[0].listeners.onStateChange(state);
      await advanceTime(20500);
      expect(engine.state.getState().links.zoe.status).toBe('retrying');
      expect(listWrites('signals').at(-1).attempt).toBe(2);
    },
  );

  test('keeps a connection that recovers by itself', async () => {
    const { connections, advanceTime } = await openHarness();
    connections[0].listeners.onStateChange('disconnected');
    connections[0].listeners.onStateChange('connected');
    await advanceTime(60000);
    expect(connections).toHaveLength(1);
  });
});

describe('participation', () => {
  test('retries a join that failed transiently', async () => {
    const { engine, backend, advanceTime } = createHarness();
    backend.call.mockRejectedValueOnce(new TransientError('offline'));
    await engine.open('join');
    await advanceTime(500);
    expect(engine.state.getState().status).toBe('joined');
  });

  test('sends a heartbeat at each interval', async () => {
    const { listWrites, advanceTime } = await openHarness();
    await advanceTime(CALL_LIMITS.heartbeatIntervalMs);
    await advanceTime(CALL_LIMITS.heartbeatIntervalMs);
    expect(listWrites('presences')).toHaveLength(3);
  });

  test('rejoins after the server drops it', async () => {
    const { engine, emitParticipants } = await openHarness();
    await emitParticipants({ zoe: createParticipant('remote') });
    expect(engine.state.getState().call.participants.self.peerId).toBe('peer2');
  });

  test('closes when the user joins on another device', async () => {
    const { engine, emitParticipants } = await openHarness();
    await emitParticipants({ self: createParticipant('tablet') });
    expect(engine.state.getState().closeMessage).toMatch('another device');
  });

  test('closing at any point of opening releases every track and listener', async () => {
    for (let tickCount = 0; tickCount < 30; tickCount++) {
      const { engine, openTracks, listenersByCollection } = createHarness();
      engine.setCameraOn(true);
      engine.open('join');
      for (let tick = 0; tick < tickCount; tick++) {
        await Promise.resolve();
      }
      engine.close();
      await flushPromises();
      expect([...openTracks, ...listenersByCollection]).toEqual([]);
    }
  });

  test('a mute before the microphone opens applies to it', async () => {
    const { engine, openTracks } = createHarness();
    engine.setMuted(true);
    await engine.open('join');
    expect([...openTracks]).toEqual([{ kind: 'audio', enabled: false }]);
  });
});

describe('camera', () => {
  test('stays closed when the server has no slot', async () => {
    const { engine, backend } = await openHarness();
    backend.call.mockRejectedValueOnce(
      new AppError('cameras-full', '', 'Full'),
    );
    engine.setCameraOn(true);
    await flushPromises();
    expect(engine.state.getState()).toMatchObject({
      status: 'joined',
      cameraTrack: null,
      cameraMessage: 'Full',
    });
  });

  test('releases its slot when it cannot start', async () => {
    const { engine, media } = await openHarness();
    media.openTrack.mockRejectedValueOnce(new Error('busy'));
    engine.setCameraOn(true);
    await flushPromises();
    expect(engine.state.getState().call.participants.self.hasCamera).toBe(
      false,
    );
  });

  test('video from a participant without a slot is not shown', async () => {
    const { engine, connections, emitDocuments } = await openHarness();
    connections[0].listeners.onTrack({ kind: 'video' });
    connections[0].listeners.onStateChange('connected');
    await emitDocuments('presences', [presence]);
    const [tile] = listTiles(engine.state.getState(), 'self', [
      { userId: 'zoe', displayName: 'Zoe' },
    ]);
    expect(tile).toMatchObject({ userId: 'zoe', videoTrack: null });
  });
});

describe('current line', () => {
  test.each([
    ['a', 'b'],
    ['b', 'a'],
  ])(
    'simultaneous moves to %s and %s resolve to one line',
    async (localId, remoteId) => {
      const { engine, emitDocuments } = await openHarness();
      engine.moveToLine('play', localId);
      await emitDocuments('presences', [
        {
          ...presence,
          position: { scriptId: 'play', lineId: remoteId, sequence: 1 },
        },
      ]);
      expect(engine.state.getState().position.lineId).toBe('a');
    },
  );

  test('is published again when the participant who moved it leaves', async () => {
    const { emitDocuments, emitParticipants, listWrites } = await openHarness();
    const position = { scriptId: 'play', lineId: 'a', sequence: 7 };
    await emitDocuments('presences', [{ ...presence, position }]);
    await emitParticipants({ self: createParticipant('peer1') });
    expect(listWrites('presences').at(-1).position).toEqual(position);
  });

  test('a failed write is retried with the latest move', async () => {
    const { engine, backend, listWrites, advanceTime } = await openHarness();
    backend.write.mockRejectedValueOnce(new TransientError('offline'));
    engine.moveToLine('play', 'a');
    engine.moveToLine('play', 'b');
    await advanceTime(500);
    expect(listWrites('presences').at(-1).position.lineId).toBe('b');
  });
});
