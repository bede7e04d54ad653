import type { Unsubscribe } from '../../types/clock';
import type { Script } from '../../types/script';
import {
  defineOwnedScripts,
  defineSharedScripts,
} from '../scripts/scriptCollections';
import type { Session } from '../session/Session';

interface Observable {
  subscribe(listener: () => void): Unsubscribe;
}

export function isInTroupe(script: Script): boolean {
  return script.troupeId !== null && script.isUploaded;
}

/** Calls `listener` with the scripts of all troupes whenever they or `otherSources` change. */
export function observeTroupeScripts(
  { userId, store }: Session,
  otherSources: readonly Observable[],
  listener: (scripts: Script[]) => void,
): Unsubscribe {
  const libraries = [
    defineOwnedScripts(userId),
    defineSharedScripts(userId),
  ].map(definition => store.getCollection(definition).state);
  const notifyListener = (): void => {
    const states = libraries.map(library => library.getState());
    if (states.every(({ isLoaded }) => isLoaded)) {
      listener(states.flatMap(({ records }) => records.filter(isInTroupe)));
    }
  };
  const stopCallbacks = [...libraries, ...otherSources].map(source =>
    source.subscribe(notifyListener),
  );
  return () => stopCallbacks.forEach(stop => stop());
}
