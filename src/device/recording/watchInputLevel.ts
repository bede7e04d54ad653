import once from 'lodash/once';
import type { Unsubscribe } from '../../types/clock';
import type { InputLevel, MicrophoneMeter } from '../recordingDevices';
import type { AudioMode } from '../speechDevices';

/** Runs `meter` until the returned function is called, then restores the audio mode. */
export function watchInputLevel(
  meter: MicrophoneMeter,
  audioMode: AudioMode,
  listener: { onLevel(level: InputLevel): void; onError(): void },
): Unsubscribe {
  let isStopped = false;
  let stopMeter: Unsubscribe | undefined;
  const closeMeter = (): void => {
    stopMeter?.();
    // On iOS the meter switches the audio session to record-only.
    audioMode.restore();
  };
  const startup = audioMode
    .waitUntilApplied()
    .then(async () => {
      if (!isStopped) {
        stopMeter = await meter.start(level =>
          isStopped ? undefined : listener.onLevel(level),
        );
      }
    })
    .catch(() => (isStopped ? undefined : listener.onError()));
  return once(() => {
    isStopped = true;
    if (stopMeter) {
      closeMeter();
    } else {
      void startup.then(closeMeter);
    }
  });
}
