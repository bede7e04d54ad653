import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { RTCView } from 'react-native-webrtc';
import type { TrackViewProps } from '../../callDevices';
import { findTrackStreamUrl } from './trackStreams';

export function TrackView({ track, isMirrored }: TrackViewProps): ReactElement {
  return (
    <RTCView
      streamURL={findTrackStreamUrl(track)}
      mirror={isMirrored}
      objectFit="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
