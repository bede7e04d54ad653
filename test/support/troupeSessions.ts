import { disableNetwork } from 'firebase/firestore';
import { buildTroupe } from '../../dev/headless/buildTroupe';
import { defineScriptContent } from '../../src/services/scripts/scriptCollections';
import { loadScriptContent } from '../../src/services/scripts/scriptContent';
import { troupesModule } from '../../src/services/troupes/troupesModule';
import { createTestUser, uploadTestScript, waitForAssertion } from './sessions';

/** Simulated phones in one troupe, each with the first one's script open. */
export async function createTroupeSessions(memberCount: number) {
  const sessions = await Promise.all(
    Array.from({ length: memberCount }, () =>
      createTestUser({ extraModules: [troupesModule] }),
    ),
  );
  const [owner, ...members] = sessions;
  const scriptId = await uploadTestScript(owner);
  const { troupeId } = await buildTroupe(owner, members, { scriptId });
  for (const session of sessions) {
    await waitForAssertion(async () =>
      expect(
        (await loadScriptContent(session, scriptId))?.script.troupeId,
      ).toBe(troupeId),
    );
    session.store.getCollection(defineScriptContent(scriptId).lines).retain();
  }
  return { sessions, troupeId, scriptId };
}

/** Going offline stops the listeners too. The session restarts them when it is back online. */
export async function setOnline(session, isOnline: boolean) {
  session.devices.connectivity.setOnline(isOnline);
  if (!isOnline) {
    await disableNetwork(session.firebase.firestore);
  }
}
