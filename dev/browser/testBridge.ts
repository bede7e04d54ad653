import type { Services } from '../../src/services/createServices';
import { createScript } from '../../src/services/scripts/createScript';
import type { Session } from '../../src/services/session/Session';
import type { ParsedScript } from '../../src/types/parsedScript';

/** Lets end-to-end tests arrange state through the app's own services. */
interface TestBridge {
  services: Services;
  getSession(): Session;
  addScript(script: ParsedScript, roleNames: string[]): Promise<string>;
  /** The emulator keeps a closed page's listeners, and reruns them on every commit. */
  removeFirestoreListeners(): Promise<void>;
}

declare global {
  interface Window {
    cuelight: TestBridge;
  }
}

export function installTestBridge(services: Services): void {
  const getSession = (): Session => {
    const state = services.sessions.state.getState();
    if (state.status !== 'signedIn') {
      throw new Error(`Expected session status signedIn, got ${state.status}`);
    }
    return state.session;
  };
  window.cuelight = {
    services,
    getSession,
    addScript: (script, roleNames) =>
      createScript(getSession(), script, roleNames),
    async removeFirestoreListeners() {
      const session = getSession();
      session.close();
      // A query follows the removals on the same stream, so its result confirms them.
      await session.backend.read({
        path: `users/${session.userId}/notes`,
        limit: 1,
      });
    },
  };
}
