import fc from 'fast-check';
import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import {
  changeLine,
  cutLine,
  insertLine,
  moveLine,
} from '../../src/services/editing/lineChanges';
import { editScript } from '../../src/services/scripts/editScript';
import { loadScriptContent } from '../../src/services/scripts/scriptContent';
import { defineConflictRevisions } from '../../src/services/troupes/conflictNotices';
import { lineSchema } from '../../src/types/script';
import { waitForAssertion } from '../support/sessions';
import { createTroupeSessions, setOnline } from '../support/troupeSessions';

const STEP_COUNT = 40;

const stepArbitrary = fc.record({
  memberIndex: fc.nat(2),
  type: fc.constantFrom(
    'edit',
    'edit',
    'edit',
    'edit',
    'insert',
    'move',
    'cut',
    'toggleNetwork',
    'toggleNetwork',
    'flush',
  ),
  lineIndex: fc.nat(2),
});

function createChange(content, { type, lineIndex }, stepIndex) {
  const line = content.lines[lineIndex];
  const text = `Text of step ${stepIndex}`;
  if (type === 'insert' || !line) {
    return insertLine(content, { sceneId: 's1', index: 0 }, `new${stepIndex}`, {
      kind: 'action',
      characterIds: [],
      text,
    });
  }
  if (type === 'move') {
    return moveLine(content, line, { sceneId: 's2', index: 0 });
  }
  return type === 'cut' ? cutLine(line) : changeLine(line, { text });
}

/** Plays `steps`, brings everyone online, and returns each text that a line ever had. */
async function runSteps(sessions, scriptId, steps) {
  const { lines } = await loadScriptContent(sessions[0], scriptId);
  const writtenTexts = lines.map(({ id, text }) => ({ lineId: id, text }));
  for (const [stepIndex, step] of steps.entries()) {
    const session = sessions[step.memberIndex];
    const isOnline = session.devices.connectivity.isOnline();
    if (step.type === 'toggleNetwork') {
      await setOnline(session, !isOnline);
    } else if (step.type === 'flush') {
      await (isOnline && waitForEmptyOutbox(session));
    } else {
      const content = await loadScriptContent(session, scriptId);
      const change = createChange(content, step, stepIndex);
      await editScript(session, content.script, 'Edit', [change]);
      if (change.fields.text) {
        writtenTexts.push({ lineId: change.id, text: change.fields.text });
      }
    }
  }
  await Promise.all(sessions.map(session => setOnline(session, true)));
  await Promise.all(sessions.map(waitForEmptyOutbox));
  return writtenTexts;
}

describe.each([8, 21, 34])(
  'three members editing on and off line, seed %i',
  seed => {
    let sessions, scriptId, writtenTexts, serverLines, revisions;

    beforeAll(async () => {
      ({ sessions, scriptId } = await createTroupeSessions(3));
      await setOnline(sessions[2], false);
      writtenTexts = await runSteps(
        sessions,
        scriptId,
        fc.sample(stepArbitrary, { seed, numRuns: STEP_COUNT }),
      );
      serverLines = await sessions[0].backend.read({
        path: `scripts/${scriptId}/lines`,
      });
      revisions = await sessions[0].backend.read({
        path: `scripts/${scriptId}/revisions`,
      });
    }, 180000);

    test("every copy equals the server's", async () => {
      const expected = new Map(
        serverLines
          .filter(line => !line.isDeleted)
          .map(line => [line.id, lineSchema.parse(line)]),
      );
      // A line that was never edited keeps an updatedAt of 0 on the phone that imported it.
      expected.forEach(line =>
        Object.assign(line, { updatedAt: expect.any(Number) }),
      );
      for (const session of sessions) {
        await waitForAssertion(async () =>
          expect(
            (await loadScriptContent(session, scriptId)).linesById,
          ).toEqual(expected),
        );
      }
    });

    test("every text is in its line or in that line's history", () => {
      const storedTexts = [
        ...serverLines.map(({ id, text }) => ({ lineId: id, text })),
        ...revisions.map(({ lineId, text }) => ({ lineId, text })),
      ];
      expect(storedTexts).toEqual(expect.arrayContaining(writtenTexts));
    });

    test('the author of each text that lost a conflict has a notice', async () => {
      const conflicts = revisions.filter(({ reason }) => reason !== 'replaced');
      expect(conflicts.length).toBeGreaterThan(0);
      for (const { userId, store } of sessions) {
        const expectedIds = conflicts
          .filter(({ authorId }) => authorId === userId)
          .map(({ id }) => id);
        await waitForAssertion(async () => {
          const { recordsById } = await store.loadCollection(
            defineConflictRevisions(userId, scriptId),
          );
          expect(new Set(recordsById.keys())).toEqual(new Set(expectedIds));
        });
      }
    });
  },
);
