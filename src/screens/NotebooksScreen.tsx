import groupBy from 'lodash/groupBy';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import {
  LoadingView,
  Row,
  RowGroup,
  Screen,
  StatusView,
} from '../components/ui';
import { formatCount } from '../constants/format';
import { useAllNotes } from '../hooks/notes/useNotes';
import { useScripts } from '../hooks/scripts/useScripts';

interface NotebooksScreenProps {
  onBack(): void;
  onOpenNotes(scriptId: string): void;
}

/** Lists every script that has notes, including scripts that have left the Library. */
export function NotebooksScreen({
  onBack,
  onOpenNotes,
}: NotebooksScreenProps): ReactElement {
  const { isLoaded, notes } = useAllNotes();
  const { scripts } = useScripts();
  return (
    <Screen title="Notes" onBack={onBack}>
      {!isLoaded && <LoadingView label="Opening your notes" />}
      {isLoaded && notes.length === 0 && (
        <StatusView
          icon={StickyNote}
          title="No notes yet"
          message="Open a script and tap any line, then Note. Only you can see what you write."
        />
      )}
      <RowGroup>
        {Object.entries(groupBy(notes, note => note.scriptId)).map(
          ([scriptId, scriptNotes]) => {
            const script = scripts.find(({ id }) => id === scriptId);
            return (
              <Row
                key={scriptId}
                icon={StickyNote}
                title={script?.title ?? scriptNotes[0]?.scriptTitle ?? ''}
                subtitle={
                  formatCount(scriptNotes.length, 'note') +
                  (script ? '' : ' · no longer in your Library')
                }
                hasChevron
                onPress={() => onOpenNotes(scriptId)}
              />
            );
          },
        )}
      </RowGroup>
    </Screen>
  );
}
