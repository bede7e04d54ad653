import type { CoreContext } from '../../functions/src/shared/CoreContext';
import type { HeadlessSession } from '../headless/headlessSession';

export interface SeedContext {
  admin: CoreContext;
  free: HeadlessSession;
  pro: HeadlessSession;
  /** An uploaded script that the Pro login owns. */
  proScriptId: string;
}
