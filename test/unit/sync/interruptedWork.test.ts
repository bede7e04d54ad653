import range from 'lodash/range';
import { waitForEmptyOutbox } from '../../../dev/headless/headlessSession';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { saveAnswer } from '../../../src/services/learning/attempts';
import { loadPart } from '../../../src/services/learning/loadPart';
import { mediaModule } from '../../../src/services/media/mediaModule';
import { createScript } from '../../../src/services/scripts/createScript';
import { loadScriptContent } from '../../../src/services/scripts/scriptContent';
import { TransientError } from '../../../src/types/errors';
import { FaultyPhone } from '../../support/FaultyPhone';
import { InMemoryBackend } from '../../support/InMemoryBackend';
import { saveTestRecording } from '../../support/recordings';
import { SHORT_SCRIPT, generateScript } from '../../support/scripts';
import { flushFileOperations, readTextUri } from '../../support/takes';

/** A fault starts after this many requests or storage writes, or after any fewer. */
const FAULT_POINT_COUNT = 16;

const FAULTS = {
  'the server stops': ({ network }, count) => {
    network.remainingRequestCount = count;
  },
  'replies are lost': ({ network }, count) => {
    network.remainingReplyCount = count;
  },
  'the app is killed': ({ phone }, count) => {
    phone.run.remainingWriteCount = count;
  },
};

async function startEnvironment() {
  const server = new InMemoryBackend('ana');
  const hostedFiles = new Map();
  const network = {
    remainingRequestCount: Infinity,
    remainingReplyCount: Infinity,
  };
  const sendOverNetwork =
    send =>
    async (...args) => {
      if (network.remainingRequestCount-- <= 0) {
        throw new TransientError('The server is down');
      }
      const response = await send(...args);
      if (network.remainingReplyCount-- <= 0) {
        throw new TransientError('The reply was lost');
      }
      return response;
    };
  const mediaStore = {
    put: sendOverNetwork(async (key, { uri }) =>
      hostedFiles.set(key, await readTextUri(uri)),
    ),
    delete: sendOverNetwork(key => hostedFiles.delete(key)),
  };
  const phone = new FaultyPhone(
    'ana',
    {
      call: sendOverNetwork(server.call.bind(server)),
      write: sendOverNetwork(server.write.bind(server)),
      read: sendOverNetwork(server.read.bind(server)),
      listen: server.listen.bind(server),
    },
    {
      devices: {
        ...createMemoryMediaDevices(),
        openMediaStore: () => mediaStore,
      },
      modules: [mediaModule],
    },
  );
  await phone.restart();
  const scriptId = await createScript(phone.run.session, SHORT_SCRIPT, ['Ana']);
  await waitForEmptyOutbox(phone.run.session);
  return { server, hostedFiles, network, phone, scriptId };
}

/** Runs `job` once for each fault point, and yields the state after a restart on a working network. */
async function* interruptJob(injectFault, job) {
  for (const faultPoint of range(FAULT_POINT_COUNT)) {
    const environment = await startEnvironment();
    const { phone, network, scriptId } = environment;
    const confirmedResults = [];
    injectFault(environment, faultPoint);
    await job(phone.run.session, scriptId, confirmedResults).catch(error =>
      expect(error.code).toBe('storage-failed'),
    );
    await flushFileOperations();

    phone.stop();
    Object.assign(network, {
      remainingRequestCount: Infinity,
      remainingReplyCount: Infinity,
    });
    await phone.restart();
    await waitForEmptyOutbox(phone.run.session);
    phone.stop();
    yield { ...environment, confirmedResults };
  }
}

describe.each(Object.entries(FAULTS))(
  'at whatever point %s',
  (_, injectFault) => {
    test('a confirmed import arrives whole, and any other not at all', async () => {
      const importPlay = async (session, _scriptId, playIds) => {
        playIds.push(await createScript(session, generateScript(160), []));
      };

      for await (const {
        server,
        phone,
        scriptId,
        confirmedResults,
      } of interruptJob(injectFault, importPlay)) {
        expect(await server.read({ path: 'scripts' })).toMatchObject(
          [scriptId, ...confirmedResults].map(id => ({ id, isUploaded: true })),
        );
        for (const playId of confirmedResults) {
          const content = await loadScriptContent(phone.run.session, playId);
          expect(content.lines).toHaveLength(160);
          expect(
            await server.read({ path: `scripts/${playId}/lines` }),
          ).toHaveLength(160);
        }
      }
    });

    test('each confirmed test answer counts once', async () => {
      const attempt = {
        id: 'a1',
        scope: { kind: 'script' },
        label: 'All',
        createdAt: 1,
        lineCount: 3,
        isFinished: false,
      };
      const answerLines = async (session, scriptId, lineIds) => {
        for (const lineId of ['l2', 'l7']) {
          const part = await loadPart(session, scriptId);
          const line = part.content.linesById.get(lineId);
          await saveAnswer(session, part, attempt, line, {
            answerText: line.text,
            input: 'typed',
          });
          lineIds.push(lineId);
        }
      };

      for await (const { server, scriptId, confirmedResults } of interruptJob(
        injectFault,
        answerLines,
      )) {
        const path = `users/ana/progress/${scriptId}`;
        const [storedAttempt] = await server.read({ path: `${path}/attempts` });
        expect(storedAttempt?.answerCount ?? 0).toBe(confirmedResults.length);
        expect(
          await server.read({ path: `${path}/lineProgress` }),
        ).toMatchObject(
          confirmedResults.map(id => ({ id, highScoreStreak: 1 })),
        );
      }
    });

    test('a confirmed recording is uploaded with its audio', async () => {
      const recordLine = async (session, scriptId, recordings) => {
        recordings.push(await saveTestRecording(session, scriptId, 'my voice'));
      };

      for await (const {
        server,
        hostedFiles,
        scriptId,
        confirmedResults,
      } of interruptJob(injectFault, recordLine)) {
        const mediaKeys = confirmedResults.map(({ mediaKey }) => mediaKey);
        expect([...hostedFiles]).toEqual(
          mediaKeys.map(key => [key, 'my voice']),
        );
        expect(
          await server.read({ path: `scripts/${scriptId}/recordings` }),
        ).toMatchObject(mediaKeys.map(uploadedKey => ({ uploadedKey })));
      }
    });
  },
);
