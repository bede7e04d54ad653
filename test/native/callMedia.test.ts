import notifee from '@notifee/react-native';
import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { mediaDevices, MediaStream } from 'react-native-webrtc';
import { callMedia } from '../../src/device/native/calls/callMedia';

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  default: {
    createChannel: jest.fn(),
    displayNotification: jest.fn(),
    stopForegroundService: jest.fn(),
  },
  AndroidForegroundServiceType: { FOREGROUND_SERVICE_TYPE_MICROPHONE: 128 },
  AndroidImportance: {},
}));
jest.mock('react-native-incall-manager', () => ({
  start: jest.fn(),
  stop: jest.fn(),
  setForceSpeakerphoneOn: jest.fn(),
}));
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: jest.fn() },
  MediaStream: jest.fn(() => ({ release: jest.fn() })),
  RTCPeerConnection: jest.fn(),
}));

afterEach(() => {
  jest.clearAllMocks();
  jest.restoreAllMocks();
});

test('openTrack releases the native stream and keeps its track', async () => {
  const track = { kind: 'audio' };
  const stream = { getTracks: () => [track], release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue(stream);
  expect(await callMedia.openTrack({ audio: true })).toBe(track);
  expect(stream.release).toHaveBeenCalledWith(false);
});

test("closeTrack releases the view's stream before its track", async () => {
  const track = { stop: jest.fn(), release: jest.fn() };
  mediaDevices.getUserMedia.mockResolvedValue({
    getTracks: () => [track],
    release: jest.fn(),
  });
  callMedia.closeTrack(await callMedia.openTrack({ audio: true }));
  const viewStream = MediaStream.mock.results[0].value;
  expect(viewStream.release.mock.invocationCallOrder[0]).toBeLessThan(
    track.release.mock.invocationCallOrder[0],
  );
});

test('a closed connection releases the stream of its remote track', () => {
  const connection = callMedia.createPeerConnection([], { onTrack: jest.fn() });
  connection.ontrack({ track: { kind: 'video' } });
  connection.signalingState = 'closed';
  connection.onsignalingstatechange();
  const viewStream = MediaStream.mock.results[0].value;
  expect(viewStream.release).toHaveBeenCalledWith(false);
});

test('speaker on selects the automatic route, so a headset takes priority', () => {
  callMedia.setSpeakerOn(false);
  callMedia.setSpeakerOn(true);
  expect(InCallManager.setForceSpeakerphoneOn.mock.calls).toEqual([
    [false],
    [null],
  ]);
});

test.each([
  ['android', 1],
  ['ios', 0],
])(
  'a session on %s starts and stops %i foreground service',
  async (platform, serviceCount) => {
    jest.replaceProperty(Platform, 'OS', platform);
    const stopSession = await callMedia.startAudioSession();
    expect(notifee.displayNotification).toHaveBeenCalledTimes(serviceCount);
    stopSession();
    expect(notifee.stopForegroundService).toHaveBeenCalledTimes(serviceCount);
    expect(InCallManager.stop).toHaveBeenCalledTimes(1);
  },
);
