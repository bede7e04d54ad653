import { measureInputLevel } from '../../../src/device/recording/inputLevel';
import type { InputLevel } from '../../../src/device/recordingDevices';
import { stopStream } from './mediaAccess';

/** About 43 ms at 48 kHz. */
const BLOCK_SAMPLE_COUNT = 2048;

// A worklet sees every sample, however busy the main thread is.
const WORKLET_SOURCE = `
registerProcessor('sample-blocks', class extends AudioWorkletProcessor {
  samples = [];
  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= ${BLOCK_SAMPLE_COUNT}) {
      this.port.postMessage({ samples: Float32Array.from(this.samples), endSeconds: currentTime });
      this.samples = [];
    }
    return true;
  }
});`;

interface SampleBlock {
  samples: Float32Array;
  endSeconds: number;
}

/** `timeMs` counts from the moment that the returned promise resolves. */
export async function openMeteredMicrophone(
  onLevel: (level: InputLevel, timeMs: number) => void,
): Promise<{ stream: MediaStream; close(): void }> {
  const stream = await navigator.mediaDevices.getUserMedia({
    audio: {
      autoGainControl: false,
      noiseSuppression: false,
      echoCancellation: false,
    },
  });
  const context = new AudioContext();
  await context.audioWorklet.addModule(
    `data:text/javascript,${encodeURIComponent(WORKLET_SOURCE)}`,
  );
  await context.resume();
  const worklet = new AudioWorkletNode(context, 'sample-blocks', {
    numberOfOutputs: 0,
  });
  const startSeconds = context.currentTime;
  worklet.port.onmessage = ({ data }: MessageEvent<SampleBlock>) =>
    onLevel(
      measureInputLevel(data.samples),
      1000 * (data.endSeconds - startSeconds),
    );
  context.createMediaStreamSource(stream).connect(worklet);
  return {
    stream,
    close() {
      worklet.port.onmessage = null;
      stopStream(stream);
      void context.close();
    },
  };
}
