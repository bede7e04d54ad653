import type { FunctionsContext } from '../FunctionsContext';
import { createRecheckSubscriptions } from './recheckSubscriptions';
import { createRedeemReceipt } from './redeemReceipt';
import {
  createAppStoreNotificationHandler,
  createPlayNotificationHandler,
} from './storeNotifications';

export function createBillingFunctions(
  context: FunctionsContext,
): Record<string, unknown> {
  return {
    redeemReceipt: createRedeemReceipt(context),
    handleAppStoreNotification: createAppStoreNotificationHandler(context),
    handlePlayNotification: createPlayNotificationHandler(context),
    recheckSubscriptions: createRecheckSubscriptions(context),
  };
}
