import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Film from 'lucide-react-native/icons/film';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useUploadState } from '../../hooks/media/useUploadState';
import { useTakeEditor } from '../../hooks/tape/useTakeEditor';
import { formatTakeName, isSlate } from '../../services/tape/takes';
import { usePalette } from '../../theme/appearance';
import { corner } from '../../theme/tokens';
import type { Take } from '../../types/take';
import { Chip, Row } from '../ui';
import { describeTake } from './takeText';

interface TakeRowProps {
  take: Take;
  isSelected: boolean;
  onPress(): void;
}

export function TakeRow({
  take,
  isSelected,
  onPress,
}: TakeRowProps): ReactElement {
  const palette = usePalette();
  const editor = useTakeEditor();
  const upload = useUploadState(take.mediaKey);
  const name = formatTakeName(take);
  const Icon = isSlate(take) ? Clapperboard : Film;
  const selectedTile = (
    <View style={[styles.tile, { backgroundColor: palette.accentFill }]}>
      <Icon size={20} color={palette.onAccent} />
    </View>
  );
  return (
    <Row
      {...(isSelected ? { leading: selectedTile } : { icon: Icon })}
      title={name}
      subtitle={describeTake(take, upload)}
      onPress={onPress}
      trailing={
        <Chip
          label={take.isKept ? 'Kept' : 'Keep'}
          accessibilityLabel={`Keep ${name}`}
          isSelected={take.isKept}
          onPress={() => editor.update(take, { isKept: !take.isKept })}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: { padding: 8, borderRadius: corner.sm },
});
