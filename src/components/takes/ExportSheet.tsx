import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { formatCount } from '../../constants/format';
import { useTakeExport } from '../../hooks/tape/useTakeExport';
import { useToast } from '../../hooks/useToast';
import type { Take } from '../../types/take';
import { AppText, Button, ErrorBanner, ProgressBar, Sheet } from '../ui';
import { ExportOptions } from './ExportOptions';

export function ExportSheet({
  keptTakes,
  onClose,
}: {
  keptTakes: readonly Take[];
  onClose(): void;
}): ReactElement {
  const { showToast } = useToast();
  const takeExport = useTakeExport(keptTakes, () => {
    onClose();
    showToast('Exported. Break a leg.');
  });
  const { files, percent, errorMessage, start, cancel } = takeExport;

  if (percent !== null) {
    return (
      <Sheet
        title="Export"
        onClose={cancel}
        footer={<Button variant="secondary" label="Cancel" onPress={cancel} />}
      >
        <AppText>
          Making {formatCount(files.length, 'video')}: {percent}%
        </AppText>
        <ProgressBar label="Export progress" fraction={percent / 100} />
        <AppText variant="caption" tone="quiet">
          Keep Cuelight open. Your takes stay as they are.
        </AppText>
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Export"
      isPadded={false}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner message={errorMessage} />
          <Button
            icon={Share}
            label={`Share ${formatCount(files.length, 'video')}`}
            isDisabled={files.length === 0}
            onPress={start}
          />
        </>
      }
    >
      <ExportOptions takeExport={takeExport} />
    </Sheet>
  );
}
