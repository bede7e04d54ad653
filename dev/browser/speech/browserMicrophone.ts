import type { RecognitionBackend } from '../../../src/device/speech/createRecognizer';
import { computeLevelDb } from '../../../src/device/speech/levels';

const LEVEL_INTERVAL_MS = 50;

function openMicrophone(): Promise<MediaStream> {
  // Automatic gain would raise the room's noise during pauses.
  return navigator.mediaDevices.getUserMedia({
    audio: { autoGainControl: false, noiseSuppression: false },
  });
}

function closeMicrophone(stream: MediaStream): void {
  stream.getTracks().forEach(track => track.stop());
}

export function requestMicrophonePermission(): Promise<boolean> {
  return openMicrophone()
    .then(closeMicrophone)
    .then(
      () => true,
      () => false,
    );
}

export const startMetering: RecognitionBackend['startMetering'] = listener => {
  const controller = new AbortController();
  const reportUnavailable = (): void => {
    if (!controller.signal.aborted) {
      listener.onError('unavailable');
    }
  };
  openMicrophone().then(stream => {
    if (controller.signal.aborted) {
      closeMicrophone(stream);
      return;
    }
    const context = new AudioContext();
    const analyser = context.createAnalyser();
    const samples = new Float32Array(analyser.fftSize);
    context.createMediaStreamSource(stream).connect(analyser);
    stream.getTracks()[0]?.addEventListener('ended', reportUnavailable);
    const timer = setInterval(() => {
      analyser.getFloatTimeDomainData(samples);
      // The buffer holds zeros until the first audio arrives.
      if (samples[0] !== 0 || context.currentTime > 0.5) {
        listener.onLevel(computeLevelDb(samples));
      }
    }, LEVEL_INTERVAL_MS);
    controller.signal.addEventListener('abort', () => {
      clearInterval(timer);
      closeMicrophone(stream);
      void context.close();
    });
  }, reportUnavailable);
  return () => controller.abort();
};
