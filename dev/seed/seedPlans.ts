import { recordTransaction } from '../../functions/src/billing/recordTransaction';
import { getAccountToken } from '../../src/types/billing';
import { createFakeTransaction } from '../../test/support/billing/fakeReceipts';
import type { SeedContext } from './SeedContext';

export async function seedPlans({ admin, pro }: SeedContext): Promise<void> {
  const transaction = createFakeTransaction({
    transactionId: pro.devices.createId(),
    productId: 'pro_yearly',
    accountToken: getAccountToken(pro.userId),
    paidAt: admin.now(),
  });
  await recordTransaction(admin, transaction, pro.userId);
}
