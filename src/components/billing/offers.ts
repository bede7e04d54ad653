import type { StoreProduct } from '../../device/billingDevices';
import { PRODUCTS, type ProductId } from '../../types/billing';
import type { PaywallReason } from '../../types/plans';

const SUBSCRIPTION_IDS: ProductId[] = ['pro_monthly', 'pro_yearly'];
const VOICE_MINUTE_IDS: ProductId[] = ['voice_minutes_15', 'voice_minutes_60'];

export interface Offer {
  productId: ProductId;
  title: string;
  displayPrice: string;
  detail: string;
  actionLabel: string;
}

/** A Pro account is never offered Pro. */
export function listOfferedProductIds(
  reason: PaywallReason,
  isPro: boolean,
): ProductId[] {
  return [
    ...(reason === 'voice-time' ? VOICE_MINUTE_IDS : []),
    ...(isPro ? [] : SUBSCRIPTION_IDS),
  ];
}

function createOffer(
  { id, price, displayPrice }: StoreProduct,
  monthlyPrice?: number,
): Offer {
  const product = { productId: id, displayPrice };
  if (id === 'pro_monthly') {
    return {
      ...product,
      title: 'Pro monthly',
      detail: 'a month',
      actionLabel: `Go Pro for ${displayPrice} a month`,
    };
  }
  if (id === 'pro_yearly') {
    const savedPercent = monthlyPrice
      ? Math.floor(100 - (100 * price) / (12 * monthlyPrice))
      : 0;
    return {
      ...product,
      title: 'Pro yearly',
      detail: savedPercent > 0 ? `a year · save ${savedPercent}%` : 'a year',
      actionLabel: `Go Pro for ${displayPrice} a year`,
    };
  }
  const title = `${PRODUCTS[id].voiceSeconds / 60} minutes`;
  return {
    ...product,
    title,
    detail: 'never expire',
    actionLabel: `Buy ${title} for ${displayPrice}`,
  };
}

/** Keeps the order of `productIds`, and leaves out those that the store does not sell. */
export function listOffers(
  productIds: readonly ProductId[],
  products: readonly StoreProduct[],
): Offer[] {
  const monthlyPrice = products.find(({ id }) => id === 'pro_monthly')?.price;
  return productIds
    .flatMap(productId => products.filter(({ id }) => id === productId))
    .map(product => createOffer(product, monthlyPrice));
}
