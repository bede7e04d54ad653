import { createStore } from 'zustand/vanilla';
import { SILENT_LEVEL } from '../../device/recording/inputLevel';
import type { ActiveRecording } from '../../device/recordingDevices';
import { SpeechTracker } from '../../rehearsal/recording/SpeechTracker';
import { AppError } from '../../types/errors';
import type { Line, Script } from '../../types/script';
import type { Session } from '../session/Session';
import { saveRecording } from './recordings';

interface LineEnding {
  keepsAudio: boolean | 'ifComplete';
  /** Added to the line's index; null ends the run. */
  step: number | null;
}

const LINE_ENDINGS = {
  next: { keepsAudio: true, step: 1 },
  again: { keepsAudio: false, step: 0 },
  back: { keepsAudio: false, step: -1 },
  stop: { keepsAudio: true, step: null },
  cancel: { keepsAudio: false, step: null },
  timeout: { keepsAudio: false, step: null },
  interruption: { keepsAudio: 'ifComplete', step: null },
} satisfies Record<string, LineEnding>;

type EndReason = keyof typeof LINE_ENDINGS;

export interface RunResult {
  reason: EndReason;
  savedCount: number;
}

export interface CueRecorderState {
  /** `waiting` is while a recorder starts or its file is saved. */
  phase: 'idle' | 'waiting' | 'recording';
  /** The estimated share of the line that has been said, in steps of PROGRESS_STEP. */
  progress: number;
}

interface RunOptions {
  lines: readonly Line[];
  readerName: string | null;
  /** Called once the microphone is live, so that the reader cannot start too early. */
  onLineStart(line: Line): void;
}

const PROGRESS_STEP = 0.05;

/** Records lines one after another, and ends each at the silence that follows it. */
export class CueRecorder {
  readonly state = createStore<CueRecorderState>(() => ({
    phase: 'idle',
    progress: 0,
  }));
  readonly level = createStore(() => SILENT_LEVEL);
  private settleLine?: (reason: EndReason) => void;
  private finalReason: EndReason | null = null;

  constructor(
    private readonly session: Session,
    private readonly script: Pick<Script, 'id' | 'language'>,
  ) {}

  /** Resolves when the run ends. One run at a time. */
  async recordLines(options: RunOptions): Promise<RunResult> {
    const savedLineIds = new Set<string>();
    let index = 0;
    this.finalReason = null;
    this.state.setState({ phase: 'waiting' });
    try {
      while (this.finalReason === null && index < options.lines.length) {
        const line = options.lines[index]!;
        const { reason, isSaved } = await this.recordLine(line, options);
        if (isSaved) {
          savedLineIds.add(line.id);
        }
        index = Math.max(0, index + (LINE_ENDINGS[reason].step ?? 0));
      }
      return {
        reason: this.finalReason ?? 'next',
        savedCount: savedLineIds.size,
      };
    } finally {
      this.state.setState({ phase: 'idle', progress: 0 });
      this.level.setState(SILENT_LEVEL);
    }
  }

  endLine(reason: EndReason): void {
    // Remembered, so that a run also ends if this arrives between two lines.
    if (LINE_ENDINGS[reason].step === null) {
      this.finalReason ??= reason;
    }
    this.settleLine?.(reason);
  }

  private async recordLine(
    line: Line,
    { readerName, onLineStart }: RunOptions,
  ): Promise<{ reason: EndReason; isSaved: boolean }> {
    const tracker = new SpeechTracker(line.text, this.script.language);
    const ending = new Promise<EndReason>(resolve => {
      this.settleLine = resolve;
    });
    const recording = await this.startRecorder(tracker);
    this.state.setState({ phase: 'recording', progress: 0 });
    onLineStart(line);

    const reason = await ending;
    this.state.setState({ phase: 'waiting' });
    const { keepsAudio } = LINE_ENDINGS[reason];
    const shouldSave =
      keepsAudio === 'ifComplete' ? tracker.seemsComplete : keepsAudio;
    const trim = shouldSave ? tracker.findTrim() : null;
    if (trim) {
      const audio = await recording.stop();
      await saveRecording(this.session, this.script.id, {
        ...trim,
        line,
        audio,
        readerName,
      });
    } else {
      await recording.cancel();
    }
    return { reason, isSaved: trim !== null };
  }

  private async startRecorder(
    tracker: SpeechTracker,
  ): Promise<ActiveRecording> {
    const { audioMode, recorder } = this.session.devices;
    try {
      await audioMode.waitUntilApplied();
      return await recorder.start({
        onLevel: (levelDb, timeMs) =>
          this.handleLevel(tracker, levelDb, timeMs),
        onInterrupted: () => this.endLine('interruption'),
      });
    } catch (error) {
      throw new AppError(
        'microphone-unavailable',
        `recorder.start failed: ${String(error)}`,
        "Cuelight can't use the microphone. End any call or other recording, then try again.",
      );
    }
  }

  private handleLevel(
    tracker: SpeechTracker,
    levelDb: number,
    timeMs: number,
  ): void {
    tracker.addLevel(levelDb, timeMs);
    this.level.setState({ rmsDb: levelDb, peakDb: levelDb });
    const progress =
      PROGRESS_STEP * Math.round(tracker.progress / PROGRESS_STEP);
    if (progress !== this.state.getState().progress) {
      this.state.setState({ progress });
    }
    if (tracker.hasEnded) {
      this.endLine('next');
    } else if (tracker.hasTimedOut) {
      this.endLine('timeout');
    }
  }
}
