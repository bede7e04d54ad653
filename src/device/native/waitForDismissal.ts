import { Platform } from 'react-native';

const DISMISSAL_DURATION_MS = 600;

/**
 * iOS reports the result of a picker or share sheet while it is still sliding away.
 * Until then UIKit cannot dismiss the Modal under it, which would stay and block all touches.
 */
export async function waitForDismissal(): Promise<void> {
  if (Platform.OS === 'ios') {
    await new Promise<void>(resolve =>
      setTimeout(resolve, DISMISSAL_DURATION_MS),
    );
  }
}
