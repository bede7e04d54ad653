import { millisecondsInDay } from 'date-fns/constants';
import type { VideoClip } from '../../device/tapeDevices';
import type { Role, ScriptContent } from '../../types/script';
import {
  takeSchema,
  type Take,
  type TakeDetails,
  type TapeTarget,
} from '../../types/take';
import { deleteMedia } from '../media/mediaQueue';
import { resolveMediaUri } from '../media/resolveMedia';
import type { Session } from '../session/Session';
import {
  createPatch,
  createWriteOperation,
  type CollectionDefinition,
  type NewOperation,
} from '../sync/operations';

export const DISCARD_RETENTION_DAYS = 7;

export function defineTakes(userId: string): CollectionDefinition<Take> {
  return {
    key: 'takes',
    query: { path: `users/${userId}/takes` },
    schema: takeSchema,
  };
}

export function isSlate({ sceneId }: Pick<Take, 'sceneId'>): boolean {
  return sceneId === null;
}

export function isDiscarded({ discardedAt }: Take): boolean {
  return discardedAt !== null;
}

export function isDiscardExpired({ discardedAt }: Take, now: number): boolean {
  return (
    now - (discardedAt ?? now) > DISCARD_RETENTION_DAYS * millisecondsInDay
  );
}

export function createTakeDetails(
  { script, scenes }: ScriptContent,
  role: Role,
  target: TapeTarget,
  isPortrait: boolean,
): TakeDetails {
  const sceneId = target.isSlate ? null : target.sceneId;
  return {
    scriptId: script.id,
    sceneId,
    scriptTitle: script.title,
    sceneHeading: scenes.find(({ id }) => id === sceneId)?.heading ?? '',
    roleName: role.label,
    isPortrait,
  };
}

export function formatTakeName(take: Pick<Take, 'sceneId' | 'number'>): string {
  return `${isSlate(take) ? 'Slate' : 'Take'} ${take.number}`;
}

export function getTrimmedDurationMs(take: Take): number {
  return take.trimEndMs - take.trimStartMs;
}

export function getNextTakeNumber(
  takes: readonly Take[],
  { scriptId, sceneId }: TakeDetails,
): number {
  const numbers = takes
    .filter(take => take.scriptId === scriptId && take.sceneId === sceneId)
    .map(take => take.number);
  return Math.max(0, ...numbers) + 1;
}

/** Resolves to the trimmed part of the take, after downloading its file if the phone lacks it. */
export async function resolveTakeClip(
  session: Session,
  take: Take,
): Promise<VideoClip> {
  return {
    uri: await resolveMediaUri(session, take.mediaKey, { keepOffline: true }),
    startMs: take.trimStartMs,
    endMs: take.trimEndMs,
  };
}

export function createTakeWrite(
  userId: string,
  take: Pick<Take, 'id' | 'sceneId' | 'number' | 'scriptTitle'>,
  fields: Partial<Take>,
): NewOperation {
  const summary = `Save ${formatTakeName(take)} of “${take.scriptTitle}”`;
  return createWriteOperation(
    fields.note ? `${summary}: ${fields.note}` : summary,
    [createPatch(defineTakes(userId), take.id, fields)],
  );
}

export function updateTake(
  { userId, outbox }: Session,
  take: Take,
  fields: Partial<Take>,
): Promise<void> {
  return outbox.enqueue(createTakeWrite(userId, take, fields));
}

/** Deletes the files for good, from the phone and the MediaStore. */
export async function deleteTakes(
  session: Session,
  takes: readonly Take[],
): Promise<void> {
  for (const take of takes) {
    await deleteMedia(session, take.mediaKey);
    await updateTake(session, take, { isDeleted: true, note: '' });
  }
}
