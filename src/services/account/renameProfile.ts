import { toSearchText } from '../../types/account';
import type { Session } from '../session/Session';
import { createPatch, createWriteOperation } from '../sync/operations';
import { defineProfileCollection } from './accountRecords';

export function renameProfile(
  { userId, outbox }: Session,
  displayName: string,
): Promise<void> {
  return outbox.enqueue(
    createWriteOperation(`Change your name to ${displayName}`, [
      createPatch(defineProfileCollection(userId), userId, {
        displayName,
        searchName: toSearchText(displayName),
      }),
    ]),
  );
}
