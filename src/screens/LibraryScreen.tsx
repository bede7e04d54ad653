import FilePlus from 'lucide-react-native/icons/file-plus';
import Menu from 'lucide-react-native/icons/menu';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import {
  UpNextCard,
  type UpNextCardProps,
} from '../components/learning/UpNextCard';
import { RefusedChanges } from '../components/library/RefusedChanges';
import { ScriptList } from '../components/library/ScriptList';
import { SidePanel } from '../components/library/SidePanel';
import type { AppSection } from '../components/library/SidePanelMenu';
import { StarterOffer } from '../components/library/StarterOffer';
import { UnfinishedImports } from '../components/library/UnfinishedImports';
import { Button, IconButton, Screen, StatusView } from '../components/ui';
import { ServerLoadingView } from '../components/app/ServerLoadingView';
import { useLibrary } from '../hooks/library/useLibrary';
import { useStarterOffer } from '../hooks/library/useStarterOffer';
import { useIsOnline } from '../hooks/useIsOnline';
import type { UnfinishedImport } from '../services/importing/importFiles';

interface LibraryScreenProps extends UpNextCardProps {
  onImport(): void;
  onResumeImport(unfinishedImport: UnfinishedImport): void;
  onOpenSection(section: AppSection): void;
}

export function LibraryScreen({
  onImport,
  onResumeImport,
  onOpenSection,
  ...scriptActions
}: LibraryScreenProps): ReactElement {
  const { isLoaded, entries } = useLibrary();
  const starterOffer = useStarterOffer();
  const isOnline = useIsOnline();
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  if (starterOffer.status === 'open') {
    return <StarterOffer onAnswered={starterOffer.close} />;
  }
  const isLoading =
    !isLoaded || (starterOffer.status === 'unknown' && isOnline);
  const hasScripts = !isLoading && entries.length > 0;

  return (
    <SidePanel
      isOpen={isPanelOpen}
      onOpenChange={setIsPanelOpen}
      onOpenSection={onOpenSection}
    >
      <Screen
        title="Library"
        isScrollable={!hasScripts}
        headerLeft={
          <IconButton
            icon={Menu}
            label="Open menu"
            onPress={() => setIsPanelOpen(true)}
          />
        }
        headerRight={
          <IconButton icon={Plus} label="Import a script" onPress={onImport} />
        }
      >
        {isLoading && (
          <ServerLoadingView label="Getting your scripts">
            <Button label="Import" onPress={onImport} />
          </ServerLoadingView>
        )}
        {hasScripts && (
          <ScriptList
            entries={entries}
            header={
              <>
                <RefusedChanges />
                <UnfinishedImports onResume={onResumeImport} />
                <UpNextCard {...scriptActions} />
              </>
            }
            onOpenScript={scriptActions.onOpenScript}
          />
        )}
        {!isLoading && !hasScripts && (
          <>
            <RefusedChanges />
            <UnfinishedImports onResume={onResumeImport} />
            <StatusView
              icon={FilePlus}
              title="Import your first script"
              message="A PDF, a Word or Final Draft file, pasted text, or a photo of the page."
            >
              <Button label="Import" onPress={onImport} />
            </StatusView>
          </>
        )}
      </Screen>
    </SidePanel>
  );
}
