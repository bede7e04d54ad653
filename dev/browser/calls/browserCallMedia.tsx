import { useEffect, useRef, type ReactElement } from 'react';
import type {
  CallMedia,
  TrackViewProps,
} from '../../../src/device/callDevices';
import { VIDEO_STYLE } from '../media/videoStyle';

const MIRRORED_STYLE = { ...VIDEO_STYLE, transform: 'scaleX(-1)' };

function TrackView({ track, isMirrored }: TrackViewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    videoRef.current!.srcObject = new MediaStream([track as MediaStreamTrack]);
  }, [track]);
  return (
    <video
      ref={videoRef}
      autoPlay
      muted
      playsInline
      style={isMirrored ? MIRRORED_STYLE : VIDEO_STYLE}
    />
  );
}

export const browserCallMedia: CallMedia = {
  createPeerConnection(iceServers, { onCandidate, onTrack, onStateChange }) {
    const connection = new RTCPeerConnection({
      iceServers,
      bundlePolicy: 'max-bundle',
    });
    const audio = new Audio();
    audio.autoplay = true;
    connection.onicecandidate = ({ candidate }) => onCandidate(candidate);
    connection.onconnectionstatechange = () =>
      onStateChange(connection.connectionState);
    connection.ontrack = ({ track }) => {
      if (track.kind === 'audio') {
        audio.srcObject = new MediaStream([track]);
      }
      onTrack(track);
    };
    return connection;
  },
  openTrack: async constraints =>
    (await navigator.mediaDevices.getUserMedia(constraints)).getTracks()[0]!,
  closeTrack: (track: MediaStreamTrack) => track.stop(),
  // A browser has one audio route.
  startAudioSession: async () => () => undefined,
  setSpeakerOn: () => undefined,
  TrackView,
};
