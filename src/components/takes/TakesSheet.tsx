import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Video from 'lucide-react-native/icons/video';
import type { ReactElement } from 'react';
import type { ScriptTakes } from '../../hooks/tape/useScriptTakes';
import { useSession } from '../../hooks/useServices';
import { formatTakeName, updateTake } from '../../services/tape/takes';
import { takeNoteSchema, type TapeTarget } from '../../types/take';
import { MenuSheet, PromptSheet } from '../ui';
import { ExportSheet } from './ExportSheet';

export type TakesSheetName = 'record' | 'note' | 'export';

interface TakesSheetProps {
  name: TakesSheetName;
  scriptTakes: ScriptTakes;
  onRecord(target: TapeTarget): void;
  onClose(): void;
}

/** Mounted outside the layout, so that turning the phone loses no note and stops no export. */
export function TakesSheet({
  name,
  scriptTakes: { keptTakes, selectedTake, target },
  onRecord,
  onClose,
}: TakesSheetProps): ReactElement | undefined {
  const session = useSession();
  switch (name) {
    case 'export':
      return <ExportSheet keptTakes={keptTakes} onClose={onClose} />;
    case 'note':
      return (
        selectedTake && (
          <PromptSheet
            title={`Note on ${formatTakeName(selectedTake)}`}
            label="Note"
            initialValue={selectedTake.note}
            schema={takeNoteSchema}
            onSubmit={note => updateTake(session, selectedTake, { note })}
            onClose={onClose}
          />
        )
      );
    case 'record':
      return (
        target && (
          <MenuSheet
            title="Record another"
            items={[
              {
                title: 'Record a take',
                icon: Video,
                onPress: () => onRecord(target),
              },
              {
                title: 'Record a slate',
                subtitle: 'Introduce yourself to casting',
                icon: Clapperboard,
                onPress: () => onRecord({ ...target, isSlate: true }),
              },
            ]}
            onClose={onClose}
          />
        )
      );
  }
}
