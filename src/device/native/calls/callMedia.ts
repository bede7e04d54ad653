import { Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import {
  mediaDevices,
  RTCPeerConnection,
  type MediaStreamTrack,
  type RTCIceCandidate,
} from 'react-native-webrtc';
import type { CallMedia } from '../../callDevices';
import { startAndroidCall } from './startAndroidCall';
import { createTrackStream, releaseTrackStream } from './trackStreams';
import { TrackView } from './TrackView';

/** The library documents null as its automatic route, but its types omit that. */
const audioRouter: { setForceSpeakerphoneOn(flag: boolean | null): void } =
  InCallManager;

export const callMedia: CallMedia = {
  createPeerConnection(iceServers, { onCandidate, onTrack, onStateChange }) {
    const connection = new RTCPeerConnection({
      iceServers,
      bundlePolicy: 'max-bundle',
    });
    connection.onicecandidate = (event: {
      candidate: RTCIceCandidate | null;
    }) => onCandidate(event.candidate);
    const remoteTracks = new Set<MediaStreamTrack>();
    connection.ontrack = ({ track }: { track: MediaStreamTrack | null }) => {
      if (track && !remoteTracks.has(track)) {
        remoteTracks.add(track);
        createTrackStream(track);
      }
      onTrack(track);
    };
    connection.onsignalingstatechange = () => {
      // The library disposes of the remote tracks right after this event.
      if (connection.signalingState === 'closed') {
        remoteTracks.forEach(releaseTrackStream);
      }
    };
    connection.onconnectionstatechange = () =>
      onStateChange(connection.connectionState);
    return connection;
  },
  async openTrack(constraints) {
    const stream = await mediaDevices.getUserMedia(constraints);
    const [track] = stream.getTracks();
    // Frees the native stream and keeps its track.
    stream.release(false);
    if (!track) {
      throw new Error('getUserMedia returned a stream with no track');
    }
    createTrackStream(track);
    return track;
  },
  closeTrack(track: MediaStreamTrack) {
    track.stop();
    releaseTrackStream(track);
    track.release();
  },
  async startAudioSession() {
    const stopAndroidCall =
      Platform.OS === 'android' ? await startAndroidCall() : null;
    InCallManager.start({ media: 'video' });
    return () => {
      InCallManager.stop();
      stopAndroidCall?.();
    };
  },
  // The automatic route of a video call is a connected headset, or else the speaker.
  setSpeakerOn: isOn => audioRouter.setForceSpeakerphoneOn(isOn ? null : false),
  TrackView,
};
