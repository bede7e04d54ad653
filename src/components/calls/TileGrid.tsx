import chunk from 'lodash/chunk';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CallMedia } from '../../device/callDevices';
import type { Tile } from '../../services/calls/listTiles';
import { space } from '../../theme/tokens';
import { CALL_LIMITS } from '../../types/call';
import { TileView } from './TileView';

interface TileGridProps extends Pick<CallMedia, 'TrackView'> {
  tiles: readonly Tile[];
  /** True when the grid is wider than it is tall. */
  isCompact: boolean;
}

function getColumnCount(tileCount: number, isCompact: boolean): number {
  if (isCompact) {
    return tileCount === 3 ? 3 : 2;
  }
  return tileCount > 2 ? 2 : 1;
}

/** In a large call the grid holds the cameras, and a strip under it holds everyone else. */
export function TileGrid({
  tiles,
  isCompact,
  TrackView,
}: TileGridProps): ReactElement {
  const [gridTiles, stripTiles] = partition(
    tiles,
    tile => tiles.length <= CALL_LIMITS.cameraCount || tile.videoTrack !== null,
  );
  return (
    <View style={styles.grid}>
      {chunk(gridTiles, getColumnCount(gridTiles.length, isCompact)).map(
        (rowTiles, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowTiles.map(tile => (
              <TileView key={tile.userId} tile={tile} TrackView={TrackView} />
            ))}
          </View>
        ),
      )}
      {stripTiles.length > 0 && (
        <ScrollView
          horizontal
          style={styles.strip}
          contentContainerStyle={styles.stripContent}
        >
          {stripTiles.map(tile => (
            <TileView
              key={tile.userId}
              tile={tile}
              TrackView={TrackView}
              isNameOnly
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flex: 1, justifyContent: 'center', gap: space.xs },
  row: { flex: 1, flexDirection: 'row', gap: space.xs },
  strip: { flexGrow: 0 },
  stripContent: { gap: space.xs },
});
