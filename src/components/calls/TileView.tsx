import compact from 'lodash/compact';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CallMedia } from '../../device/callDevices';
import type { Tile } from '../../services/calls/listTiles';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { PersonAvatar } from '../people/PersonAvatar';
import { AppText } from '../ui';

const STATUS_LABELS = {
  connecting: 'Connecting',
  retrying: 'Reconnecting',
  connected: null,
};

interface TileViewProps extends Pick<CallMedia, 'TrackView'> {
  tile: Tile;
  isNameOnly?: boolean;
}

export function TileView({
  tile,
  isNameOnly,
  TrackView,
}: TileViewProps): ReactElement {
  const palette = usePalette();
  const name = tile.isSelf ? 'You' : tile.displayName;
  const statusLabel = STATUS_LABELS[tile.status];
  const mediaLabel = tile.videoTrack ? 'on camera' : 'sound only';
  return (
    <View
      accessible
      role="img"
      aria-label={compact([
        name,
        statusLabel ?? mediaLabel,
        tile.isMuted && 'muted',
      ]).join(', ')}
      style={[
        styles.tile,
        isNameOnly ? styles.nameOnly : styles.fill,
        { backgroundColor: palette.field },
      ]}
    >
      {tile.videoTrack && (
        <TrackView track={tile.videoTrack} isMirrored={tile.isMirrored} />
      )}
      {!tile.videoTrack && !isNameOnly && (
        <View style={styles.placeholder}>
          {statusLabel ? (
            <AppText
              variant="micro"
              tone="quiet"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {statusLabel}…
            </AppText>
          ) : (
            <PersonAvatar userId={tile.userId} size={44} />
          )}
        </View>
      )}
      <View style={[styles.name, { backgroundColor: palette.card }]}>
        {isNameOnly && statusLabel !== null && (
          <View>
            <Hourglass size={12} color={palette.warning} />
          </View>
        )}
        {tile.isMuted && (
          <View>
            <MicOff size={12} color={palette.danger} />
          </View>
        )}
        <AppText
          variant="micro"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={styles.nameText}
        >
          {name}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    justifyContent: 'flex-end',
    padding: space.xs,
    borderRadius: corner.md,
    overflow: 'hidden',
  },
  fill: { flex: 1 },
  nameOnly: { maxWidth: 140 },
  placeholder: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  name: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: corner.sm,
  },
  nameText: { flexShrink: 1 },
});
