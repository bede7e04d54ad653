import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';
import { defineCallable } from './callable';
import { mediaKeySchema } from './media';
import { idSchema, syncedRecordSchema } from './records';

const voiceTypeSchema = z.enum([
  'own',
  'member',
  'synthetic',
  'neutral',
  'live',
]);
export type VoiceType = z.infer<typeof voiceTypeSchema>;

/** Every speech engine maps these ids to speakers of its own. */
export const syntheticVoiceIdSchema = z.enum([
  'lowMale',
  'highMale',
  'lowFemale',
  'highFemale',
]);
export type SyntheticVoiceId = z.infer<typeof syntheticVoiceIdSchema>;

export const voiceChoiceSchema = z.object({
  voiceType: voiceTypeSchema,
  /** Set when `voiceType` is `member`. */
  voiceMemberId: z.string().nullable().default(null),
  syntheticVoiceId: syntheticVoiceIdSchema.default('lowMale'),
});
export type VoiceChoice = z.infer<typeof voiceChoiceSchema>;

/** `users/{uid}/voices/{scriptId}_{characterId}`: who speaks one character for one user. */
export const characterVoiceSchema = syncedRecordSchema.extend({
  ...voiceChoiceSchema.shape,
  scriptId: z.string(),
  characterId: z.string(),
});
export type CharacterVoice = z.infer<typeof characterVoiceSchema>;

/** Nearly three minutes of speech. */
export const MAX_SYNTHETIC_TEXT_LENGTH = 2500;

export const synthesizeCueCallable = defineCallable({
  name: 'synthesizeCue',
  request: z.object({
    /** The audio is deleted with this script, which need not be uploaded yet. */
    scriptId: idSchema,
    text: z
      .string()
      .max(MAX_SYNTHETIC_TEXT_LENGTH)
      .regex(/[\p{L}\p{N}]/u),
    /** ISO 639 code, without a region. */
    language: z.string().max(35),
    voiceId: syntheticVoiceIdSchema,
  }),
  response: z.object({ mediaKey: mediaKeySchema, audioBase64: z.string() }),
  refusals: {
    'voice-time-used': 'Your synthetic voice time is used up.',
    'language-unsupported':
      "The synthetic voice can't speak this script's language.",
    'speech-too-long': 'This speech is too long for the synthetic voice.',
  },
});
export type SyntheticCue = z.infer<typeof synthesizeCueCallable.request>;

const CUE_ID_NAMESPACE = '5c0f3d0e-7b1a-4f56-9a53-1d6f0c2b8e41';

/** The app and the server derive the same id, so the app finds a stored cue offline. */
export function getSyntheticCueId({
  text,
  language,
  voiceId,
}: SyntheticCue): string {
  return createNameBasedId(
    JSON.stringify([voiceId, language, text]),
    CUE_ID_NAMESPACE,
  );
}

export function getSyntheticKeyPrefix(
  userId: string,
  scriptId: string,
): string {
  return `${userId}/synthetic/${scriptId}.`;
}

export function getSyntheticMediaKey(
  userId: string,
  cue: SyntheticCue,
): string {
  return `${getSyntheticKeyPrefix(userId, cue.scriptId)}${getSyntheticCueId(cue)}.mp3`;
}
