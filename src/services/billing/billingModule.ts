import type { SessionModule } from '../session/Session';

export const billingModule: SessionModule = {};
