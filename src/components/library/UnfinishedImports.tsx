import FileClock from 'lucide-react-native/icons/file-clock';
import type { ReactElement } from 'react';
import { useImportIndex } from '../../hooks/importing/useImportIndex';
import type { UnfinishedImport } from '../../services/importing/importFiles';
import { Row, RowGroup } from '../ui';

/** The imports that a restart interrupted. Renders nothing if there are none. */
export function UnfinishedImports({
  onResume,
}: {
  onResume(unfinishedImport: UnfinishedImport): void;
}): ReactElement | null {
  const { unfinishedImports } = useImportIndex();
  if (unfinishedImports.length === 0) {
    return null;
  }
  return (
    <RowGroup>
      {unfinishedImports.map(unfinishedImport => (
        <Row
          key={unfinishedImport.id}
          hasChevron
          icon={FileClock}
          title={
            unfinishedImport.draftOfScriptId
              ? 'Finish your new draft'
              : 'Finish your import'
          }
          subtitle={unfinishedImport.title}
          onPress={() => onResume(unfinishedImport)}
        />
      ))}
    </RowGroup>
  );
}
