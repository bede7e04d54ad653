import { accountModule } from '../account/accountRecords';
import { scriptsModule } from '../scripts/scriptsModule';
import type { SessionModule } from './Session';

export const sessionModules: readonly SessionModule[] = [
  accountModule,
  scriptsModule,
];
