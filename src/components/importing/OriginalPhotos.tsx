import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  ResumableZoom,
  type ResumableZoomRefType,
} from 'react-native-zoom-toolkit';
import { corner } from '../../theme/tokens';
import { AppText, IconButton } from '../ui';
import { PagePhoto } from './PagePhoto';

const ZOOM_FACTOR = 2;
/** A double tap zooms straight to this. */
const MAX_SCALE = 4;

interface OriginalPhotosProps {
  uris: readonly string[];
  initialPageNumber: number;
}

/** One page at a time. A pinch, a double tap or the buttons zoom it. */
export function OriginalPhotos({
  uris,
  initialPageNumber,
}: OriginalPhotosProps): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [pageNumber, setPageNumber] = useState(initialPageNumber);
  const [{ width, height }, setFrameSize] = useState({ width: 0, height: 0 });
  const uri = uris[pageNumber - 1];

  const multiplyScale = (factor: number): void =>
    zoomRef.current?.zoom(factor * zoomRef.current.getState().scale);

  return (
    // On Android, a sheet's Modal is outside the app's gesture root.
    <GestureHandlerRootView>
      <View
        style={styles.frame}
        onLayout={event => setFrameSize(event.nativeEvent.layout)}
      >
        {uri !== undefined && width > 0 && (
          <ResumableZoom key={uri} ref={zoomRef} maxScale={MAX_SCALE}>
            <PagePhoto
              uri={uri}
              pageNumber={pageNumber}
              size={{ width, height }}
            />
          </ResumableZoom>
        )}
      </View>
      <View style={styles.bar}>
        <IconButton
          icon={ChevronLeft}
          label="Previous page"
          isDisabled={pageNumber <= 1}
          onPress={() => setPageNumber(pageNumber - 1)}
        />
        <AppText variant="caption" tone="quiet">
          {pageNumber} of {uris.length}
        </AppText>
        <IconButton
          icon={ChevronRight}
          label="Next page"
          isDisabled={pageNumber >= uris.length}
          onPress={() => setPageNumber(pageNumber + 1)}
        />
        <View style={styles.spacer} />
        <IconButton
          icon={ZoomOut}
          label="Zoom out"
          onPress={() => multiplyScale(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon={ZoomIn}
          label="Zoom in"
          onPress={() => multiplyScale(ZOOM_FACTOR)}
        />
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden', borderRadius: corner.md },
  bar: { flexDirection: 'row', alignItems: 'center' },
  spacer: { flex: 1 },
});
