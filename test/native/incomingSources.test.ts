import { Linking, Platform } from 'react-native';
import { createIncomingSources } from '../../src/device/native/incomingSources';

jest.mock('expo', () => ({
  requireNativeModule: () => ({ getDisplayName: async () => 'Sides.pdf' }),
}));

const flushPromises = () => new Promise(resolve => setImmediate(resolve));

/** Subscribes only after the launch URL has resolved, as after a sign-in. */
async function launchWithUrl(platform: 'ios' | 'android', url: string | null) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(url);
  const incomingSources = createIncomingSources();
  await flushPromises();
  const listener = jest.fn();
  incomingSources.subscribe(listener);
  return { incomingSources, listener };
}

test.each([
  [
    'ios',
    'file:///Inbox/My%20Sides.fdx',
    { kind: 'file', name: 'My Sides.fdx' },
  ],
  [
    'android',
    'content://mail/attachments/7',
    { kind: 'file', name: 'Sides.pdf' },
  ],
  [
    'android',
    'cuelight://import?text=A%3A%201%2B1',
    { kind: 'text', text: 'A: 1+1' },
  ],
] as const)(
  '%s reports the launch URL %s',
  async (platform, url, expectedSource) => {
    const { listener } = await launchWithUrl(platform, url);
    expect(listener.mock.calls).toMatchObject([[expectedSource]]);
  },
);

test.each([
  ['android', 'file:///data/data/app.cuelight/databases/RKStorage'],
  ['ios', 'cuelight://join/ABCD1234'],
  ['ios', 'cuelight://import?text=%E0%A4%A'],
] as const)('%s ignores %s', async (platform, url) => {
  const { listener } = await launchWithUrl(platform, url);
  expect(listener).not.toHaveBeenCalled();
});

test('a file opened while the app runs is reported', async () => {
  const { listener } = await launchWithUrl('ios', null);
  const [, emitUrl] = jest.mocked(Linking.addEventListener).mock.lastCall!;
  await emitUrl({ url: 'file:///Inbox/a.pdf' });
  expect(listener).toHaveBeenCalledWith({
    kind: 'file',
    uri: 'file:///Inbox/a.pdf',
    name: 'a.pdf',
  });
});

test('the next account does not receive a file that was already reported', async () => {
  const { incomingSources } = await launchWithUrl('ios', 'file:///Inbox/a.pdf');
  const nextListener = jest.fn();
  incomingSources.subscribe(nextListener);
  expect(nextListener).not.toHaveBeenCalled();
});
