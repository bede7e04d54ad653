// Replaces the libraries that need native code, as on an offline phone that grants every permission.
import 'react-native-gesture-handler/jestSetup';

const mockGrantPermission = async () => ({ granted: true });
const mockAddListener = () => ({ remove() {} });

/** Any method that `members` lacks resolves with undefined. */
function mockNativeObject(members = {}) {
  return new Proxy(
    { addListener: mockAddListener, then: undefined, ...members },
    { get: (target, name) => (name in target ? target[name] : async () => {}) },
  );
}

jest.mock('@dr.pogodin/react-native-fs', () => require('./reactNativeFs'));
jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: listener => listener({ isConnected: false }),
}));
jest.mock('expo', () => ({
  registerRootComponent: jest.fn(),
  requireNativeModule: () => mockNativeObject(),
}));
jest.mock('expo-apple-authentication', () => ({
  ...jest.requireActual(
    'expo-apple-authentication/build/AppleAuthentication.types',
  ),
  AppleAuthenticationButton: 'AppleAuthenticationButton',
  isAvailableAsync: async () => true,
}));
jest.mock('expo-audio', () => ({
  AudioModule: { AudioStream: jest.fn(() => mockNativeObject()) },
  RecordingPresets: { HIGH_QUALITY: {} },
  createAudioPlayer: () => mockNativeObject(),
  setAudioModeAsync: async () => {},
}));
jest.mock('expo-camera', () => ({
  Camera: new Proxy({}, { get: () => mockGrantPermission }),
  CameraView: 'CameraView',
}));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-document-picker', () => ({}));
jest.mock('expo-file-system', () => ({
  File: jest.fn(() => ({ exists: true, uri: 'file:///cache/file' })),
  Paths: {},
}));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-keep-awake', () => mockNativeObject());
jest.mock('expo-linear-gradient', () => ({ LinearGradient: 'LinearGradient' }));
jest.mock('expo-speech', () =>
  mockNativeObject({
    getAvailableVoicesAsync: async () => [],
    maxSpeechInputLength: 4000,
  }),
);
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: mockNativeObject({
    getSupportedLocales: async () => ({ locales: [], installedLocales: [] }),
    requestMicrophonePermissionsAsync: mockGrantPermission,
  }),
}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-incall-manager', () => ({
  start() {},
  stop() {},
  setForceSpeakerphoneOn() {},
}));
jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    setGenericPassword: jest.fn(async (username, password, { service }) =>
      entries.set(service, { username, password }),
    ),
    resetGenericPassword: async ({ service }) => entries.delete(service),
  };
});
jest.mock('react-native-safe-area-context', () => ({
  ...jest.requireActual('react-native-safe-area-context'),
  ...require('react-native-safe-area-context/jest/mock').default,
}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-video', () => 'Video');
jest.mock('react-native-video-trim', () => mockNativeObject());
// The microphone never opens, so a call stays on its joining state.
jest.mock('react-native-webrtc', () => ({
  mediaDevices: { getUserMedia: () => new Promise(() => {}) },
}));
jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);
// Jest has no transform for font files.
jest.mock('../../../src/theme/useBundledFonts', () => ({
  useBundledFonts: () => true,
}));
