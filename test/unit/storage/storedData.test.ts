import mapValues from 'lodash/mapValues';
import {
  createMemoryDevices,
  createMemoryStorage,
} from '../../../dev/headless/memoryDevices';
import { createMemoryMediaDevices } from '../../../dev/headless/memoryMedia';
import { getFileStore } from '../../../src/services/media/mediaStores';
import { openSession } from '../../../src/services/session/openSession';
import { sessionModules } from '../../../src/services/session/sessionModules';
import { TransientError } from '../../../src/types/errors';
import { SimulatedClock } from '../../support/SimulatedClock';
import {
  listCollections,
  listLocalValues,
} from '../../support/storedData/definitions';
import sample from './fixtures/storedDataV1.json';

const { ids } = sample;
const ACCOUNT_PREFIX = `cuelight/accounts/${ids.userId}/`;
const collections = listCollections(ids);
const localValues = listLocalValues(ids);

function createPhone(storedValues = sample.phone) {
  return createMemoryDevices({
    ...createMemoryMediaDevices(),
    storage: createMemoryStorage(new Map(Object.entries(storedValues))),
    clock: new SimulatedClock(),
  });
}

/** Starts every module without a server, and loads all that a screen can read. */
async function loadAccount(devices, userId = ids.userId) {
  const reject = () => Promise.reject(new TransientError('offline'));
  const backend = {
    call: reject,
    read: reject,
    write: reject,
    listen: () => () => {},
  };
  const session = await openSession({
    userId,
    devices,
    backend,
    modules: sessionModules,
  });
  session.outbox.stop();
  const records = {};
  for (const definition of collections) {
    records[definition.key] = (
      await session.store.loadCollection(definition)
    ).records;
  }
  const values = {};
  for (const [definition] of localValues) {
    const storedValue = session.localValues.getValue(definition);
    await storedValue.loaded;
    values[definition.key] = storedValue.state.getState().value;
  }
  session.close();
  return { records, values, operations: session.outbox.operations.getState() };
}

function decodeRestValue(encoded) {
  const [[type, value]] = Object.entries(encoded);
  const decoders = {
    integerValue: Number,
    timestampValue: Date.parse,
    arrayValue: ({ values = [] }) => values.map(decodeRestValue),
    mapValue: ({ fields }) => mapValues(fields, decodeRestValue),
  };
  return decoders[type]?.(value) ?? value;
}

let account;

beforeAll(async () => {
  account = await loadAccount(createPhone());
});

describe.each(collections)('$key', ({ key, query, schema }) => {
  test('opens every record on the phone', () => {
    const page = JSON.parse(
      sample.phone[`${ACCOUNT_PREFIX}records/${key}/page-0`],
    ).value;

    expect(page).not.toEqual([]);
    expect(account.records[key].map(({ id }) => id)).toEqual(
      expect.arrayContaining(page.map(({ id }) => id)),
    );
  });

  test('accepts every document in Firestore', () => {
    const errors = Object.entries(sample.firestore)
      .filter(([path]) => path.slice(0, path.lastIndexOf('/')) === query.path)
      .map(
        ([path, fields]) =>
          schema.safeParse({
            ...mapValues(fields, decodeRestValue),
            id: path.split('/').at(-1),
          }).error,
      );

    expect(new Set(errors)).toEqual(new Set([undefined]));
  });
});

test('every local value opens', () => {
  expect(account.values).toMatchObject(
    Object.fromEntries(localValues.map(([{ key }, fields]) => [key, fields])),
  );
});

test('the pending operations open, and cover every handler', () => {
  const moduleTypes = sessionModules.flatMap(({ operationHandlers = {} }) =>
    Object.keys(operationHandlers),
  );

  expect(new Set(account.operations.map(({ type }) => type))).toEqual(
    new Set(['write', 'call', ...moduleTypes]),
  );
});

test.each([
  ['truncated', text => text.slice(0, text.length / 2)],
  [
    'of another shape',
    () => '{"formatVersion":1,"value":[{"id":"x","updatedAt":"?"}]}',
  ],
])(
  'any one value that is %s affects no other collection',
  async (_, corruptText) => {
    for (const [key, text] of Object.entries(sample.phone)) {
      const { records } = await loadAccount(
        createPhone({ ...sample.phone, [key]: corruptText(text) }),
      );

      const emptiedKeys = Object.keys(records).filter(
        other =>
          records[other].length === 0 && !key.includes(`records/${other}/`),
      );
      expect({ key, emptiedKeys }).toEqual({ key, emptiedKeys: [] });
    }
  },
);

describe('a second account on the phone', () => {
  test('sees no record, operation, draft or setting of the first', async () => {
    expect(await loadAccount(createPhone(), 'second')).toEqual(
      await loadAccount(createPhone({}), 'second'),
    );
  });

  test('sees no file of the first', async () => {
    const devices = createPhone();
    await getFileStore({ devices, ...ids }).writeBytes(
      `${ids.userId}/takes/a.mov`,
      new Uint8Array([1]),
    );

    expect(
      await getFileStore({ devices, userId: 'second' }).listFiles(''),
    ).toEqual([]);
  });
});
