import { useState, type ReactElement } from 'react';
import { ConfirmDeletionSheet } from '../components/account/ConfirmDeletionSheet';
import { PlanGroup } from '../components/billing/PlanGroup';
import { ExportDataRow } from '../components/settings/ExportDataRow';
import {
  AppText,
  Banner,
  Button,
  Card,
  OfflineBanner,
  Row,
  RowGroup,
  Screen,
  ToggleRow,
} from '../components/ui';
import { usePlan } from '../hooks/billing/usePlan';
import { useScripts } from '../hooks/scripts/useScripts';
import { useTroupes } from '../hooks/troupes/useTroupes';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSession } from '../hooks/useServices';

export function DeleteAccountScreen({
  onBack,
}: {
  onBack(): void;
}): ReactElement {
  const { userId } = useSession();
  const plan = usePlan();
  const isOnline = useIsOnline();
  const ownedTroupes = useTroupes().troupes.filter(
    ({ ownerId }) => ownerId === userId,
  );
  const sharedScripts = useScripts().scripts.filter(
    ({ ownerId, memberIds }) => ownerId === userId && memberIds.length > 0,
  );
  const [keepsSharedScripts, setKeepsSharedScripts] = useState(true);
  const [isConfirming, setIsConfirming] = useState(false);
  const sharedTitles = sharedScripts
    .map(({ title }) => `“${title}”`)
    .join(', ');

  return (
    <Screen
      title="Delete account"
      onBack={onBack}
      footer={
        <Button
          variant="danger"
          label="Delete my account"
          isDisabled={!isOnline}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <OfflineBanner message="Go online to delete your account." />
      <Card>
        <AppText variant="title">This removes everything</AppText>
        <AppText tone="quiet">
          Your sign-in, profile and posts end at once, and this phone forgets
          your account. Your scripts, notes, recordings, takes and comments are
          erased from our servers within 30 days.
        </AppText>
      </Card>
      {plan.isPro && (
        <>
          <Banner
            title="Cancel Pro first"
            message="Deleting your account doesn't cancel your subscription. The store keeps charging until you cancel there."
          />
          <PlanGroup plan={plan} />
        </>
      )}
      {ownedTroupes.length + sharedScripts.length > 0 && (
        <RowGroup title="Your troupes">
          {ownedTroupes.map(({ id, name, memberIds }) => (
            <Row
              key={id}
              title={name}
              subtitle={
                memberIds.length > 1
                  ? 'Passes to its longest-standing member'
                  : "Ends, as you're its only member"
              }
            />
          ))}
          {sharedScripts.length > 0 && (
            <ToggleRow
              title="Let members keep my shared scripts"
              subtitle={`They ${keepsSharedScripts ? 'keep' : 'lose'} ${sharedTitles}.`}
              value={keepsSharedScripts}
              onChange={setKeepsSharedScripts}
            />
          )}
        </RowGroup>
      )}
      <RowGroup title="Before you go">
        <ExportDataRow />
      </RowGroup>
      {isConfirming && (
        <ConfirmDeletionSheet
          keepsSharedScripts={keepsSharedScripts}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
