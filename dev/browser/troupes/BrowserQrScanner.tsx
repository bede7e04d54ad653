import jsQR from 'jsqr';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import type { QrScannerProps } from '../../../src/device/troupeDevices';
import { stopStream } from '../media/mediaAccess';
import { VIDEO_STYLE } from '../media/videoStyle';

const SCAN_INTERVAL_MS = 200;

function decodeFrame(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const context = new OffscreenCanvas(width, height).getContext('2d');
  if (!context || width === 0) {
    return undefined;
  }
  context.drawImage(video, 0, 0);
  return jsQR(context.getImageData(0, 0, width, height).data, width, height)
    ?.data;
}

export function BrowserQrScanner({
  onScan,
  onError,
}: QrScannerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);
  const scanFrame = useEffectEvent(() => {
    const text = videoRef.current && decodeFrame(videoRef.current);
    if (text) {
      onScan(text);
    }
  });

  useEffect(() => {
    const request = navigator.mediaDevices.getUserMedia({
      video: { facingMode: 'environment' },
    });
    request.then(
      stream => {
        if (videoRef.current) {
          videoRef.current.srcObject = stream;
        }
      },
      () => reportError(),
    );
    const timer = setInterval(() => scanFrame(), SCAN_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      request.then(stopStream, () => undefined);
    };
  }, []);

  return (
    <video
      ref={videoRef}
      aria-hidden
      autoPlay
      muted
      playsInline
      style={VIDEO_STYLE}
    />
  );
}
