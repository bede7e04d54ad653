import { AudioModule, RecordingPresets, type AudioRecorder } from 'expo-audio';
import { Platform } from 'react-native';
import type { Unsubscribe } from '../../types/clock';
import type { Recorder, RecorderListener } from '../recordingDevices';
import { deletePath, toFilePath } from './filePaths';

const LEVEL_INTERVAL_MS = 50;
const EXTENSION = 'm4a';

const { ios, android } = RecordingPresets.HIGH_QUALITY;

/** Mono AAC. The native constructor takes the platform's options flattened into the rest. */
const RECORDER_OPTIONS = {
  ...(Platform.OS === 'ios' ? ios : android),
  extension: `.${EXTENSION}`,
  sampleRate: 44100,
  numberOfChannels: 1,
  bitRate: 64000,
  isMeteringEnabled: true,
};

/** Polls, because iOS pauses the recorder for a phone call without an event. */
function watchRecorder(
  audioRecorder: AudioRecorder,
  listener: RecorderListener,
): Unsubscribe {
  const subscription = audioRecorder.addListener(
    'recordingStatusUpdate',
    reportInterruption,
  );
  const timer = setInterval(() => {
    const { isRecording, metering, durationMillis } = audioRecorder.getStatus();
    if (!isRecording) {
      reportInterruption();
    } else if (metering !== undefined) {
      listener.onLevel(metering, durationMillis);
    }
  }, LEVEL_INTERVAL_MS);

  function stopWatching(): void {
    clearInterval(timer);
    subscription.remove();
  }
  function reportInterruption(): void {
    stopWatching();
    listener.onInterrupted();
  }
  return stopWatching;
}

/** iOS restarts any unreleased recorder when the app returns to the foreground. */
async function releaseRecorder(
  audioRecorder: AudioRecorder,
): Promise<string | null> {
  try {
    await audioRecorder.stop();
    return audioRecorder.uri;
  } finally {
    audioRecorder.release();
  }
}

async function discardRecorder(audioRecorder: AudioRecorder): Promise<void> {
  const uri = await releaseRecorder(audioRecorder);
  if (uri) {
    await deletePath(toFilePath(uri));
  }
}

export const recorder: Recorder = {
  async start(listener) {
    // A reused recorder would overwrite its previous file on iOS.
    const audioRecorder = new AudioModule.AudioRecorder(RECORDER_OPTIONS);
    try {
      await audioRecorder.prepareToRecordAsync();
      audioRecorder.record();
    } catch (error) {
      await discardRecorder(audioRecorder);
      throw error;
    }
    const stopWatching = watchRecorder(audioRecorder, listener);
    return {
      async stop() {
        stopWatching();
        const uri = await releaseRecorder(audioRecorder);
        if (!uri) {
          throw new Error('AudioRecorder.uri is empty after stop()');
        }
        return { uri, extension: EXTENSION };
      },
      cancel() {
        stopWatching();
        return discardRecorder(audioRecorder);
      },
    };
  },
};
