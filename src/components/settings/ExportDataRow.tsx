import Download from 'lucide-react-native/icons/download';
import { useState, type ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useAction } from '../../hooks/useAction';
import { useEmail } from '../../hooks/useEmail';
import { useSession } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { exportAccount } from '../../services/exporting/exportAccount';
import {
  Button,
  ErrorBanner,
  OfflineBanner,
  Row,
  RowGroup,
  Sheet,
  ToggleRow,
} from '../ui';

function ExportDataSheet({ onClose }: { onClose(): void }): ReactElement {
  const session = useSession();
  const email = useEmail();
  const { showToast } = useToast();
  const [includesMedia, setIncludesMedia] = useState(true);
  const dataExport = useAction(async () => {
    const missingCount = await exportAccount(session, { email, includesMedia });
    onClose();
    if (missingCount > 0) {
      showToast(
        `Left out ${formatCount(missingCount, 'file')} that this phone couldn't get. Export from the phone you recorded on.`,
      );
    }
  });
  return (
    <Sheet
      title="Export my data"
      isPadded={false}
      onClose={onClose}
      footer={
        <>
          <OfflineBanner message="Go online to export your data." />
          <ErrorBanner message={dataExport.errorMessage} />
          <Button
            label="Export"
            isBusy={dataExport.isPending}
            onPress={dataExport.run}
          />
        </>
      }
    >
      <RowGroup>
        <Row
          title="All your work in one file"
          subtitle="Scripts, notes, progress, tests, comments, posts and purchases, as JSON"
        />
        <ToggleRow
          title="Takes, recordings and photos"
          subtitle="As separate files"
          value={includesMedia}
          onChange={setIncludesMedia}
        />
      </RowGroup>
    </Sheet>
  );
}

export function ExportDataRow(): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        icon={Download}
        title="Export my data"
        hasChevron
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ExportDataSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}
