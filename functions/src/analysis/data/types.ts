import type { AnalysisTopic, Reading } from '../../../../src/types/analysis';
import type { ENGLISH_READINGS } from './english/readings';

export type StructureFeature =
  | 'aside'
  | 'voiceOver'
  | 'soliloquy'
  | 'mirror'
  | 'counterQuestion'
  | 'shortAnswer'
  | 'longAnswer'
  | 'answer'
  | 'shortAfterLong'
  | 'interruption'
  | 'unfinished'
  | 'trailingOff'
  | 'pause'
  | 'openingDirection'
  | 'innerDirection'
  | 'closingDirection'
  | 'precedingAction'
  | 'questionSeries'
  | 'question'
  | 'exclamation'
  | 'longSpeech'
  | 'sceneOpening'
  | 'sceneEnding';

export type SpeechAct =
  | 'evasion'
  | 'denial'
  | 'agreement'
  | 'objection'
  | 'refusal'
  | 'command'
  | 'plea'
  | 'apology'
  | 'thanks'
  | 'assurance'
  | 'desire';

export type WordClass =
  | 'love'
  | 'marriage'
  | 'death'
  | 'money'
  | 'secrecy'
  | 'reputation'
  | 'feeling'
  | 'harshWord'
  | 'obligation'
  | 'absolute'
  | 'hedge';

export type WordFeature =
  SpeechAct | WordClass | 'turn' | 'vocative' | 'repetition' | 'echo';

export type Feature = StructureFeature | WordFeature;

/** What the detectors recognize in one language. */
export interface Lexicon {
  /** Each pattern matches the start of a sentence. */
  speechActs: Record<SpeechAct, RegExp>;
  wordClasses: Record<WordClass, RegExp>;
  /** Matches the conjunction at which a speech changes course. */
  turn: RegExp;
  /** Matches the part of a word that an apostrophe attaches to it. */
  clitic: RegExp;
  functionWords: ReadonlySet<string>;
  addressTerms: readonly string[];
  /** True where a final ellipsis, like a dash, marks a sentence that is cut short. */
  isEllipsisInterruption: boolean;
  asideDirection: RegExp;
  voiceOverDirection: RegExp;
  pauseDirection: RegExp;
  /** Captures the text from the addressee's name onwards. */
  addressDirection: RegExp;
  /** Matches a direction that gives the actor nothing to play. */
  technicalDirection: RegExp;
}

/** For each feature, the question that it raises on each topic that it bears on. */
export type FeatureForms<Key extends Feature> = Record<
  Key,
  Partial<Record<AnalysisTopic, string>>
>;

export type GeneralForms = Record<AnalysisTopic, readonly string[]>;

export type ActionId = keyof typeof ENGLISH_READINGS;

/** What an analysis can say in one language. */
export interface Phrasebook {
  language: string;
  featureForms: FeatureForms<Feature>;
  generalForms: GeneralForms;
  readings: Record<ActionId, Reading>;
}
