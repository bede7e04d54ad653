import { CueEngine } from '../../../src/rehearsal/cue/CueEngine';
import { SimulatedClock } from '../../support/SimulatedClock';

const LEVEL_INTERVAL_MS = 50;
const WORD_MS = 300;

/** Drives an engine as a microphone and a recognizer would. */
export class CueHarness {
  clock = new SimulatedClock();
  engine = new CueEngine(this.clock);
  roomDb = -60;
  voiceDb = -25;
  hasLevels = true;
  transcript = '';
  cueReasons = [];
  spokenWordCount = 0;
  promptRequestCount = 0;

  constructor(microphone = {}) {
    Object.assign(this, microphone);
  }

  startLine(text, options = {}) {
    this.transcript = '';
    this.cueReasons = [];
    this.engine.startLine({
      text,
      language: 'en',
      onCue: reason => this.cueReasons.push(reason),
      onProgress: count => (this.spokenWordCount = count),
      onPromptRequest: () => this.promptRequestCount++,
      ...options,
    });
    return this;
  }

  emitSound(durationMs, levelDb = this.voiceDb) {
    for (
      let elapsedMs = 0;
      elapsedMs < durationMs;
      elapsedMs += LEVEL_INTERVAL_MS
    ) {
      this.clock.advanceBy(LEVEL_INTERVAL_MS);
      if (this.hasLevels) {
        this.engine.handleLevel(levelDb);
      }
    }
    return this;
  }

  emitSilence(durationMs) {
    return this.emitSound(durationMs, this.roomDb);
  }

  emitTranscript(transcript) {
    this.transcript = transcript;
    this.engine.handleTranscript(transcript);
    return this;
  }

  sayWords(text) {
    for (const word of text.split(' ')) {
      this.emitSound(WORD_MS).emitTranscript(`${this.transcript} ${word}`);
    }
    return this;
  }
}

/** Starts a line, and lets a second of the room be heard. */
export function startLine(text, options = {}, microphone = {}) {
  return new CueHarness(microphone).startLine(text, options).emitSilence(1000);
}
