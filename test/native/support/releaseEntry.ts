import './mockNativeLibraries';
import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';

export const FIREBASE_SETTINGS = {
  EXPO_PUBLIC_FIREBASE_API_KEY: 'api-key',
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: 'demo-cuelight',
  EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id',
};

// No request leaves the test.
global.fetch = jest.fn(() => Promise.reject(new TypeError('fetch failed')));
global.XMLHttpRequest = jest.fn(() => ({
  open() {},
  setRequestHeader() {},
  send() {},
  abort() {},
}));

/** Evaluates index.js with `settings` as its environment. Call it once in a test file. */
export function loadReleaseEntry(settings) {
  Object.keys(FIREBASE_SETTINGS).forEach(name => delete process.env[name]);
  Object.assign(process.env, settings);
  require('../../../index');
}

function createRootElement() {
  const [renderRoot] = jest.mocked(registerRootComponent).mock.lastCall;
  return renderRoot();
}

export function getServices() {
  return createRootElement().props.services;
}

export function renderReleaseEntry() {
  return render(createRootElement());
}
