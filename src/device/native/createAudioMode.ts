import { setAudioModeAsync } from 'expo-audio';
import type { AudioMode, AudioUsage } from '../speechDevices';

export function createAudioMode(): AudioMode {
  const holders = new Set<{ usage: AudioUsage }>();
  let lastUpdate = Promise.resolve();

  const isHeld = (usage: AudioUsage): boolean =>
    [...holders].some(holder => holder.usage === usage);

  const applyMode = (): void => {
    lastUpdate = lastUpdate
      .then(() =>
        // Omitted fields are reset, so the whole mode is passed.
        setAudioModeAsync({
          playsInSilentMode: true,
          interruptionMode: holders.size > 0 ? 'doNotMix' : 'mixWithOthers',
          allowsRecording: isHeld('recording'),
          shouldPlayInBackground: isHeld('background'),
          shouldRouteThroughEarpiece: false,
          allowsBackgroundRecording: false,
        }),
      )
      // iOS refuses during a phone call. The playback or recording that follows reports that.
      .catch(() => undefined);
  };

  return {
    acquire(usage) {
      const holder = { usage };
      holders.add(holder);
      applyMode();
      return () => {
        holders.delete(holder);
        applyMode();
      };
    },
    restore: applyMode,
    waitUntilApplied: () => lastUpdate,
  };
}
