import { redeemReceiptCallable } from '../../../src/types/billing';
import type { CoreContext } from '../shared/CoreContext';
import {
  createCallable,
  createRefusal,
  type Callable,
} from '../shared/createCallable';
import { enforceRateLimit } from '../shared/rateLimit';
import type { BillingContext } from './BillingContext';
import { InvalidReceiptError } from './ReceiptVerifier';
import { recordTransaction } from './recordTransaction';

export function createRedeemReceipt(
  context: CoreContext & BillingContext,
): Callable {
  return createCallable(
    context,
    redeemReceiptCallable,
    async ({ store, productId, receipt }, account) => {
      const verifier = await context.loadReceiptVerifier(store);
      if (!verifier) {
        throw createRefusal(
          redeemReceiptCallable,
          'billing-unavailable',
          `no verifier is configured for ${store}`,
        );
      }
      await enforceRateLimit(context, account.id, 'redeemReceipt');
      const report = await verifier
        .verifyReceipt(productId, receipt)
        .catch((error: unknown) => {
          throw error instanceof InvalidReceiptError
            ? createRefusal(
                redeemReceiptCallable,
                'invalid-receipt',
                error.message,
              )
            : error;
        });
      if (!report) {
        return { status: 'pending' as const };
      }
      const outcome = await recordTransaction(context, report, account.id);
      if (outcome === 'other-account' || outcome === 'already-used') {
        throw createRefusal(
          redeemReceiptCallable,
          outcome,
          `the transaction cannot be granted to users/${account.id}`,
        );
      }
      return { status: outcome };
    },
  );
}
