import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Pdf from 'react-native-pdf';
import type { PdfViewProps } from '../importDevices';

const FIT_WIDTH = 0;

export function PdfView({
  uri,
  initialPageNumber,
  onError,
}: PdfViewProps): ReactElement {
  return (
    <Pdf
      source={{ uri }}
      page={initialPageNumber}
      fitPolicy={FIT_WIDTH}
      onError={onError}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({
  pdf: { flex: 1, backgroundColor: 'transparent' },
});
