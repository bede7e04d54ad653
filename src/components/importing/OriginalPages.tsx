import { FlashList } from '@shopify/flash-list';
import FileX from 'lucide-react-native/icons/file-x';
import { Suspense, useCallback, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevices } from '../../hooks/useServices';
import type { ReadResult } from '../../services/importing/readSource';
import { space } from '../../theme/tokens';
import { LoadingView, StatusView } from '../ui';
import { PagePhoto } from './PagePhoto';

interface OriginalPagesProps {
  result: ReadResult;
  initialPageNumber: number;
}

export function OriginalPages({
  result: { script, originalUris },
  initialPageNumber,
}: OriginalPagesProps): ReactElement {
  const { PdfView } = useDevices();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const pdfUri = script.sourceType === 'pdf' ? originalUris[0] : undefined;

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
        <FlashList
          data={originalUris}
          initialScrollIndex={initialPageNumber - 1}
          renderItem={({ item: uri, index }) => (
            <View style={styles.photo}>
              <PagePhoto uri={uri} pageNumber={index + 1} />
            </View>
          )}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pages: { flex: 1, paddingHorizontal: space.lg },
  photo: { paddingBottom: space.sm },
});
