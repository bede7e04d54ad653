import { AudioModule } from 'expo-audio';
import once from 'lodash/once';
import type { Unsubscribe } from '../../types/clock';
import type { RecognitionListener } from '../../types/speech';
import { computeLevelDb } from '../speech/levels';
import type { AudioMode } from '../speechDevices';

/** Reports the microphone's level without a recognizer, and stores no audio. */
export function startMetering(
  audioMode: AudioMode,
  listener: Pick<RecognitionListener, 'onLevel' | 'onError'>,
): Unsubscribe {
  let isStopped = false;
  const stream = new AudioModule.AudioStream({
    sampleRate: 48000,
    channels: 1,
    encoding: 'float32',
  });
  const subscription = stream.addListener('audioStreamBuffer', ({ data }) =>
    listener.onLevel(computeLevelDb(new Float32Array(data))),
  );
  const startup = audioMode
    .waitUntilApplied()
    .then(() => (isStopped ? undefined : stream.start()))
    .catch(() => (isStopped ? undefined : listener.onError('unavailable')));
  const closeStream = (): void => {
    stream.stop();
    stream.release();
    // On iOS the stream switches the audio session to record-only.
    audioMode.restore();
  };
  return once(() => {
    isStopped = true;
    subscription.remove();
    if (stream.isStreaming) {
      closeStream();
    } else {
      void startup.then(closeStream);
    }
  });
}
