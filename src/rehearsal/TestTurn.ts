import type { CuedLine } from '../memory/fingerprint';
import { getSpokenText } from '../memory/lineText';
import { tokenizeWords } from '../memory/words';
import type { Unsubscribe } from '../types/clock';
import type { MicrophoneError } from '../types/speech';
import { watchPlayback } from './createPlayback';
import { EchoFilter } from './cue/EchoFilter';
import { getCueExcerpt } from './cueExcerpt';
import type { LineListener } from './LineListener';
import type { PartnerVoice } from './PartnerVoice';

interface TestTurnOptions extends CuedLine {
  language: string;
  holdsForPauses: boolean;
  /** The actor has just said the cue, which was their own line. */
  isCueSaid: boolean;
  /** This line is the cue for the next one tested. */
  isFollowedByOwnLine: boolean;
  voice: Pick<PartnerVoice, 'play'>;
  listener: LineListener;
  /** Called with an empty transcript when listening starts. */
  onTranscript(transcript: string): void;
  onAnswer(transcript: string): void;
  onError(error: MicrophoneError): void;
}

/** One line of a spoken test: plays the end of its cue, then listens for the answer. */
export class TestTurn {
  private transcript = '';
  private isAnswered = false;
  private stopCue: Unsubscribe | undefined;

  constructor(private readonly options: TestTurnOptions) {}

  run(): void {
    const { cue, isCueSaid, voice, listener, onError } = this.options;
    if (!cue || isCueSaid) {
      this.startListening();
      return;
    }
    listener.stop();
    const playback = voice.play(
      {
        line: cue,
        speakerName: '',
        isMine: false,
        spokenText: getCueExcerpt(getSpokenText(cue.text)),
        isExcerpt: true,
        leadInLines: [],
      },
      { rate: 1, volume: 1 },
    );
    // The cue is on screen too, so a voice that fails does not stop the test.
    this.stopCue = watchPlayback(playback, result =>
      result === 'interrupted' ? onError('interrupted') : this.startListening(),
    );
  }

  /** Answers with what has been heard so far. */
  finish(): void {
    this.stop();
    this.reportAnswer();
  }

  /** After an answer the microphone may stay open, for an actor who runs on. */
  stop(): void {
    this.stopCue?.();
    if (!this.isAnswered) {
      this.options.listener.stop();
    }
  }

  private startListening(): void {
    const { line, cue, language, listener, onTranscript, onError } =
      this.options;
    const previousText = cue && getSpokenText(cue.text);
    const echoFilter = new EchoFilter(
      previousText ?? '',
      tokenizeWords(line.text, language),
      language,
    );
    // The end of the cue would otherwise be scored as added words.
    const removeEcho = (transcript: string): string => {
      const words = tokenizeWords(transcript, language);
      const firstWord = words[echoFilter.countEchoWords(words, false)];
      return firstWord ? transcript.slice(firstWord.start) : '';
    };
    onTranscript('');
    listener.startLine({
      text: line.text,
      language,
      holdsForPauses: this.options.holdsForPauses,
      isFollowedByOwnLine: this.options.isFollowedByOwnLine,
      previousText,
      onError,
      onTranscript: transcript => {
        this.transcript = removeEcho(transcript);
        onTranscript(this.transcript);
      },
      // A cough or a door is no answer.
      onCue: () =>
        this.transcript === '' ? this.startListening() : this.reportAnswer(),
      onPromptRequest: () => {
        const promptWord = tokenizeWords(this.transcript, language).at(-1);
        this.transcript = this.transcript.slice(0, promptWord?.start);
        this.finish();
      },
    });
  }

  private reportAnswer(): void {
    if (!this.isAnswered) {
      this.isAnswered = true;
      this.options.onAnswer(this.transcript);
    }
  }
}
