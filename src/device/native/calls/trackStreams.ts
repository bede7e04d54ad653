import { MediaStream, type MediaStreamTrack } from 'react-native-webrtc';
import type { MediaTrack } from '../../callDevices';

/** RTCView shows a stream, not a track. */
const streamsByTrack = new WeakMap<MediaTrack, MediaStream>();

export function createTrackStream(track: MediaStreamTrack): void {
  streamsByTrack.set(track, new MediaStream([track]));
}

export function findTrackStreamUrl(track: MediaTrack): string | undefined {
  return streamsByTrack.get(track)?.toURL();
}

/** Call it before `track` is disposed: Android throws on releasing a stream that holds a disposed track. */
export function releaseTrackStream(track: MediaStreamTrack): void {
  streamsByTrack.get(track)?.release(false);
  streamsByTrack.delete(track);
}
