import type { z } from 'zod';
import type { Character } from '../../types/script';
import {
  characterVoiceSchema,
  voiceChoiceSchema,
  type CharacterVoice,
} from '../../types/voices';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type CollectionDefinition,
} from '../sync/operations';

export function defineCharacterVoices(
  userId: string,
): CollectionDefinition<CharacterVoice> {
  return {
    key: 'voices',
    query: { path: `users/${userId}/voices` },
    schema: characterVoiceSchema,
  };
}

export function saveCharacterVoice(
  { userId, outbox }: Session,
  scriptId: string,
  character: Character,
  choice: z.input<typeof voiceChoiceSchema>,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(`Choose a voice for ${character.name}`, [
      createPatch(
        defineCharacterVoices(userId),
        `${scriptId}_${character.id}`,
        {
          ...voiceChoiceSchema.parse(choice),
          scriptId,
          characterId: character.id,
        },
      ),
    ]),
  );
}
