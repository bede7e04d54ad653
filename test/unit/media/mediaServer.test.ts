import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createLoopbackMediaHost } from '../../../dev/media/createLoopbackMediaHost';
import { startMediaServer } from '../../../dev/media/mediaServer';
import { HOST } from '../../../dev/ports';

const KEY = 'ana/takes/one.mp4';
const BODY = '0123456789';

let directory, server, host;

async function startServer() {
  server = await startMediaServer(directory, 0);
  host = createLoopbackMediaHost(`http://${HOST}:${server.address().port}`);
}

function stopServer() {
  server.close();
  server.closeAllConnections();
}

function signUrl(method, fields = {}) {
  return host.signUrl({
    method,
    key: KEY,
    expiresAt: Date.now() + 60000,
    ...fields,
  });
}

async function putFile(key, body = BODY, sizeBytes = body.length) {
  return fetch(await signUrl('PUT', { key, sizeBytes }), {
    method: 'PUT',
    body,
  });
}

async function getStatus(key) {
  return (await fetch(await signUrl('GET', { key }))).status;
}

beforeEach(async () => {
  directory = await mkdtemp(join(tmpdir(), '.cuelight-media-'));
  await startServer();
  await putFile(KEY);
});

afterEach(async () => {
  stopServer();
  await rm(directory, { recursive: true });
});

test('serves a stored file after a restart', async () => {
  stopServer();
  await startServer();
  expect(await (await fetch(await signUrl('GET'))).text()).toBe(BODY);
});

test('answers a Range request', async () => {
  const response = await fetch(await signUrl('GET'), {
    headers: { Range: 'bytes=2-4' },
  });
  expect([response.status, await response.text()]).toEqual([206, '234']);
});

test.each(['GET', 'DELETE'])('refuses an expired %s URL', async method => {
  const url = await signUrl(method, { expiresAt: Date.now() - 1 });
  expect((await fetch(url, { method })).status).toBe(403);
});

test.each([
  ['owner', url => url.replace('/ana/', '/ben/')],
  ['name', url => url.replace('one.mp4', 'two.mp4')],
  ['expiry', url => url.replace('expiresAt=', 'expiresAt=9')],
  ['signature', url => url.replace(/signature=./, 'signature=x')],
  ['query', url => url.split('?')[0]],
])('refuses a URL with an altered %s', async (_, alterUrl) => {
  expect((await fetch(alterUrl(await signUrl('GET')))).status).toBe(403);
});

test.each(['PUT', 'DELETE'])('refuses %s on a GET URL', async method => {
  expect((await fetch(await signUrl('GET'), { method })).status).toBe(403);
});

test('refuses a body larger than the signed size', async () => {
  expect((await putFile('ana/takes/two.mp4', BODY, 4)).status).toBe(413);
  expect(await getStatus('ana/takes/two.mp4')).toBe(404);
});

test('never replaces a stored file', async () => {
  expect((await putFile(KEY, '9876543210')).status).toBe(412);
  expect(await (await fetch(await signUrl('GET'))).text()).toBe(BODY);
});

test('deleting a key twice succeeds', async () => {
  await host.deleteKey(KEY);
  await host.deleteKey(KEY);
  expect(await getStatus(KEY)).toBe(404);
});

test("deleting by prefix keeps other users' files", async () => {
  const keys = [KEY, 'ana/avatars/a.jpg', 'anabel/takes/one.mp4'];
  await Promise.all(keys.map(key => putFile(key)));
  await host.deleteByPrefix('ana/');
  expect(await Promise.all(keys.map(getStatus))).toEqual([404, 404, 200]);
});
