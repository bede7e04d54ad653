import sumBy from 'lodash/sumBy';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  type ReactElement,
} from 'react';
import type { ViewfinderProps } from '../../../src/device/tapeDevices';
import { AUDIO_BITRATE, VIDEO_BITRATES } from '../../../src/types/take';
import { stopStream } from '../media/mediaAccess';
import { VIDEO_STYLE } from '../media/videoStyle';
import { cacheRecording } from './browserVideoCamera';

const H264_MIME_TYPE = 'video/mp4;codecs=avc1,mp4a.40.2';
const CHUNK_DURATION_MS = 1000;

function collectVideo(
  recorder: MediaRecorder,
  maxSizeBytes: number,
): Promise<Blob> {
  return new Promise(resolve => {
    const chunks: Blob[] = [];
    recorder.ondataavailable = ({ data }) => {
      chunks.push(data);
      if (sumBy(chunks, 'size') >= maxSizeBytes) {
        recorder.stop();
      }
    };
    recorder.onstop = () => resolve(new Blob(chunks, { type: 'video/mp4' }));
    recorder.start(CHUNK_DURATION_MS);
  });
}

export function BrowserViewfinder({
  ref,
  facing,
  quality,
  isPortrait,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const recorderRef = useRef<MediaRecorder>(null);
  const releaseRef = useRef(Promise.resolve());
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    // Chromium records at the size of an earlier stream that still holds the camera.
    const request = releaseRef.current
      .then(() =>
        navigator.mediaDevices.getUserMedia({
          video: {
            facingMode: facing === 'front' ? 'user' : 'environment',
            height: parseInt(quality, 10),
            aspectRatio: isPortrait ? 9 / 16 : 16 / 9,
          },
          // Echo cancellation would remove the reader from the take.
          audio: { echoCancellation: false, noiseSuppression: false },
        }),
      )
      .catch(() => null);
    void request.then(stream => {
      if (!stream) {
        reportError();
      } else if (videoRef.current) {
        stream.addEventListener('inactive', () => {
          if (videoRef.current) {
            reportError();
          }
        });
        videoRef.current.srcObject = stream;
      }
    });
    return () => {
      releaseRef.current = request.then(stopStream);
    };
  }, [facing, quality, isPortrait]);

  useImperativeHandle(
    ref,
    () => ({
      async record(maxSizeBytes) {
        const stream = videoRef.current?.srcObject;
        if (!(stream instanceof MediaStream)) {
          throw new Error('record was called before onReady');
        }
        recorderRef.current = new MediaRecorder(stream, {
          mimeType: MediaRecorder.isTypeSupported(H264_MIME_TYPE)
            ? H264_MIME_TYPE
            : 'video/mp4',
          videoBitsPerSecond: VIDEO_BITRATES[quality],
          audioBitsPerSecond: AUDIO_BITRATE,
        });
        return cacheRecording(
          await collectVideo(recorderRef.current, maxSizeBytes),
        );
      },
      stop: () => recorderRef.current?.stop(),
    }),
    [quality],
  );

  // As on a phone, the front camera's preview is mirrored and its recording is not.
  const transform = facing === 'front' ? 'scaleX(-1)' : 'none';
  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      onPlaying={() => onReady()}
      style={{ ...VIDEO_STYLE, transform }}
    />
  );
}
