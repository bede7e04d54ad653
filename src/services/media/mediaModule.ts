import type { SessionModule } from '../session/Session';

export const mediaModule: SessionModule = {};
