import type { SessionModule } from '../session/Session';

export const troupesModule: SessionModule = {};
