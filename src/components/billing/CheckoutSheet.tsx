import { useState, type ReactElement, type ReactNode } from 'react';
import type { Billing } from '../../device/billingDevices';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useProducts } from '../../hooks/billing/useProducts';
import { useIsOnline } from '../../hooks/useIsOnline';
import { isSubscription, type ProductId } from '../../types/billing';
import { Banner, Button, LoadingView, OfflineBanner, Sheet } from '../ui';
import { OfferPicker } from './OfferPicker';
import { listOffers } from './offers';
import { ProBenefits } from './ProBenefits';
import { SubscriptionTerms } from './SubscriptionTerms';

interface CheckoutSheetProps {
  title: string;
  billing: Billing;
  productIds: readonly ProductId[];
  onClose(): void;
  /** Shown above the prices. */
  children: ReactNode;
}

export function CheckoutSheet({
  title,
  billing,
  productIds,
  onClose,
  children,
}: CheckoutSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const products = useProducts(billing);
  const checkout = useCheckout(billing);
  const [selectedId, setSelectedId] = useState<ProductId>();
  const offers = listOffers(productIds, products.data ?? []);
  const offer =
    offers.find(({ productId }) => productId === selectedId) ?? offers[0];
  const offersPro = productIds.some(isSubscription);

  const footer = (
    <>
      {checkout.notice ? (
        <Banner {...checkout.notice} />
      ) : (
        <OfflineBanner message="Connect to buy or restore." />
      )}
      {offer && (
        <Button
          label={offer.actionLabel}
          isBusy={checkout.isBuying}
          isDisabled={!isOnline}
          onPress={() => checkout.buy(offer.productId)}
        />
      )}
    </>
  );

  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      {children}
      {offer && (
        <OfferPicker
          offers={offers}
          selectedId={offer.productId}
          onSelect={setSelectedId}
        />
      )}
      {!offer && products.isFetching && <LoadingView label="Getting prices" />}
      {!offer && !products.isFetching && (
        <Banner
          message="Couldn't get prices from the store."
          action={{ label: 'Try again', onPress: products.refetch }}
        />
      )}
      {offersPro && <ProBenefits />}
      {offersPro && (
        <Button
          variant="link"
          label="Restore purchases"
          isBusy={checkout.isRestoring}
          isDisabled={!isOnline}
          onPress={checkout.restore}
        />
      )}
      {offersPro && <SubscriptionTerms billing={billing} />}
    </Sheet>
  );
}
