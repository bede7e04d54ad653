import type { Services } from '../../src/services/createServices';
import { createScript } from '../../src/services/scripts/createScript';
import type { Session } from '../../src/services/session/Session';
import type { ParsedScript } from '../../src/types/parsedScript';

/** Lets end-to-end tests arrange state through the app's own services. */
interface TestBridge {
  services: Services;
  getSession(): Session;
  addScript(script: ParsedScript, roleNames: string[]): Promise<string>;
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
  };
}
