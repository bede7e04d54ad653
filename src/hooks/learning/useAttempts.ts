import { useMemo } from 'react';
import { z } from 'zod';
import {
  defineAnswers,
  defineAttempts,
} from '../../services/learning/progressCollections';
import type { CollectionState } from '../../services/sync/SyncedCollection';
import {
  answerInputSchema,
  type Answer,
  type AnswerInput,
  type Attempt,
} from '../../types/attempt';
import { useCollection } from '../useCollection';
import { useLocalValue, type StoredValueBinding } from '../useLocalValue';
import { useSession } from '../useServices';

const testPreferencesDefinition = {
  key: 'learning/testPreferences',
  schema: z.object({
    input: answerInputSchema.default('spoken'),
    holdsForPauses: z.boolean().default(false),
  }),
};

export type TestPreferences = StoredValueBinding<{
  input: AnswerInput;
  holdsForPauses: boolean;
}>;

export function useTestPreferences(): TestPreferences {
  return useLocalValue(testPreferencesDefinition);
}

/** A script's tests, oldest first. */
export function useAttempts(scriptId: string): {
  isLoaded: boolean;
  attempts: readonly Attempt[];
} {
  const { isLoaded, records } = useCollection(
    defineAttempts(useSession().userId, scriptId),
  );
  const attempts = useMemo(
    () => [...records].sort((a, b) => a.createdAt - b.createdAt),
    [records],
  );
  return { isLoaded, attempts };
}

export function useAnswers(
  scriptId: string,
  attemptId: string,
): CollectionState<Answer> {
  return useCollection(defineAnswers(useSession().userId, scriptId, attemptId));
}
