import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { PersonRow } from '../components/people/PersonRow';
import { HiddenItemsRow } from '../components/safety/HiddenItemsRow';
import { UnblockButton } from '../components/safety/UnblockButton';
import { OfflineBanner, RowGroup, Screen, StatusView } from '../components/ui';
import { ServerLoadingView } from '../components/app/ServerLoadingView';
import { useBlocks } from '../hooks/feed/useSafety';

export function BlockedPeopleScreen({
  onBack,
}: {
  onBack(): void;
}): ReactElement {
  const { hasSynced, records: blocks } = useBlocks();
  return (
    <Screen title="Blocked people" onBack={onBack}>
      <OfflineBanner message="Your changes take effect when you're back online." />
      {blocks.length > 0 && (
        <RowGroup footnote="You can't see each other's posts or comments, or follow each other.">
          {blocks.map(({ blockedId }) => (
            <PersonRow
              key={blockedId}
              userId={blockedId}
              trailing={<UnblockButton userId={blockedId} />}
            />
          ))}
        </RowGroup>
      )}
      {blocks.length === 0 && !hasSynced && (
        <ServerLoadingView label="Getting your list" />
      )}
      {blocks.length === 0 && hasSynced && (
        <StatusView
          icon={ShieldCheck}
          title="Nobody is blocked"
          message="To block someone, open the menu on their post, comment or profile."
        />
      )}
      <HiddenItemsRow />
    </Screen>
  );
}
