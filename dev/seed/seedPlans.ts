import { subDays } from 'date-fns/subDays';
import { recordTransaction } from '../../functions/src/billing/recordTransaction';
import { setRoutineDone } from '../../src/services/training/routineLogs';
import {
  getDailyRoutine,
  getLocalDay,
} from '../../src/services/training/trainingDays';
import { getAccountToken } from '../../src/types/billing';
import { ROUTINE_CATEGORIES } from '../../src/types/training';
import { createFakeTransaction } from '../../test/support/billing/fakeReceipts';
import type { SeedContext } from './SeedContext';

/** Routines done on each day, from yesterday backwards. */
const ROUTINE_COUNTS = [4, 2, 3, 1];

export async function seedPlans({ admin, pro }: SeedContext): Promise<void> {
  const transaction = createFakeTransaction({
    transactionId: pro.devices.createId(),
    productId: 'pro_yearly',
    accountToken: getAccountToken(pro.userId),
    paidAt: admin.now(),
  });
  await recordTransaction(admin, transaction, pro.userId);

  for (const [index, routineCount] of ROUTINE_COUNTS.entries()) {
    const day = getLocalDay(subDays(admin.now(), index + 1).getTime());
    for (const category of ROUTINE_CATEGORIES.slice(0, routineCount)) {
      await setRoutineDone(pro, getDailyRoutine(category, day), day, true);
    }
  }
}
