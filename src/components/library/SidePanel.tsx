import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { usePalette } from '../../theme/appearance';
import { SidePanelMenu, type AppSection } from './SidePanelMenu';

interface SidePanelProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  onOpenSection(section: AppSection): void;
  children: ReactNode;
}

export function SidePanel({
  isOpen,
  onOpenChange,
  onOpenSection,
  children,
}: SidePanelProps): ReactElement {
  const palette = usePalette();
  // A closed panel renders nothing, so that screen readers cannot reach it off screen.
  const [isMoving, setIsMoving] = useState(false);

  useAndroidBack(isOpen, () => onOpenChange(false));

  return (
    <Drawer
      open={isOpen}
      drawerType="front"
      drawerStyle={[styles.drawer, { backgroundColor: palette.card }]}
      overlayStyle={{ backgroundColor: palette.scrim }}
      overlayAccessibilityLabel="Close menu"
      onOpen={() => onOpenChange(true)}
      onClose={() => onOpenChange(false)}
      onGestureStart={() => setIsMoving(true)}
      onTransitionStart={() => setIsMoving(true)}
      onTransitionEnd={() => setIsMoving(false)}
      renderDrawerContent={() =>
        (isOpen || isMoving) && (
          <SidePanelMenu
            onClose={() => onOpenChange(false)}
            onOpenSection={onOpenSection}
          />
        )
      }
    >
      {children}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280 },
});
