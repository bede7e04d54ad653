import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import {
  MediaStream,
  RTCView,
  type MediaStreamTrack,
} from 'react-native-webrtc';
import type { TrackViewProps } from '../../callDevices';

export function TrackView({ track, isMirrored }: TrackViewProps): ReactElement {
  const [streamUrl, setStreamUrl] = useState<string>();
  useEffect(() => {
    const stream = new MediaStream([track as MediaStreamTrack]);
    setStreamUrl(stream.toURL());
    return () => stream.release(false);
  }, [track]);
  return (
    <RTCView
      streamURL={streamUrl}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
