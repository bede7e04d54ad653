import { accountModule } from '../account/accountRecords';
import { billingModule } from '../billing/billingModule';
import { learningModule } from '../learning/learningModule';
import { mediaModule } from '../media/mediaModule';
import { scriptsModule } from '../scripts/scriptsModule';
import { tapeModule } from '../tape/tapeModule';
import { troupesModule } from '../troupes/troupesModule';
import { voicesModule } from '../voices/voicesModule';
import type { SessionModule } from './Session';

export const sessionModules: readonly SessionModule[] = [
  accountModule,
  scriptsModule,
  learningModule,
  mediaModule,
  voicesModule,
  billingModule,
  tapeModule,
  troupesModule,
];
