import { render, screen } from '@testing-library/react-native';
import { reloadAppAsync } from 'expo';
import { AppState, Platform, Text } from 'react-native';
import { withActivityReload } from '../../src/device/native/withActivityReload';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

function createRoot(platform, appState) {
  jest.replaceProperty(Platform, 'OS', platform);
  AppState.currentState = appState;
  return withActivityReload(() => <Text>Library</Text>);
}

function remountRoot(Root) {
  render(<Root />).unmount();
  render(<Root />);
}

beforeEach(() => jest.clearAllMocks());

test('the first Android activity renders the app without a reload', () => {
  const Root = createRoot('android', 'active');
  render(<Root />).rerender(<Root />);
  expect(screen.getByText('Library')).toBeOnTheScreen();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});

test('a recreated Android activity reloads instead of rendering the app', () => {
  remountRoot(createRoot('android', 'active'));
  expect(screen.queryByText('Library')).toBeNull();
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('the reload waits until the activity has resumed', () => {
  remountRoot(createRoot('android', 'background'));
  expect(reloadAppAsync).not.toHaveBeenCalled();

  const [, onChange] = jest.mocked(AppState.addEventListener).mock.lastCall;
  onChange('active');
  expect(reloadAppAsync).toHaveBeenCalledTimes(1);
});

test('iOS remounts the app without a reload', () => {
  remountRoot(createRoot('ios', 'active'));
  expect(screen.getByText('Library')).toBeOnTheScreen();
  expect(reloadAppAsync).not.toHaveBeenCalled();
});
