import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PagePhotos } from '../../hooks/importing/usePagePhotos';
import { space } from '../../theme/tokens';
import { AppText, Card, IconButton } from '../ui';
import { PagePhoto } from './PagePhoto';

export function PhotoGrid({ photos }: { photos: PagePhotos }): ReactElement {
  return (
    <View style={styles.grid}>
      {photos.uris.map((uri, index) => {
        const pageNumber = index + 1;
        return (
          <Card key={uri} style={styles.tile}>
            <View style={styles.bar}>
              <AppText variant="label" style={styles.title}>
                Page {pageNumber}
              </AppText>
              <IconButton
                icon={Trash}
                tone="quiet"
                label={`Remove page ${pageNumber}`}
                onPress={() => photos.removePhoto(index)}
              />
            </View>
            <PagePhoto uri={uri} pageNumber={pageNumber} />
            <View style={styles.bar}>
              <IconButton
                icon={ArrowLeft}
                label={`Move page ${pageNumber} earlier`}
                isDisabled={index === 0}
                onPress={() => photos.movePhoto(index, index - 1)}
              />
              <IconButton
                icon={Camera}
                label={`Retake page ${pageNumber}`}
                onPress={() =>
                  photos.requestPhotos({ origin: 'camera', replacedUri: uri })
                }
              />
              <IconButton
                icon={ArrowRight}
                label={`Move page ${pageNumber} later`}
                isDisabled={pageNumber === photos.uris.length}
                onPress={() => photos.movePhoto(index, index + 1)}
              />
            </View>
          </Card>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: space.md,
  },
  tile: { width: '48.4%', padding: 0, gap: 0 },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  title: { paddingLeft: space.md },
});
