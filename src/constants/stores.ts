import type { Store } from '../types/billing';

export const STORES: Record<Store, { name: string; subscriptionsUrl: string }> =
  {
    'app-store': {
      name: 'App Store',
      subscriptionsUrl: 'https://apps.apple.com/account/subscriptions',
    },
    'google-play': {
      name: 'Google Play',
      subscriptionsUrl: 'https://play.google.com/store/account/subscriptions',
    },
  };
