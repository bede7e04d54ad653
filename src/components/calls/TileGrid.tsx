import chunk from 'lodash/chunk';
import maxBy from 'lodash/maxBy';
import partition from 'lodash/partition';
import range from 'lodash/range';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import type { CallMedia } from '../../device/callDevices';
import type { Tile } from '../../services/calls/listTiles';
import { space } from '../../theme/tokens';
import { CALL_LIMITS } from '../../types/call';
import { TileView } from './TileView';

/** Fits an avatar above a name. */
const MIN_TILE_HEIGHT = 72;

interface TileGridProps extends Pick<CallMedia, 'TrackView'> {
  tiles: readonly Tile[];
}

/** The column count that makes the shorter side of a tile longest. */
function getColumnCount(
  tileCount: number,
  { width, height }: { width: number; height: number },
): number {
  const maxColumnCount = Math.min(tileCount, CALL_LIMITS.cameraCount);
  return (
    maxBy(range(1, maxColumnCount + 1), columnCount =>
      Math.min(
        width / columnCount,
        height / Math.ceil(tileCount / columnCount),
      ),
    ) ?? 1
  );
}

/** In a large call with a camera on, the grid holds the cameras, and a strip under it holds everyone else. */
export function TileGrid({ tiles, TrackView }: TileGridProps): ReactElement {
  const [gridSize, setGridSize] = useState({ width: 1, height: 1 });
  const hasStrip =
    tiles.length > CALL_LIMITS.cameraCount &&
    tiles.some(tile => tile.videoTrack !== null);
  const [stripTiles, gridTiles] = partition(
    tiles,
    tile => hasStrip && tile.videoTrack === null,
  );
  const rows = chunk(gridTiles, getColumnCount(gridTiles.length, gridSize));

  return (
    <View style={styles.container}>
      <ScrollView
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => setGridSize(nativeEvent.layout)}
        contentContainerStyle={styles.gridContent}
      >
        {rows.map((rowTiles, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            {rowTiles.map(tile => (
              <TileView key={tile.userId} tile={tile} TrackView={TrackView} />
            ))}
          </View>
        ))}
      </ScrollView>
      {hasStrip && (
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
  container: { flex: 1, gap: space.xs },
  gridContent: { flexGrow: 1, gap: space.xs },
  row: {
    flexGrow: 1,
    height: MIN_TILE_HEIGHT,
    flexDirection: 'row',
    gap: space.xs,
  },
  strip: { flexGrow: 0, flexShrink: 0 },
  stripContent: { gap: space.xs },
});
