import clamp from 'lodash/clamp';
import { getPercentile } from '../percentile';

const QUIET_LEVEL_DB = -42;
const CLIPPING_PEAK_DB = -0.5;
const MIN_CLIPPED_READING_COUNT = 2;
const SPEECH_MARGIN_DB = 10;
/** Muted input reads far lower than any room, so it must not set the noise floor. */
const MIN_NOISE_FLOOR_DB = -70;
const MIN_SPEECH_READING_COUNT = 8;
const RECENT_SPEECH_READING_COUNT = 40;
const RECENT_READING_COUNT = 80;

/** Casting asks for a reader who is audible, and quieter than the actor. */
const TARGET_READER_GAP_DB = 6;
const MAX_READER_GAP_DB = 16;
export const MIN_READER_VOLUME = 0.1;

export type LevelVerdict = 'listening' | 'good' | 'quiet' | 'clipping';

interface Reading {
  rmsDb: number;
  peakDb: number;
}

function getSpeechLevelDb(levelsDb: readonly number[]): number {
  return getPercentile(levelsDb, 0.9) ?? -Infinity;
}

/** Judges the latest speech, so that the verdict holds through a pause. */
export class LevelAnalyzer {
  private recentLevelsDb: number[] = [];
  private speechReadings: Reading[] = [];

  addReading(reading: Reading): LevelVerdict {
    this.recentLevelsDb = [...this.recentLevelsDb, reading.rmsDb].slice(
      -RECENT_READING_COUNT,
    );
    const noiseFloorDb = Math.max(
      MIN_NOISE_FLOOR_DB,
      getPercentile(this.recentLevelsDb, 0.2) ?? -Infinity,
    );
    if (
      reading.rmsDb > Math.min(QUIET_LEVEL_DB, noiseFloorDb + SPEECH_MARGIN_DB)
    ) {
      this.speechReadings = [...this.speechReadings, reading].slice(
        -RECENT_SPEECH_READING_COUNT,
      );
    }
    return this.getVerdict();
  }

  private getVerdict(): LevelVerdict {
    const { speechReadings, recentLevelsDb } = this;
    const clippedReadings = speechReadings.filter(
      ({ peakDb }) => peakDb >= CLIPPING_PEAK_DB,
    );
    if (clippedReadings.length >= MIN_CLIPPED_READING_COUNT) {
      return 'clipping';
    }
    if (speechReadings.length < MIN_SPEECH_READING_COUNT) {
      return recentLevelsDb.length < RECENT_READING_COUNT
        ? 'listening'
        : 'quiet';
    }
    const levelDb = getSpeechLevelDb(speechReadings.map(({ rmsDb }) => rmsDb));
    return levelDb < QUIET_LEVEL_DB ? 'quiet' : 'good';
  }
}

export interface ReaderBalance {
  verdict: 'balanced' | 'readerLoud' | 'readerQuiet' | 'actorUnheard';
  suggestedVolume: number;
}

/** Compares the levels that one microphone read from the reader, played at `volume`, and the actor. */
export function compareReaderLevel(
  readerLevelsDb: readonly number[],
  actorLevelsDb: readonly number[],
  volume: number,
): ReaderBalance {
  const actorLevelDb = getSpeechLevelDb(actorLevelsDb);
  if (actorLevelDb < QUIET_LEVEL_DB) {
    return { verdict: 'actorUnheard', suggestedVolume: volume };
  }
  const gapDb = actorLevelDb - getSpeechLevelDb(readerLevelsDb);
  if (gapDb >= 0 && gapDb <= MAX_READER_GAP_DB) {
    return { verdict: 'balanced', suggestedVolume: volume };
  }
  const idealVolume = volume * 10 ** ((gapDb - TARGET_READER_GAP_DB) / 20);
  return {
    verdict: gapDb < 0 ? 'readerLoud' : 'readerQuiet',
    suggestedVolume:
      Math.round(20 * clamp(idealVolume, MIN_READER_VOLUME, 1)) / 20,
  };
}
