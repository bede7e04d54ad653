import { createMemoryStorage } from '../../../dev/headless/memoryDevices';
import type { RecognitionEngine } from '../../../src/device/speechDevices';
import { onlineRecognitionConsentDefinition } from '../../../src/services/rehearsal/rehearsalValues';
import { SpeechAccess } from '../../../src/services/rehearsal/SpeechAccess';
import { JsonStorage } from '../../../src/services/storage/JsonStorage';
import { StoredValue } from '../../../src/services/storage/StoredValue';

const flushPromises = () => new Promise(setImmediate);

function requestAccess(engine: RecognitionEngine, isPermitted = true) {
  const recognizer = {
    findEngine: async () => engine,
    requestPermission: async () => isPermitted,
    listen: jest.fn(),
  };
  const consent = new StoredValue(
    new JsonStorage(createMemoryStorage(), 'test/'),
    onlineRecognitionConsentDefinition,
  );
  const access = new SpeechAccess(recognizer, consent, 'en');
  const onGranted = jest.fn();
  access.request(onGranted);
  return { access, onGranted };
}

test('on-device recognition needs no consent', async () => {
  const { onGranted } = requestAccess('onDevice');
  await flushPromises();
  expect(onGranted).toHaveBeenCalledTimes(1);
});

test('online recognition waits for consent', async () => {
  const { access, onGranted } = requestAccess('online');
  await flushPromises();
  expect(access.state.getState().status).toBe('needsConsent');
  expect(onGranted).not.toHaveBeenCalled();
});

test.each([
  [true, 'online'],
  [false, 'levels'],
])('consent %s continues with the %s engine', async (isAllowed, engine) => {
  const { access, onGranted } = requestAccess('online');
  await flushPromises();
  await access.answerConsent(isAllowed);
  await flushPromises();
  expect(access.state.getState().engine).toBe(engine);
  expect(onGranted).toHaveBeenCalledTimes(1);
});

test('a refused permission is reported', async () => {
  const { access } = requestAccess('onDevice', false);
  await flushPromises();
  expect(access.state.getState().status).toBe('denied');
});

test('a cancelled request is never granted', async () => {
  const { access, onGranted } = requestAccess('onDevice');
  access.cancelRequest();
  await flushPromises();
  expect(onGranted).not.toHaveBeenCalled();
});
