import type { SessionModule } from '../session/Session';

export const feedModule: SessionModule = {};
