import { once } from 'node:events';
import { createServer } from 'node:http';

/** Starts a loopback server for the test file. A path without a response gets 404. */
export function setUpStoreApiMock() {
  const responses = new Map();
  const mock = {
    url: '',
    authorizationHeaders: [],
    setResponse: (path: string, body: object, status = 200) =>
      void responses.set(path, { body, status }),
  };
  const server = createServer((request, response) => {
    mock.authorizationHeaders.push(request.headers.authorization);
    const { status, body } = responses.get(request.url) ?? {
      status: 404,
      body: {},
    };
    response
      .writeHead(status, { Connection: 'close' })
      .end(JSON.stringify(body));
  });

  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening');
    mock.url = `http://127.0.0.1:${server.address().port}`;
  });
  beforeEach(() => {
    responses.clear();
    mock.authorizationHeaders = [];
  });
  afterAll(() => once(server.close(), 'close'));
  return mock;
}
