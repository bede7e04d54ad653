import { createCoreContext } from '../../functions/src/shared/createCoreContext';
import { addStarterScene } from '../../src/services/scripts/addStarterScene';
import { createScript } from '../../src/services/scripts/createScript';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
} from '../headless/headlessSession';
import { TEST_LOGINS } from './logins';
import { SAMPLE_SCRIPT } from './sampleScript';
import { seedFeed } from './seedFeed';
import { seedPlans } from './seedPlans';
import { seedTroupe } from './seedTroupe';

/** Creates the test logins and their sample data, unless an earlier run did. */
export async function seedEmulators(): Promise<void> {
  const admin = createCoreContext();
  const marker = admin.firestore.doc('development/seed');
  if ((await marker.get()).exists) {
    return;
  }
  await marker.set({ seededAt: admin.now() });

  const free = await openHeadlessSession(TEST_LOGINS.free, {
    isNewAccount: true,
  });
  const pro = await openHeadlessSession(TEST_LOGINS.pro, {
    isNewAccount: true,
  });
  await addStarterScene(free, 'Robin');
  const proScriptId = await createScript(pro, SAMPLE_SCRIPT, ['Ines']);
  await waitForEmptyOutbox(pro);
  for (const seedFeature of [seedPlans, seedTroupe, seedFeed]) {
    await seedFeature({ admin, free, pro, proScriptId });
  }
  for (const session of [free, pro]) {
    await waitForEmptyOutbox(session);
    await session.dispose();
  }
}
