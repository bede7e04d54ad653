/** Readings below this are digital silence, which says nothing about the room. */
const MIN_LEVEL_DB = -70;
const HISTORY_MS = 6000;
const FLOOR_PERCENTILE = 0.1;
const MIN_MARGIN_DB = 10;

/** Tells speech from the room's noise, given microphone levels. */
export class VoiceDetector {
  private history: { timeMs: number; levelDb: number }[] = [];
  private floorDb = Infinity;

  /** Returns whether the reading is speech. */
  classifyLevel(rawLevelDb: number, timeMs: number): boolean {
    const levelDb = Math.max(rawLevelDb, MIN_LEVEL_DB);
    this.history = this.history.filter(r => r.timeMs > timeMs - HISTORY_MS);
    this.history.push({ timeMs, levelDb });
    const sorted = this.history.map(r => r.levelDb).sort((a, b) => a - b);
    const lowDb = sorted[Math.floor(sorted.length * FLOOR_PERCENTILE)]!;
    this.floorDb = Math.min(lowDb, this.floorDb + 0.1);
    return levelDb > this.floorDb + MIN_MARGIN_DB;
  }
}
