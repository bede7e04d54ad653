import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import maxBy from 'lodash/maxBy';
import { getSpokenText } from '../../memory/lineText';
import { getBaseLanguage } from '../../memory/readings';
import type { Recording } from '../../types/recording';
import type { ScriptContent } from '../../types/script';
import {
  MAX_SYNTHETIC_TEXT_LENGTH,
  getSyntheticMediaKey,
  voiceChoiceSchema,
  type CharacterVoice,
  type SyntheticCue,
  type VoiceChoice,
} from '../../types/voices';
import type { Step } from '../runningOrder';

interface RecordedSource {
  kind: 'recorded';
  recording: Recording;
}

export interface SyntheticSource {
  kind: 'synthetic';
  mediaKey: string;
  cue: SyntheticCue;
}

export type VoiceSource = RecordedSource | SyntheticSource;

interface CastingOptions {
  userId: string;
  content: ScriptContent;
  steps: readonly Step[];
  characterVoices: readonly CharacterVoice[];
  /** Only recordings that match their line's current words. */
  recordings: readonly Recording[];
  excludesMembers: boolean;
}

const OWN_CHOICE = voiceChoiceSchema.parse({ voiceType: 'own' });
const NEUTRAL_CHOICE = voiceChoiceSchema.parse({ voiceType: 'neutral' });

/** An excerpt's offset is estimated from its share of the text, so it starts this much earlier. */
const EXCERPT_MARGIN_MS = 500;

function trimToStep(
  recording: Recording,
  { line, spokenText }: Step,
): Recording {
  const { startMs, durationMs } = recording;
  const skippedShare = 1 - spokenText.length / getSpokenText(line.text).length;
  const skippedMs = Math.max(0, skippedShare * durationMs - EXCERPT_MARGIN_MS);
  return {
    ...recording,
    startMs: startMs + skippedMs,
    durationMs: durationMs - skippedMs,
  };
}

/** By character id: the user's own recordings, or else those of the member who has the most. */
function selectRecordedChoices({
  userId,
  content,
  recordings,
}: CastingOptions): Record<string, VoiceChoice> {
  const recordedCues = recordings.flatMap(({ lineId, authorId }) =>
    (content.linesById.get(lineId)?.characterIds ?? []).map(characterId => ({
      characterId,
      authorId,
    })),
  );
  return mapValues(groupBy(recordedCues, 'characterId'), cues => {
    const countsByAuthorId = countBy(cues, 'authorId');
    if (userId in countsByAuthorId) {
      return OWN_CHOICE;
    }
    const voiceMemberId = maxBy(
      Object.keys(countsByAuthorId),
      authorId => countsByAuthorId[authorId],
    );
    return voiceChoiceSchema.parse({ voiceType: 'member', voiceMemberId });
  });
}

/** Decides which voice speaks each step of one running order. */
export class Casting {
  /** Every step belongs to one character, whom the actor plays. */
  readonly isMonologue: boolean;
  private readonly choicesByCharacterId: ReadonlyMap<string, VoiceChoice>;
  private readonly recordingsByLineId: Record<string, Recording[]>;
  private readonly recordedChoices: Record<string, VoiceChoice>;

  constructor(private readonly options: CastingOptions) {
    const { content, steps, characterVoices, recordings } = options;
    this.isMonologue = steps.every(
      step => step.isMine && step.speakerName === steps[0]?.speakerName,
    );
    this.choicesByCharacterId = new Map(
      characterVoices
        .filter(({ scriptId }) => scriptId === content.script.id)
        .map(voice => [voice.characterId, voice]),
    );
    this.recordingsByLineId = groupBy(recordings, 'lineId');
    this.recordedChoices = selectRecordedChoices(options);
  }

  /** Without a saved choice, recordings play where there are any. */
  getChoice(characterId: string): VoiceChoice {
    const defaultChoice = this.isMonologue
      ? OWN_CHOICE
      : (this.recordedChoices[characterId] ?? NEUTRAL_CHOICE);
    return this.choicesByCharacterId.get(characterId) ?? defaultChoice;
  }

  /** A joint speech takes the voice of its first speaker. */
  getStepChoice({ line }: Step): VoiceChoice {
    return this.getChoice(line.characterIds[0] ?? '');
  }

  /** The recordings of a step's line, by any author. */
  listRecordings({ line }: Step): readonly Recording[] {
    return this.recordingsByLineId[line.id] ?? [];
  }

  findOwnRecording(step: Step): Recording | undefined {
    return this.findRecording(step, OWN_CHOICE);
  }

  isSynthetic(
    step: Step,
    choice: VoiceChoice = this.getStepChoice(step),
  ): boolean {
    const isUnrecordedMonologue =
      this.isMonologue &&
      choice.voiceType === 'own' &&
      !this.findOwnRecording(step);
    return (
      (choice.voiceType === 'synthetic' || isUnrecordedMonologue) &&
      step.spokenText.length <= MAX_SYNTHETIC_TEXT_LENGTH
    );
  }

  /** Returns null when the neutral voice speaks the step. */
  selectSource(
    step: Step,
    choice: VoiceChoice = this.getStepChoice(step),
  ): VoiceSource | null {
    if (this.isSynthetic(step, choice)) {
      const { userId, content } = this.options;
      const cue = {
        scriptId: content.script.id,
        text: step.spokenText,
        language: getBaseLanguage(content.script.language),
        voiceId: choice.syntheticVoiceId,
      };
      const mediaKey = getSyntheticMediaKey(userId, cue);
      return { kind: 'synthetic', mediaKey, cue };
    }
    const recording = this.findRecording(step, choice);
    return recording
      ? { kind: 'recorded', recording: trimToStep(recording, step) }
      : null;
  }

  findRecording(
    step: Step,
    { voiceType, voiceMemberId }: VoiceChoice = this.getStepChoice(step),
  ): Recording | undefined {
    const { userId, excludesMembers } = this.options;
    return this.listRecordings(step).find(({ authorId }) =>
      voiceType === 'member'
        ? authorId === voiceMemberId && !excludesMembers
        : authorId === userId && voiceType === 'own',
    );
  }
}
