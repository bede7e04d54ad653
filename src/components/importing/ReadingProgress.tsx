import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';
import type { ImportProgress } from '../../importing/importOptions';
import { LoadingView, ProgressBar, StatusView } from '../ui';

export function ReadingProgress({
  progress,
}: {
  progress: ImportProgress | null;
}): ReactElement {
  if (progress?.stage === 'detecting') {
    return <LoadingView label="Finding the characters and their lines" />;
  }
  if (!progress?.pageCount) {
    return <LoadingView label="Reading your script" />;
  }
  const { stage, pageNumber, pageCount } = progress;
  return (
    <StatusView
      icon={ScanText}
      title={
        stage === 'recognizing' ? 'Recognizing the text' : 'Reading your script'
      }
      message={`Page ${pageNumber} of ${pageCount}`}
    >
      <ProgressBar label="Pages read" fraction={(pageNumber - 1) / pageCount} />
    </StatusView>
  );
}
