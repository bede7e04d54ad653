import type { Recorder } from '../../../src/device/recordingDevices';
import { openMeteredMicrophone } from './openMeteredMicrophone';

export const browserRecorder: Recorder = {
  async start(listener) {
    const { stream, close } = await openMeteredMicrophone(({ rmsDb }, timeMs) =>
      listener.onLevel(rmsDb, timeMs),
    );
    // Unlike its WebM, Chromium's MP4 has a duration, so a player can seek in it.
    const mediaRecorder = new MediaRecorder(stream, {
      mimeType: 'audio/mp4',
      audioBitsPerSecond: 64000,
    });
    const output = new Promise<Blob>(resolve => {
      mediaRecorder.ondataavailable = ({ data }) => resolve(data);
    });
    mediaRecorder.onstop = () => listener.onInterrupted();
    mediaRecorder.start();
    const stopRecorder = (): Promise<Blob> => {
      mediaRecorder.onstop = null;
      mediaRecorder.stop();
      close();
      return output;
    };
    return {
      stop: async () => ({
        uri: URL.createObjectURL(await stopRecorder()),
        extension: 'm4a',
      }),
      cancel: async () => void (await stopRecorder()),
    };
  },
};
