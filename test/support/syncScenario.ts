import fc from 'fast-check';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { waitForEmptyOutbox } from '../../dev/headless/headlessSession';
import {
  changeLine,
  cutLine,
  insertLine,
  moveLine,
} from '../../src/services/editing/lineChanges';
import { createScript } from '../../src/services/scripts/createScript';
import { editScript } from '../../src/services/scripts/editScript';
import { defineScriptContent } from '../../src/services/scripts/scriptCollections';
import { loadScriptContent } from '../../src/services/scripts/scriptContent';
import { FaultyPhone } from './FaultyPhone';
import { SHORT_SCRIPT } from './scripts';

const STEP_TYPES = [
  'edit',
  'edit',
  'insert',
  'cut',
  'move',
  'toggleNetwork',
  'loseReply',
  'crashAfterWrites',
  'restart',
  'wait',
];

export const scenarioArbitrary = fc.array(
  fc.record({ type: fc.constantFrom(...STEP_TYPES), number: fc.nat(5) }),
  {
    minLength: 8,
    maxLength: 24,
  },
);

const pickComparedFields = ({ text, order, sceneId, version }) => ({
  text,
  order,
  sceneId,
  version,
});
const indexLiveLines = lines =>
  Object.fromEntries(
    lines
      .filter(line => !line.isDeleted)
      .map(line => [line.id, pickComparedFields(line)]),
  );

function createChange(content, { type, number }, stepIndex) {
  const line = content.lines[number % content.lines.length];
  if (type === 'insert' || !line) {
    return insertLine(content, { sceneId: 's1', index: 0 }, `new${stepIndex}`, {
      kind: 'action',
      characterIds: [],
      text: 'Added',
    });
  }
  if (type === 'move') {
    return moveLine(content, line, { sceneId: 's2', index: number });
  }
  return type === 'cut'
    ? cutLine(line)
    : changeLine(line, { text: `${line.text} ${stepIndex}` });
}

/** Plays `steps`, lets the phone recover, and returns the expected, phone and server lines. */
export async function runSyncScenario(
  userId: string,
  server,
  steps,
  wait = yieldToEventLoop,
) {
  const phone = new FaultyPhone(userId, server);
  await phone.restart();
  const scriptId = await createScript(phone.run.session, SHORT_SCRIPT, []);
  const { lines: linesDefinition } = defineScriptContent(scriptId);
  const expectedLines = new Map(
    (await loadScriptContent(phone.run.session, scriptId)).linesById,
  );

  for (const [stepIndex, step] of steps.entries()) {
    if (step.type === 'restart' || phone.run.remainingWriteCount === 0) {
      await phone.restart();
    }
    const { session } = phone.run;
    if (step.type === 'toggleNetwork') {
      phone.isOnline = !phone.isOnline;
    } else if (step.type === 'loseReply') {
      phone.lostReplyCount++;
    } else if (step.type === 'crashAfterWrites') {
      phone.run.remainingWriteCount = step.number;
    } else if (step.type === 'wait') {
      await wait();
    } else if (step.type !== 'restart') {
      const content = await loadScriptContent(session, scriptId);
      if (content.script.isUploaded) {
        session.store.getCollection(linesDefinition).retain();
      }
      const change = createChange(content, step, stepIndex);
      const isConfirmed = await editScript(session, content.script, 'Edit', [
        change,
      ]).then(
        () => true,
        () => false,
      );
      if (isConfirmed) {
        const previous = expectedLines.get(change.id);
        // The version counts applications, so it exposes an edit that was applied twice.
        expectedLines.set(change.id, {
          ...previous,
          ...change.fields,
          id: change.id,
          version: (previous?.version ?? 0) + 1,
        });
      }
    }
  }

  phone.isOnline = true;
  await phone.restart();
  await waitForEmptyOutbox(phone.run.session);
  phone.isOnline = false;
  await phone.restart();
  const phoneLines = (await loadScriptContent(phone.run.session, scriptId))
    .lines;
  phone.stop();
  return {
    expected: indexLiveLines([...expectedLines.values()]),
    phone: indexLiveLines(phoneLines),
    server: indexLiveLines(await server.read(linesDefinition.query)),
  };
}
