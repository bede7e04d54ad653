import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { getFileStore } from '../../../src/services/media/mediaStores';
import {
  deleteOrphanedCues,
  listSyntheticKeys,
} from '../../../src/services/voices/syntheticFiles';
import { getSyntheticMediaKey } from '../../../src/types/voices';
import { openOfflineScript } from '../../support/offlineScript';

test('only the cues of scripts in the library stay on the phone', async () => {
  const { session, scriptId } = await openOfflineScript();
  Object.assign(session.devices, createMemoryMediaDevices());
  const keys = [scriptId, 'deleted'].map(id =>
    getSyntheticMediaKey(session.userId, { scriptId: id, text: 'March.' }),
  );
  await Promise.all(keys.map(key => getFileStore(session).writeText(key, '')));

  await deleteOrphanedCues(session);

  expect(await listSyntheticKeys(session)).toEqual([keys[0]]);
});
