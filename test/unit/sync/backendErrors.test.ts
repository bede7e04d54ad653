import { deleteApp, initializeApp } from 'firebase/app';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { toAppError } from '../../../src/services/backend/backendErrors';
import { ServerError, TransientError } from '../../../src/types/errors';

async function getCallError(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const app = initializeApp({ projectId: 'demo-errors' });
  const url = `http://127.0.0.1:${server.address().port}`;
  const error = await httpsCallableFromURL(
    getFunctions(app),
    url,
  )({}).catch(toAppError);
  server.close().closeAllConnections();
  await deleteApp(app);
  return error;
}

test.each([
  [
    'an exception in a function',
    ServerError,
    (_, response) =>
      response
        .writeHead(500)
        .end('{"error":{"status":"INTERNAL","message":"INTERNAL"}}'),
  ],
  [
    'a function that is not deployed',
    ServerError,
    (_, response) => response.writeHead(404).end(),
  ],
  ['an outage', TransientError, (_, response) => response.writeHead(503).end()],
  ['a dropped connection', TransientError, request => request.destroy()],
])('%s is a %p', async (_, errorClass, handleRequest) => {
  expect((await getCallError(handleRequest)).constructor).toBe(errorClass);
});
