import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useIsScreenFocused } from './useIsScreenFocused';

/** Calls `onHidden` when another screen covers this one or the app leaves the foreground. */
export function useOnScreenHidden(onHidden: () => void): void {
  const isFocused = useIsScreenFocused();
  const handleHidden = useEffectEvent(onHidden);
  useEffect(() => {
    if (!isFocused) {
      handleHidden();
      return undefined;
    }
    const subscription = AppState.addEventListener('change', status => {
      if (status !== 'active') {
        handleHidden();
      }
    });
    return () => subscription.remove();
  }, [isFocused]);
}
