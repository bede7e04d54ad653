import Maximize from 'lucide-react-native/icons/maximize-2';
import Minimize from 'lucide-react-native/icons/minimize-2';
import { useState, type ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { IconButton } from '../ui';

/** Holds a player at 16:9, with a button that moves it to the full screen. */
export function PlayerFrame({
  children,
}: {
  children: ReactElement;
}): ReactElement {
  const palette = usePalette();
  const { top, right } = useSafeAreaInsets();
  const [isFullScreen, setIsFullScreen] = useState(false);
  const background = { backgroundColor: palette.field };
  const content = (
    <>
      {children}
      <View style={[styles.toggle, background, isFullScreen && { top, right }]}>
        <IconButton
          icon={isFullScreen ? Minimize : Maximize}
          label={isFullScreen ? 'Exit full screen' : 'Full screen'}
          onPress={() => setIsFullScreen(!isFullScreen)}
        />
      </View>
    </>
  );
  return (
    <View style={[styles.frame, background]}>
      {isFullScreen ? (
        <Modal
          statusBarTranslucent
          navigationBarTranslucent
          aria-label="Full screen"
          supportedOrientations={['portrait', 'landscape']}
          onRequestClose={() => setIsFullScreen(false)}
        >
          <View style={[styles.fill, background]}>{content}</View>
        </Modal>
      ) : (
        content
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { aspectRatio: 16 / 9, borderRadius: corner.md, overflow: 'hidden' },
  toggle: {
    position: 'absolute',
    top: 0,
    right: 0,
    margin: space.sm,
    borderRadius: corner.pill,
  },
});
