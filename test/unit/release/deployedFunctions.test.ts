import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { resolve } from 'node:path';
import {
  MAX_CALLS_PER_WINDOW,
  THROTTLE_WINDOW_MS,
} from '../../../functions/src/shared/createThrottle';
import { buildFunctions } from '../../../scripts/release/buildFunctions';
import { toAppError } from '../../../src/services/backend/backendErrors';
import { isRefusal } from '../../../src/services/sync/operationErrors';

process.env.GCLOUD_PROJECT = 'demo-cuelight';
const functions = require('../../../functions/src/index');

const functionNames = Object.keys(functions);
const callableNames = functionNames.filter(
  name => functions[name].__endpoint.callableTrigger,
);

/** Resolves with the error. A malformed request is refused before any Firestore access. */
function sendMalformedRequest(name, userId) {
  return functions[name]
    .run({
      auth: { uid: userId, token: {} },
      rawRequest: { ip: '127.0.0.1' },
      data: 'malformed',
    })
    .catch(error => error);
}

async function exhaustThrottle(name, userId) {
  for (let count = 0; count < MAX_CALLS_PER_WINDOW; count++) {
    await sendMalformedRequest(name, userId);
  }
}

test.each(functionNames)(
  '%s has memory, a timeout and an instance cap',
  name => {
    expect(functions[name].__endpoint).toMatchObject({
      availableMemoryMb: expect.any(Number),
      timeoutSeconds: expect.any(Number),
      maxInstances: expect.any(Number),
    });
  },
);

describe('throttling', () => {
  beforeAll(() => void jest.useFakeTimers());
  afterAll(() => void jest.useRealTimers());

  test.each(callableNames)('%s refuses a flood of calls', async name => {
    await exhaustThrottle(name, 'ana');
    expect(await sendMalformedRequest(name, 'ana')).toMatchObject({
      code: 'resource-exhausted',
    });
  });

  test('the app retries a throttled call', async () => {
    await exhaustThrottle('editScript', 'ana');
    const error = await sendMalformedRequest('editScript', 'ana');
    expect(isRefusal(toAppError(error))).toBe(false);
  });

  test("one user's calls do not throttle another user", async () => {
    await exhaustThrottle('editScript', 'ana');
    expect(await sendMalformedRequest('editScript', 'ben')).toMatchObject({
      code: 'invalid-argument',
    });
  });

  test('a throttled user can call again in the next window', async () => {
    await exhaustThrottle('editScript', 'ana');
    jest.advanceTimersByTime(THROTTLE_WINDOW_MS);
    expect(await sendMalformedRequest('editScript', 'ana')).toMatchObject({
      code: 'invalid-argument',
    });
  });
});

test('starting the built package loads no speech engine', async () => {
  mkdirSync('.cache', { recursive: true });
  const directory = resolve(mkdtempSync('.cache/functions-'));
  try {
    await buildFunctions('functions/src/index.ts', directory);
    const loadedPaths = execFileSync(
      process.execPath,
      ['--print', `require('.'); Object.keys(require.cache).join('\\n')`],
      { cwd: directory, encoding: 'utf8' },
    );
    expect(loadedPaths).toContain('firebase-functions');
    expect(loadedPaths).not.toMatch(/sherpa-onnx|wasi|wasm-media-encoders/);
  } finally {
    rmSync(directory, { recursive: true });
  }
});
