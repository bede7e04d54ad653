import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Session } from '../session/Session';

/** One session's transfers in progress, by media key. */
interface Transfers {
  uploadFractions: StoreApi<Readonly<Record<string, number>>>;
  uploadControllers: Map<string, AbortController>;
  downloads: Map<string, Promise<void>>;
}

const transfersBySession = new WeakMap<Session, Transfers>();

export function getTransfers(session: Session): Transfers {
  const transfers = transfersBySession.get(session) ?? {
    uploadFractions: createStore(() => ({})),
    uploadControllers: new Map(),
    downloads: new Map(),
  };
  transfersBySession.set(session, transfers);
  return transfers;
}
