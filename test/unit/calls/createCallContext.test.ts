import { createCallContext } from '../../../functions/src/calls/createCallContext';

function readIceServers(setting?: string) {
  jest.replaceProperty(process, 'env', { CALL_ICE_SERVERS: setting });
  return createCallContext().iceServers;
}

afterEach(() => jest.restoreAllMocks());

test('there are no ICE servers by default', () => {
  expect(readIceServers()).toEqual([]);
});

test('reads the configured ICE servers', () => {
  expect(readIceServers('[{"urls":"stun:127.0.0.1"}]')).toEqual([
    { urls: 'stun:127.0.0.1' },
  ]);
});

test.each(['stun:127.0.0.1', '[{}]'])(
  'rejects the setting %s by name',
  setting => {
    expect(() => readIceServers(setting)).toThrow('CALL_ICE_SERVERS');
  },
);
