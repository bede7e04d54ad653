import RotateCcwSquare from 'lucide-react-native/icons/rotate-ccw-square';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SelfTape } from '../../hooks/tape/useSelfTape';
import { darkPalette } from '../../theme/palettes';
import { space } from '../../theme/tokens';
import { getUserMessage, hasErrorCode } from '../../types/errors';
import { AppText, Banner } from '../ui';
import { OVERLAY_STYLE } from './overlayStyle';
import type { TapeSheetName } from './TapeSheets';

interface TapeNoticeProps {
  tape: SelfTape;
  onOpenSheet(name: TapeSheetName): void;
  onOpenStorage(): void;
}

/** The most urgent notice, if there is one. In a take it is never an offer. */
export function TapeNotice({
  tape: { state, reader, details, preferences },
  onOpenSheet,
  onOpenStorage,
}: TapeNoticeProps): ReactElement | null {
  if (state.phase !== 'idle') {
    return reader.run.phase === 'paused' && !reader.run.isLive ? (
      <Banner message="The reader stopped. Tap the screen to carry on." />
    ) : null;
  }
  if (state.error) {
    const action = { label: 'Storage', onPress: onOpenStorage };
    return (
      <Banner
        tone="danger"
        message={getUserMessage(state.error)}
        action={hasErrorCode(state.error, 'low-space') ? action : undefined}
      />
    );
  }
  if (preferences.value.hasReader && reader.voices.hasExcludedMembers) {
    return (
      <Banner
        message="Troupe voices in a tape are Pro. The neutral voice will read instead."
        action={{ label: 'See Pro', onPress: () => onOpenSheet('paywall') }}
      />
    );
  }
  return details.isPortrait ? (
    <View style={styles.hint}>
      <RotateCcwSquare size={16} color={darkPalette.accent} />
      <AppText variant="caption">Turn sideways: casting prefers it</AppText>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  hint: {
    ...OVERLAY_STYLE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 7,
  },
});
