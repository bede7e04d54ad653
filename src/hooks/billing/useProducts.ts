import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Billing, StoreProduct } from '../../device/billingDevices';

export function useProducts(billing: Billing): UseQueryResult<StoreProduct[]> {
  return useQuery({
    queryKey: ['storeProducts'],
    queryFn: () => billing.products(),
    networkMode: 'always',
    retry: false,
  });
}
