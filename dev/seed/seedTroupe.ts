import { createCastingOperation } from '../../src/services/troupes/castingPublisher';
import { postComment } from '../../src/services/troupes/comments';
import { troupesModule } from '../../src/services/troupes/troupesModule';
import { buildTroupe } from '../headless/buildTroupe';
import {
  openHeadlessSession,
  waitForEmptyOutbox,
} from '../headless/headlessSession';
import { TEST_LOGINS } from './logins';
import type { SeedContext } from './SeedContext';

const INES_CHARACTER_ID = 'c1';
const COMMENTS_BY_LINE_ID = {
  l3: 'Take your time with the envelopes. Let her count them.',
  l12: 'Shall we try this one without looking at each other?',
};

/** Puts both test logins in one troupe, with a shared script and feedback on it. */
export async function seedTroupe({
  free,
  pro,
  proScriptId: scriptId,
}: SeedContext): Promise<void> {
  const { troupeId } = await buildTroupe(pro, [free], {
    name: 'Sample Troupe',
    scriptId,
  });
  const author = await openHeadlessSession(TEST_LOGINS.pro, {
    extraModules: [troupesModule],
  });
  for (const [lineId, body] of Object.entries(COMMENTS_BY_LINE_ID)) {
    await postComment(author, { troupeId, scriptId, lineId }, body);
  }
  await author.outbox.enqueue(
    createCastingOperation(author.userId, scriptId, [INES_CHARACTER_ID]),
  );
  await waitForEmptyOutbox(author);
  await author.dispose();
}
