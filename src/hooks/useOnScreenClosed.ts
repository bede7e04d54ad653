import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onClosed` after navigation removes this screen, but not when a crash or signing out unmounts it. */
export function useOnScreenClosed(onClosed: () => void): void {
  const navigation = useNavigation();
  const handleClosed = useEffectEvent(onClosed);

  useEffect(() => {
    let wasRemovalRequested = false;
    const removeListener = navigation.addListener('beforeRemove', () => {
      wasRemovalRequested = true;
    });
    return () => {
      removeListener();
      if (wasRemovalRequested) {
        handleClosed();
      }
    };
  }, [navigation]);
}
