import './support/mockNativeLibraries';
import { act, screen } from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { readdirSync, readFileSync } from 'node:fs';
import { setGenericPassword } from 'react-native-keychain';
import { SHORT_SCRIPT } from '../support/scripts';
import { flushFileOperations } from '../support/takes';
import {
  FIREBASE_SETTINGS,
  getServices,
  loadReleaseEntry,
  renderReleaseEntry,
} from './support/releaseEntry';
import { signIn, storeSampleRecords } from './support/signInOffline';

const ROUTES_DIRECTORY = 'src/navigation/routes';
const routeNames = readdirSync(ROUTES_DIRECTORY).flatMap(
  fileName =>
    readFileSync(`${ROUTES_DIRECTORY}/${fileName}`, 'utf8').match(
      /(?<=<Stack\.Screen\s+name=")\w+/g,
    ) ?? [],
);

/** A browser shows such a string, and React Native refuses it. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') {
    return [node];
  }
  return node.type === 'Text'
    ? []
    : node.children.flatMap(listStringsOutsideText);
}

loadReleaseEntry(FIREBASE_SETTINGS);
// Firestore logs an error after 10 s offline.
setLogLevel('silent');
const logError = jest.spyOn(console, 'error');

/** Omits React's warning about an update outside act(), which depends on the machine's speed. */
function listLoggedErrors() {
  return logError.mock.calls.filter(
    ([message]) => !String(message).includes('act(...)'),
  );
}

afterEach(() => logError.mockClear());
afterAll(() => deleteApp(getServices().firebase.auth.app));

test('a first launch of the release shows the sign-in form', async () => {
  renderReleaseEntry();
  await act(flushFileOperations);
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

describe('signed in', () => {
  let session;
  /** The parameters of all routes. Each route reads its own. */
  let routeParams;

  beforeAll(async () => {
    session = await signIn(getServices());
    routeParams = {
      ...(await storeSampleRecords(session)),
      routineId: 'first-sounds',
      initialList: 'following',
      draft: { ...SHORT_SCRIPT, scenes: SHORT_SCRIPT.scenes.slice(1) },
      flow: { firstRouteIndex: 1 },
      source: { kind: 'text', text: 'ANA: Is it late?\nBEN: It is early.' },
    };
  });

  afterAll(() => session.close());

  test('the tokens are stored in the keychain', () => {
    expect(setGenericPassword).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('refreshToken'),
      expect.anything(),
    );
  });

  test.each(routeNames)('%s renders without an error', async routeName => {
    renderReleaseEntry();
    await act(flushFileOperations);
    const [{ props }] = screen.UNSAFE_root.findAll(
      node => node.props.navigation?.navigate,
    );

    await act(async () => props.navigation.navigate(routeName, routeParams));
    await act(flushFileOperations);

    expect(listLoggedErrors()).toEqual([]);
    expect(props.navigation.getState().routes.at(-1).name).toBe(routeName);
    expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
  });
});
