import { createContext, useContext } from 'react';
import type { Devices } from '../device/Devices';
import type { Services } from '../services/createServices';
import type { Session } from '../services/session/Session';

export const ServicesContext = createContext<Services | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) {
    throw new Error('useServices was called outside ServicesContext');
  }
  return services;
}

export function useDevices(): Devices {
  return useServices().devices;
}

export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) {
    throw new Error('useSession was called outside SessionContext');
  }
  return session;
}
