import { createAudioPlayer, type AudioPlayer } from 'expo-audio';
import type { MediaCommand } from '../../listenDevices';

const STATUS_INTERVAL_MS = 1000;

/**
 * Plays silence under the scene. It keeps iOS from suspending the app between
 * clips, and it is the player that the system pauses and resumes, which
 * text-to-speech does not report. It lives as long as the app.
 */
export class SilentLoop {
  readonly player: AudioPlayer;
  private shouldPlay = false;
  private hasStarted = false;

  constructor(
    uri: string,
    private readonly onCommand: (command: MediaCommand) => void,
  ) {
    this.player = createAudioPlayer(
      { uri },
      { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
    );
    this.player.loop = true;
    this.player.addListener('playbackStatusUpdate', () => this.handleStatus());
  }

  setPlaying(shouldPlay: boolean): void {
    this.hasStarted = shouldPlay && this.player.playing;
    this.shouldPlay = shouldPlay;
    if (!shouldPlay) {
      this.player.pause();
      return;
    }
    try {
      this.player.play();
    } catch {
      // iOS refuses to activate the audio session during a phone call.
      this.onCommand('pause');
    }
  }

  private handleStatus(): void {
    // An event's payload can predate the latest `setPlaying`, so the status is read afresh.
    const { playing, timeControlStatus } = this.player.currentStatus;
    if (playing && !this.shouldPlay) {
      this.onCommand('play');
    } else if (playing) {
      this.hasStarted = true;
    } else if (this.hasStarted && timeControlStatus === 'paused') {
      this.onCommand('pause');
    }
  }
}
