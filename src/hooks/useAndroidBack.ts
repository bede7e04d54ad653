import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** While `isActive` and the screen is in front, Android's back button calls `onBack` instead of navigating. */
export function useAndroidBack(isActive: boolean, onBack: () => void): void {
  const isScreenFocused = useIsScreenFocused();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (!isActive || !isScreenFocused || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handleBack();
        return true;
      },
    );
    return () => subscription.remove();
  }, [isActive, isScreenFocused]);
}
