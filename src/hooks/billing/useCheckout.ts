import { useState } from 'react';
import type { Billing } from '../../device/billingDevices';
import {
  buyProduct,
  restorePurchases,
  type PurchaseOutcome,
} from '../../services/billing/purchases';
import { isSubscription, PRODUCTS, type ProductId } from '../../types/billing';
import { useAction } from '../useAction';
import { useSession } from '../useServices';
import { useToast } from '../useToast';

interface CheckoutNotice {
  tone: 'accent' | 'warning' | 'danger';
  message: string;
}

const NOTICES: Record<
  Exclude<PurchaseOutcome, 'granted'> | 'nothing-to-restore',
  CheckoutNotice
> = {
  cancelled: {
    tone: 'warning',
    message: 'Purchase cancelled. You were not charged.',
  },
  pending: {
    tone: 'warning',
    message:
      'Your purchase is waiting for approval or payment. It is added as soon as the store confirms it.',
  },
  queued: {
    tone: 'accent',
    message:
      "Your payment went through, but Cuelight can't be reached. Your purchase is added as soon as it can be, so there is no need to buy again.",
  },
  ended: {
    tone: 'warning',
    message: 'The store says that this purchase has expired or was refunded.',
  },
  'nothing-to-restore': {
    tone: 'warning',
    message:
      'No purchase to restore. Check that this phone uses the store account you paid with.',
  },
};

interface Checkout {
  buy(productId: ProductId): void;
  restore(): void;
  isBuying: boolean;
  isRestoring: boolean;
  /** Why the last purchase or restore granted nothing. */
  notice: CheckoutNotice | null;
}

/** Runs one purchase or restore at a time. */
export function useCheckout(billing: Billing): Checkout {
  const session = useSession();
  const { showToast } = useToast();
  const [notice, setNotice] = useState<CheckoutNotice | null>(null);

  const purchase = useAction(async (productId: ProductId) => {
    const outcome = await buyProduct(session, billing, productId);
    if (outcome !== 'granted') {
      setNotice(NOTICES[outcome]);
    } else if (isSubscription(productId)) {
      showToast('Welcome to Pro');
    } else {
      showToast(`${PRODUCTS[productId].voiceSeconds / 60} minutes added`);
    }
  });
  const restoration = useAction(async () => {
    if (await restorePurchases(session, billing)) {
      showToast('Purchases restored');
    } else {
      setNotice(NOTICES['nothing-to-restore']);
    }
  });

  const startAction = (runAction: () => void): void => {
    if (!purchase.isPending && !restoration.isPending) {
      setNotice(null);
      purchase.reset();
      restoration.reset();
      runAction();
    }
  };
  const errorMessage = purchase.errorMessage ?? restoration.errorMessage;
  return {
    buy: productId => startAction(() => purchase.run(productId)),
    restore: () => startAction(restoration.run),
    isBuying: purchase.isPending,
    isRestoring: restoration.isPending,
    notice:
      errorMessage === null
        ? notice
        : { tone: 'danger', message: errorMessage },
  };
}
