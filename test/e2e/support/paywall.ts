import type { Page } from '@playwright/test';
import type { PaywallReason } from '../../../src/types/plans';

/** Locates the paywall's explanation, which is visible only while it is open for `reason`. */
export function getPaywall(page: Page, reason: PaywallReason) {
  return page.getByTestId(`paywall-${reason}`);
}
