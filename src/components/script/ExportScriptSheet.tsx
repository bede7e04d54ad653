import FileText from 'lucide-react-native/icons/file-text';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactElement } from 'react';
import { useNotesByLineId } from '../../hooks/notes/useNotes';
import { useAction } from '../../hooks/useAction';
import { useSession } from '../../hooks/useServices';
import { formatCueScript } from '../../services/exporting/formatCueScript';
import { formatFountain } from '../../services/exporting/formatFountain';
import { shareTextFile } from '../../services/exporting/shareTextFile';
import { ErrorBanner, Row, RowGroup, Sheet } from '../ui';
import type { OpenScript } from './ScriptGate';

export function ExportScriptSheet({
  content,
  role,
  onClose,
}: OpenScript & { onClose(): void }): ReactElement {
  const session = useSession();
  const { id, title } = content.script;
  const notesByLineId = useNotesByLineId(id);
  const sharing = useAction(async (format: 'fountain' | 'cueScript') => {
    await shareTextFile(
      session,
      format === 'fountain'
        ? {
            title,
            extension: 'fountain',
            text: formatFountain(content, notesByLineId),
          }
        : {
            title: `${title} cue script`,
            extension: 'txt',
            text: formatCueScript(content, role.characterIds),
          },
    );
    onClose();
  });
  const hasRole = role.lineCount > 0;
  return (
    <Sheet
      title="Export"
      isPadded={false}
      onClose={onClose}
      footer={<ErrorBanner message={sharing.errorMessage} />}
    >
      <RowGroup>
        <Row
          icon={FileText}
          title="Script with my notes"
          subtitle="A Fountain file, for screenwriting apps or any text editor"
          onPress={() => sharing.run('fountain')}
        />
        <Row
          icon={ScrollText}
          title="Cue script"
          subtitle={
            hasRole
              ? 'Only your lines and their cues'
              : 'Choose your role first'
          }
          isDisabled={!hasRole}
          onPress={() => sharing.run('cueScript')}
        />
      </RowGroup>
    </Sheet>
  );
}
