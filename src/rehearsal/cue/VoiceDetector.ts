import { getPercentile } from '../percentile';

/** A stretch of speech without a pause. */
interface VoiceSpan {
  startMs: number;
  /** The time of its latest loud reading. */
  endMs: number;
}

interface Reading {
  timeMs: number;
  levelDb: number;
}

/** Digital silence reads as -Infinity, and is raised to this. */
const MIN_LEVEL_DB = -90;
/** Nothing quieter is speech, however quiet the room. */
const MIN_THRESHOLD_DB = -55;

/** The threshold is halfway from the noise floor to the voice, within these margins. */
const MIN_MARGIN_DB = 6;
const MAX_MARGIN_DB = 12;

/** The floor falls to the median level of this period. */
const FLOOR_FALL_MS = 300;
/** The floor rises to a level that stays steady for this long and yields no words. */
const FLOOR_RISE_MS = 3000;
const MAX_STEADY_RANGE_DB = 10;

/** A shorter dip is a consonant or the gap between two words. */
const MIN_PAUSE_MS = 200;
/** A longer gap between readings means that the microphone was closed. */
const MIN_CLOSED_MS = 600;
/** New words were spoken within this period before they arrive. */
const VOICE_WINDOW_MS = 1000;
/** The voice level rises at once, and falls by this share of the difference. */
const VOICE_SMOOTHING = 0.2;

/** Finds speech in microphone levels, against a noise floor that it keeps learning. */
export class VoiceDetector {
  private readings: Reading[] = [];
  private floorDb = Infinity;
  private voiceDb?: number;
  private wordlessSinceMs = 0;
  private clearedAtMs = -Infinity;
  private lastQuietMs = -Infinity;
  private loudSinceMs?: number;
  private detectedSpans: VoiceSpan[] = [];

  get spans(): readonly VoiceSpan[] {
    return this.detectedSpans;
  }

  /** Whether the latest reading belongs to the last span. */
  get isSpeaking(): boolean {
    return (this.spans.at(-1)?.endMs ?? -Infinity) > this.lastQuietMs;
  }

  get hasConfirmedSpeech(): boolean {
    return this.voiceDb !== undefined;
  }

  /** Forgets the spans, and keeps what was learnt about the room and the voice. */
  clearSpans(): void {
    if (this.isSpeaking) {
      // The room may have become louder. If not, the next quiet lowers the floor again.
      this.floorDb += MIN_MARGIN_DB;
    }
    this.detectedSpans = [];
    this.loudSinceMs = undefined;
    this.clearedAtMs = this.readings.at(-1)?.timeMs ?? -Infinity;
  }

  addLevel(levelDb: number, timeMs: number): void {
    const reading = {
      timeMs,
      levelDb: levelDb > MIN_LEVEL_DB ? levelDb : MIN_LEVEL_DB,
    };
    const previousFloorDb = this.floorDb;
    this.updateFloor(reading);
    if (this.floorDb < previousFloorDb) {
      this.reclassifyReadings();
    } else {
      this.classifyReading(reading);
    }
  }

  /** Reports that the recognizer heard new words, so the recent levels are a voice. */
  confirmSpeech(timeMs: number): void {
    this.wordlessSinceMs = timeMs;
    const sinceMs = timeMs - VOICE_WINDOW_MS;
    const levelDb = this.getPercentileDb(0.8, sinceMs);
    if (levelDb !== undefined) {
      const previousDb = this.voiceDb ?? levelDb;
      this.voiceDb = Math.max(
        levelDb,
        previousDb + VOICE_SMOOTHING * (levelDb - previousDb),
      );
    }
  }

  /** Speech in the very first readings shows only once the room has been heard. */
  private reclassifyReadings(): void {
    const readings = this.getReadings(this.clearedAtMs);
    const sinceMs = readings[0]?.timeMs ?? Infinity;
    this.detectedSpans = this.spans
      .filter(span => span.startMs < sinceMs)
      .map(span => ({ ...span, endMs: Math.min(span.endMs, sinceMs) }));
    this.loudSinceMs = undefined;
    readings.forEach(reading => this.classifyReading(reading));
  }

  private classifyReading({ timeMs, levelDb }: Reading): void {
    if (levelDb <= this.getThresholdDb()) {
      this.lastQuietMs = timeMs;
      this.loudSinceMs = undefined;
      return;
    }
    const span = this.detectedSpans.at(-1);
    if (span && (this.isSpeaking || timeMs - span.endMs <= MIN_PAUSE_MS)) {
      span.endMs = timeMs;
    } else if (this.loudSinceMs !== undefined) {
      // One loud reading is a click; the second in a row starts a span.
      this.detectedSpans.push({ startMs: this.loudSinceMs, endMs: timeMs });
    }
    this.loudSinceMs ??= timeMs;
  }

  private getThresholdDb(): number {
    const marginDb =
      this.voiceDb === undefined
        ? MAX_MARGIN_DB
        : Math.min(MAX_MARGIN_DB, (this.voiceDb - this.floorDb) / 2);
    return Math.max(
      MIN_THRESHOLD_DB,
      this.floorDb + Math.max(MIN_MARGIN_DB, marginDb),
    );
  }

  private updateFloor(reading: Reading): void {
    const { timeMs } = reading;
    if (this.getReadings(timeMs - MIN_CLOSED_MS).length === 0) {
      this.readings = [];
      this.wordlessSinceMs = timeMs;
    }
    this.readings = [...this.getReadings(timeMs - FLOOR_RISE_MS), reading];
    if (timeMs - this.readings[0]!.timeMs >= FLOOR_FALL_MS) {
      const recentDb = this.getPercentileDb(0.5, timeMs - FLOOR_FALL_MS)!;
      this.floorDb = Math.min(this.floorDb, recentDb);
    }
    if (timeMs - this.wordlessSinceMs >= FLOOR_RISE_MS) {
      this.raiseFloorToSteadyNoise(timeMs - FLOOR_RISE_MS);
    }
  }

  private raiseFloorToSteadyNoise(sinceMs: number): void {
    const lowDb = this.getPercentileDb(0.1, sinceMs)!;
    const rangeDb = this.getPercentileDb(0.9, sinceMs)! - lowDb;
    if (rangeDb > MAX_STEADY_RANGE_DB || lowDb <= this.floorDb) {
      return;
    }
    if (lowDb > this.floorDb + MIN_MARGIN_DB) {
      // The noise was taken for speech until now.
      this.detectedSpans = this.spans.filter(span => span.endMs < sinceMs);
    }
    this.floorDb = lowDb;
  }

  private getReadings(sinceMs: number): Reading[] {
    return this.readings.filter(reading => reading.timeMs > sinceMs);
  }

  private getPercentileDb(
    fraction: number,
    sinceMs: number,
  ): number | undefined {
    const levels = this.getReadings(sinceMs).map(reading => reading.levelDb);
    return getPercentile(levels, fraction);
  }
}
