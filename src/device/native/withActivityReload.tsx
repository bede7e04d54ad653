import { reloadAppAsync } from 'expo';
import {
  useEffect,
  useState,
  type ComponentType,
  type ReactElement,
} from 'react';
import { AppState, Platform } from 'react-native';

function reloadIfActive(appState: string | null | undefined): void {
  // reloadAppAsync rejects until the activity has resumed.
  if (appState === 'active') {
    void reloadAppAsync('MainActivity was recreated');
  }
}

function RuntimeReloader(): null {
  useEffect(() => {
    reloadIfActive(AppState.currentState);
    const subscription = AppState.addEventListener('change', reloadIfActive);
    return () => subscription.remove();
  }, []);
  return null;
}

/**
 * Gives each Android activity its own JavaScript runtime and native modules.
 * The process can outlive its activity, as after a font size change, or a swipe from
 * Recents while a foreground service runs. By then expo-speech has shut its engine
 * down permanently, and `Linking` emits no event for the next activity's intent.
 */
export function withActivityReload(Root: ComponentType): ComponentType {
  if (Platform.OS !== 'android') {
    return Root;
  }
  let hasMounted = false;
  return function ActivityRoot(): ReactElement {
    const [isRecreated] = useState(hasMounted);
    useEffect(() => {
      hasMounted = true;
    }, []);
    return isRecreated ? <RuntimeReloader /> : <Root />;
  };
}
