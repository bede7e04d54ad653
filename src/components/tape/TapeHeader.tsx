import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { darkPalette } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { AppText, Chip, IconButton, Touchable } from '../ui';
import { OVERLAY_STYLE } from './overlayStyle';
import type { TapeSheetName } from './TapeSheets';

interface TapeHeaderProps {
  tape: SelfTape;
  onOpenSheet(name: TapeSheetName): void;
  onBack(): void;
}

export function TapeHeader({
  tape: { details, target, onChangeTarget },
  onOpenSheet,
  onBack,
}: TapeHeaderProps): ReactElement {
  const { isSlate = false } = target;
  const title = details.sceneHeading || details.scriptTitle;
  return (
    <View style={styles.header}>
      <View style={[styles.group, styles.shrinkable]}>
        <IconButton icon={ChevronLeft} label="Go back" onPress={onBack} />
        <Touchable
          aria-label={`${title}, choose a scene`}
          onPress={() => onOpenSheet('scenes')}
          style={[styles.scene, styles.shrinkable]}
        >
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <View>
            <ChevronDown size={16} color={darkPalette.quiet} />
          </View>
        </Touchable>
      </View>
      <View style={[styles.group, styles.slate]}>
        <Chip
          icon={Clapperboard}
          label="Slate"
          isSelected={isSlate}
          onPress={() => onChangeTarget({ isSlate: !isSlate })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.sm,
    marginTop: space.sm,
    marginHorizontal: space.md,
  },
  group: { ...OVERLAY_STYLE, flexDirection: 'row', borderRadius: 22 },
  shrinkable: { flexShrink: 1 },
  scene: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingRight: space.lg,
  },
  slate: { paddingHorizontal: 5 },
});
