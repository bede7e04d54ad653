import truncate from 'lodash/truncate';
import FileText from 'lucide-react-native/icons/file-text';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import type { PreviewEditor } from '../../hooks/importing/usePreviewEditor';
import { setTitle } from '../../importing/preview/corrections';
import { titleSchema, type SourceType } from '../../types/script';
import { PromptSheet, Row, RowGroup } from '../ui';
import { RowIconButton } from './RowIconButton';

const SOURCE_LABELS: Record<SourceType, string> = {
  pdf: 'PDF',
  docx: 'Word',
  odt: 'ODT',
  rtf: 'RTF',
  fdx: 'Final Draft',
  fountain: 'Fountain',
  text: 'Text',
  photo: 'Photos',
};

export function PreviewTitle({
  editor,
}: {
  editor: PreviewEditor;
}): ReactElement {
  const [isRenaming, setIsRenaming] = useState(false);
  const { title, sourceType, scenes } = editor.selectedScript;
  const summary = [
    SOURCE_LABELS[sourceType],
    formatCount(scenes.length, 'scene'),
    formatCount(editor.characters.length, 'character'),
  ].join(' · ');
  return (
    <>
      <RowGroup>
        <Row
          icon={FileText}
          title={truncate(title, { length: 60, omission: '…' })}
          subtitle={summary}
          trailing={
            <RowIconButton
              icon={Pencil}
              label="Edit the title"
              onPress={() => setIsRenaming(true)}
            />
          }
        />
      </RowGroup>
      {isRenaming && (
        <PromptSheet
          title="Edit the title"
          label="Title"
          initialValue={title}
          schema={titleSchema}
          inputProps={{ selectTextOnFocus: true, autoCapitalize: 'words' }}
          onSubmit={newTitle =>
            editor.applyCorrection(
              setTitle(editor.preview, newTitle),
              'Title changed',
            )
          }
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
