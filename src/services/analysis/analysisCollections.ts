import { adviceSchema, getAdvicePath, type Advice } from '../../types/advice';
import {
  analysisSchema,
  discardedReadingsSchema,
  getAnalysesPath,
  type Analysis,
  type DiscardedReadings,
} from '../../types/analysis';
import type { CollectionDefinition } from '../sync/operations';

export function defineAnalyses(
  userId: string,
  scriptId: string,
): CollectionDefinition<Analysis> {
  return {
    key: `scripts/${scriptId}/analyses`,
    query: { path: getAnalysesPath(userId, scriptId) },
    schema: analysisSchema,
  };
}

export function defineDiscardedReadings(
  userId: string,
  scriptId: string,
): CollectionDefinition<DiscardedReadings> {
  return {
    key: `scripts/${scriptId}/discardedReadings`,
    query: { path: `users/${userId}/progress/${scriptId}/discardedReadings` },
    schema: discardedReadingsSchema,
  };
}

export function defineAdvice(
  userId: string,
  scriptId: string,
): CollectionDefinition<Advice> {
  return {
    key: `scripts/${scriptId}/advice`,
    query: { path: getAdvicePath(userId, scriptId) },
    schema: adviceSchema,
  };
}
