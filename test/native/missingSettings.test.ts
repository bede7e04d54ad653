import { screen } from '@testing-library/react-native';
import { loadReleaseEntry, renderReleaseEntry } from './support/releaseEntry';

loadReleaseEntry({ EXPO_PUBLIC_FIREBASE_APP_ID: 'app-id' });

test('a release built without a Firebase setting names it', () => {
  renderReleaseEntry();
  expect(screen.getByText(/EXPO_PUBLIC_FIREBASE_API_KEY/)).toBeOnTheScreen();
  expect(screen.queryByText(/EXPO_PUBLIC_FIREBASE_APP_ID/)).toBeNull();
});
