import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import { STORES } from '../../constants/stores';
import { useToast } from '../../hooks/useToast';
import type { PlanStatus } from '../../types/plans';
import { Row, RowGroup } from '../ui';
import { describePlan } from './planText';

export function PlanGroup({ plan }: { plan: PlanStatus }): ReactElement {
  const { showError } = useToast();
  const store = plan.subscription && STORES[plan.subscription.store];
  return (
    <RowGroup title="Plan">
      <Row icon={plan.isPro ? Sparkles : Ticket} {...describePlan(plan)} />
      {store && (
        <Row
          icon={CreditCard}
          title="Manage or cancel"
          subtitle={`In your ${store.name} subscriptions. Your work stays if Pro ends.`}
          hasChevron
          onPress={() =>
            Linking.openURL(store.subscriptionsUrl).catch(showError)
          }
        />
      )}
    </RowGroup>
  );
}
