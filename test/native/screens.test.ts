import './support/mockNativeLibraries';
import {
  act,
  configure,
  fireEvent,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { deleteApp } from 'firebase/app';
import { setLogLevel } from 'firebase/firestore';
import { readdirSync, readFileSync } from 'node:fs';
import { DeviceEventEmitter, Modal, Platform } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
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

// The preset resolves to the iOS BackHandler, which never calls a listener.
jest.mock('react-native/Libraries/Utilities/BackHandler', () =>
  jest.requireActual('react-native/Libraries/Utilities/BackHandler.android'),
);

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

configure({ asyncUtilTimeout: 30000 });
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

/** Android gives the press to the front modal's dialog, and to BackHandler only if there is none. */
function pressAndroidBack() {
  const modal = screen.UNSAFE_queryAllByType(Modal).at(-1);
  return act(async () =>
    modal
      ? modal.props.onRequestClose()
      : DeviceEventEmitter.emit('hardwareBackPress'),
  );
}

async function pressButton(label) {
  const button = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(button));
}

function getNavigation() {
  const [{ props }] = screen.UNSAFE_root.findAll(
    node => node.props.navigation?.navigate,
  );
  return props.navigation;
}

function getRouteName() {
  return getNavigation().getState().routes.at(-1).name;
}

async function launchApp() {
  renderReleaseEntry();
  await act(flushFileOperations);
}

function receiveInviteLink(ageMinutes) {
  getServices().devices.pendingInvite.setState({
    code: 'K7MQ4XHD',
    receivedAt: Date.now() - ageMinutes * 60000,
  });
}

beforeEach(() => getServices().devices.pendingInvite.setState(null));
afterEach(() => logError.mockClear());
afterAll(() => deleteApp(getServices().firebase.auth.app));

test('a first launch of the release shows the sign-in form', async () => {
  await launchApp();
  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

test('the password is hidden until the user reveals it', async () => {
  await launchApp();
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);
  await pressButton('Show password');
  expect(screen.getByLabelText('Password')).toHaveProp(
    'secureTextEntry',
    false,
  );
});

test('the sign-in screen can discard a pending invite', async () => {
  receiveInviteLink(0);
  await launchApp();
  await pressButton('Ignore the invite');
  expect(getServices().devices.pendingInvite.getState()).toBeNull();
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

  async function openRoute(routeName, params = routeParams) {
    await launchApp();
    await act(async () => getNavigation().navigate(routeName, params));
    await act(flushFileOperations);
  }

  test('the tokens are stored in the keychain', () => {
    expect(setGenericPassword).toHaveBeenCalledWith(
      expect.any(String),
      expect.stringContaining('refreshToken'),
      expect.anything(),
    );
  });

  test.each(routeNames)('%s renders without an error', async routeName => {
    await openRoute(routeName);

    expect(listLoggedErrors()).toEqual([]);
    expect(getRouteName()).toBe(routeName);
    expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
  });

  test.each([
    ['Script', 'Script options'],
    ['Troupes', 'New troupe'],
    ['Troupe', 'Enlarge the QR code'],
    ['Settings', 'Export my data'],
  ])('on %s, "%s" opens a sheet without an error', async (routeName, label) => {
    await openRoute(routeName);
    await pressButton(label);

    expect(screen.getByLabelText('Close')).toBeOnTheScreen();
    expect(listLoggedErrors()).toEqual([]);
    expect(listStringsOutsideText(screen.UNSAFE_root)).toEqual([]);
  });

  test.each([
    [5, 'JoinTroupe'],
    [16, 'Library'],
  ])(
    'an invite link from %i minutes ago leads to %s',
    async (ageMinutes, routeName) => {
      receiveInviteLink(ageMinutes);
      await launchApp();
      expect(getRouteName()).toBe(routeName);
    },
  );

  test('an import that starts from a troupe is shared with it', async () => {
    await openRoute('Troupe', { troupeId: routeParams.troupeId });
    await pressButton('Share a script');
    await pressButton(/^Import a script,/);
    await pressButton(/^Paste text/);
    fireEvent.changeText(
      await screen.findByLabelText('Script text'),
      routeParams.source.text,
    );
    await pressButton('Continue');
    await pressButton('Add to Library');

    await waitFor(() =>
      expect(
        session.outbox.operations.getState().map(({ summary }) => summary),
      ).toContainEqual(expect.stringMatching(/^Share .+ with Quay Players$/)),
    );
  });

  describe("Android's back button", () => {
    let platformMock;
    beforeAll(() => {
      platformMock = jest.replaceProperty(Platform, 'OS', 'android');
    });
    afterAll(() => platformMock.restore());

    test('closes a sheet, and then its screen', async () => {
      await openRoute('Settings');
      await pressButton('Sign out');

      await pressAndroidBack();
      expect(screen.queryByText('Sign out?')).toBeNull();
      expect(getRouteName()).toBe('Settings');

      await pressAndroidBack();
      expect(getRouteName()).toBe('Library');
    });

    test('closes the side panel', async () => {
      await launchApp();
      await pressButton('Open menu');
      const drawer = screen.UNSAFE_getByType(Drawer);
      expect(drawer.props.open).toBe(true);

      await pressAndroidBack();
      expect(drawer.props.open).toBe(false);
    });

    test('asks before discarding text typed in a sheet', async () => {
      await openRoute('Troupes');
      await pressButton('New troupe');
      fireEvent.changeText(screen.getByLabelText('Troupe name'), 'Quay');

      await pressAndroidBack();
      await pressButton('Keep editing');
      expect(screen.getByDisplayValue('Quay')).toBeOnTheScreen();
    });

    test('asks before discarding text typed on a screen', async () => {
      await openRoute('NewPost', { takeId: 'take' });
      const captionField = await screen.findByLabelText('Caption');
      await act(async () => fireEvent.changeText(captionField, 'Callback'));

      await pressAndroidBack();
      expect(getRouteName()).toBe('NewPost');

      await pressButton('Discard');
      await waitFor(() => expect(getRouteName()).toBe('Library'));
    });

    test('asks before leaving a call', async () => {
      await openRoute('Call');
      await screen.findByLabelText('Leave the call');

      await pressAndroidBack();
      expect(getRouteName()).toBe('Call');

      await pressButton('Leave');
      await waitFor(() => expect(getRouteName()).toBe('Library'));
    });
  });
});
