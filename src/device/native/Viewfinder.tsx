import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { VIDEO_BITRATES } from '../../types/take';
import type { ViewfinderProps } from '../tapeDevices';

/** Android fixes the video's rotation when the view mounts. */
export function Viewfinder({
  ref,
  facing,
  quality,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraView>(null);
  useImperativeHandle(
    ref,
    () => ({
      async record(maxSizeBytes) {
        // Without a codec, iOS records HEVC and ignores videoBitrate.
        await cameraRef.current?.recordAsync({
          codec: 'avc1',
          maxFileSize: maxSizeBytes,
        });
      },
      stop: () => cameraRef.current?.stopRecording(),
    }),
    [],
  );

  return (
    <CameraView
      ref={cameraRef}
      mode="video"
      facing={facing}
      mirror={false}
      videoQuality={quality}
      videoBitrate={VIDEO_BITRATES[quality]}
      // Stabilization crops the frame, and a self-tape's phone stands still.
      videoStabilizationMode="off"
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
