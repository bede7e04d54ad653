import CirclePlus from 'lucide-react-native/icons/circle-plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import type { Billing } from '../../device/billingDevices';
import { useCheckout } from '../../hooks/billing/useCheckout';
import { useIsOnline } from '../../hooks/useIsOnline';
import { Banner, Row, RowGroup } from '../ui';

interface PurchasesGroupProps {
  billing: Billing;
  onBuyMinutes(): void;
}

export function PurchasesGroup({
  billing,
  onBuyMinutes,
}: PurchasesGroupProps): ReactElement {
  const isOnline = useIsOnline();
  const { restore, isRestoring, notice } = useCheckout(billing);
  return (
    <>
      <RowGroup title="Purchases">
        <Row
          icon={CirclePlus}
          title="Buy minutes"
          subtitle="Extra synthetic voice time"
          hasChevron
          onPress={onBuyMinutes}
        />
        <Row
          icon={RotateCcw}
          title="Restore purchases"
          subtitle={
            isRestoring
              ? 'Asking the store…'
              : 'If something you paid for is missing'
          }
          isDisabled={isRestoring || !isOnline}
          onPress={restore}
        />
      </RowGroup>
      {notice && <Banner {...notice} />}
    </>
  );
}
