import FilePlus from 'lucide-react-native/icons/file-plus';
import Library from 'lucide-react-native/icons/library';
import Menu from 'lucide-react-native/icons/menu';
import Plus from 'lucide-react-native/icons/plus';
import Settings from 'lucide-react-native/icons/settings';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { useState, type ReactElement } from 'react';
import { RefusedChanges } from '../components/library/RefusedChanges';
import { ScriptList } from '../components/library/ScriptList';
import { SidePanel } from '../components/library/SidePanel';
import { StarterOffer } from '../components/library/StarterOffer';
import {
  Button,
  IconButton,
  LoadingView,
  Screen,
  StatusView,
} from '../components/ui';
import { useLibrary } from '../hooks/library/useLibrary';
import { useStarterOffer } from '../hooks/library/useStarterOffer';
import { useIsOnline } from '../hooks/useIsOnline';

interface LibraryScreenProps {
  onImport(): void;
  onOpenScript(scriptId: string): void;
  onOpenSection(section: 'notes' | 'settings'): void;
}

export function LibraryScreen({
  onImport,
  onOpenScript,
  onOpenSection,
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
      destinations={[
        {
          title: 'Library',
          icon: Library,
          onPress: () => setIsPanelOpen(false),
        },
        {
          title: 'Notes',
          icon: StickyNote,
          onPress: () => onOpenSection('notes'),
        },
      ]}
      footerDestinations={[
        {
          title: 'Settings',
          icon: Settings,
          onPress: () => onOpenSection('settings'),
        },
      ]}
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
        {isLoading && <LoadingView label="Getting your scripts" />}
        {hasScripts && (
          <ScriptList
            entries={entries}
            header={<RefusedChanges />}
            onOpenScript={onOpenScript}
          />
        )}
        {!isLoading && !hasScripts && (
          <>
            <RefusedChanges />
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
