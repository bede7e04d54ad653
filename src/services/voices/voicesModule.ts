import type { SessionModule } from '../session/Session';

export const voicesModule: SessionModule = {};
