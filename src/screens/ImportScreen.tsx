import Camera from 'lucide-react-native/icons/camera';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { AppText, Card, Row, RowGroup, Screen } from '../components/ui';
import { formatCount } from '../constants/format';
import { useFilePicker } from '../hooks/importing/useFilePicker';
import { useImportIndex } from '../hooks/importing/useImportIndex';
import { usePastedText } from '../hooks/importing/usePastedText';
import { IMPORT_LIMITS } from '../importing/importLimits';
import type { ImportSource } from '../services/importing/readSource';

interface ImportScreenProps {
  isDraft: boolean;
  onBack(): void;
  onPaste(): void;
  onPhotograph(): void;
  onRead(source: ImportSource): void;
}

export function ImportScreen({
  isDraft,
  onBack,
  onPaste,
  onPhotograph,
  onRead,
}: ImportScreenProps): ReactElement {
  const pickFile = useFilePicker(onRead);
  const hasPastedText = usePastedText().text !== '';
  const photoCount = useImportIndex().photoKeys.length;
  return (
    <Screen title={isDraft ? 'New draft' : 'Import'} onBack={onBack}>
      <RowGroup
        title={isDraft ? 'Where is the new draft?' : 'Where is your script?'}
        footnote="Scripts are read on this phone, even offline, and stay private unless you share them."
      >
        <Row
          hasChevron
          icon={FolderOpen}
          title="Choose a file"
          subtitle="PDF, Word, ODT, RTF, Final Draft, Fountain or text"
          onPress={pickFile}
        />
        <Row
          hasChevron
          icon={ClipboardPaste}
          title="Paste text"
          subtitle={
            hasPastedText
              ? 'Continue with the text you pasted'
              : 'From an email, a message or a website'
          }
          onPress={onPaste}
        />
        <Row
          hasChevron
          icon={Camera}
          title="Photograph pages"
          subtitle={
            photoCount > 0
              ? `Continue with your ${formatCount(photoCount, 'photo')}`
              : `Take or choose up to ${IMPORT_LIMITS.photoCount} photos`
          }
          onPress={onPhotograph}
        />
      </RowGroup>
      <Card>
        <AppText variant="label">Sides in your inbox?</AppText>
        <AppText variant="caption" tone="quiet">
          Open the attachment in Mail or Files, tap Share, and choose Cuelight.
        </AppText>
      </Card>
    </Screen>
  );
}
