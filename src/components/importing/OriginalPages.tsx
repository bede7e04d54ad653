import FileX from 'lucide-react-native/icons/file-x';
import { Suspense, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevices } from '../../hooks/useServices';
import { space } from '../../theme/tokens';
import { LoadingView, StatusView } from '../ui';
import { OriginalPhotos } from './OriginalPhotos';

interface OriginalPagesProps {
  uris: readonly string[];
  isPdf: boolean;
  initialPageNumber: number;
}

export function OriginalPages({
  uris,
  isPdf,
  initialPageNumber,
}: OriginalPagesProps): ReactElement {
  const { PdfView } = useDevices();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const pdfUri = isPdf ? uris[0] : undefined;

  if (hasFailed) {
    return (
      <StatusView
        icon={FileX}
        tone="warning"
        title="Can't show the original"
        message="Its text was read all the same. Check it under Lines."
      />
    );
  }
  return (
    <View style={styles.pages}>
      {pdfUri ? (
        <Suspense fallback={<LoadingView label="Opening the original" />}>
          <PdfView
            uri={pdfUri}
            initialPageNumber={initialPageNumber}
            onError={handleError}
          />
        </Suspense>
      ) : (
        <OriginalPhotos uris={uris} initialPageNumber={initialPageNumber} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, paddingHorizontal: space.lg },
});
