import type { SessionModule } from '../session/Session';

export const tapeModule: SessionModule = {};
