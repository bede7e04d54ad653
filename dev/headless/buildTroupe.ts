import type { Session } from '../../src/services/session/Session';
import { createTroupe, joinTroupe } from '../../src/services/troupes/troupes';
import { shareScriptCallable, troupeSchema } from '../../src/types/troupe';

/** Creates a troupe through the callables. `scriptId` names an uploaded script of `owner` to share. */
export async function buildTroupe(
  owner: Session,
  members: readonly Session[],
  {
    name = 'Tuesday Players',
    scriptId,
  }: { name?: string; scriptId?: string } = {},
): Promise<{ troupeId: string; inviteCode: string }> {
  const troupeId = owner.devices.createId();
  await createTroupe(owner, troupeId, name);
  const [document] = await owner.backend.read({
    path: 'troupes',
    documentId: troupeId,
  });
  const { inviteCode } = troupeSchema.parse(document);
  for (const member of members) {
    await joinTroupe(member, inviteCode);
  }
  if (scriptId !== undefined) {
    await owner.backend.call(shareScriptCallable, { scriptId, troupeId });
  }
  return { troupeId, inviteCode };
}
