import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { Drawer } from 'react-native-drawer-layout';
import { SafeAreaView } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/appearance';
import { space } from '../../theme/tokens';
import { CueLamp, Row, RowGroup } from '../ui';

export interface Destination {
  title: string;
  subtitle?: string;
  icon: LucideIcon;
  onPress(): void;
}

interface SidePanelProps {
  isOpen: boolean;
  onOpenChange(isOpen: boolean): void;
  destinations: readonly Destination[];
  footerDestinations: readonly Destination[];
  children: ReactNode;
}

export function SidePanel({
  isOpen,
  onOpenChange,
  destinations,
  footerDestinations,
  children,
}: SidePanelProps): ReactElement {
  const palette = usePalette();
  // A closed panel renders nothing, so that screen readers cannot reach it off screen.
  const [isMoving, setIsMoving] = useState(false);

  useEffect(() => {
    if (!isOpen || Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        onOpenChange(false);
        return true;
      },
    );
    return () => subscription.remove();
  }, [isOpen, onOpenChange]);

  const renderGroup = (group: readonly Destination[]): ReactElement => (
    <RowGroup>
      {group.map(destination => (
        <Row
          key={destination.title}
          {...destination}
          onPress={() => {
            onOpenChange(false);
            destination.onPress();
          }}
        />
      ))}
    </RowGroup>
  );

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
          <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.fill}>
            <ScrollView contentContainerStyle={styles.content}>
              <View style={styles.brand}>
                <CueLamp state="go" label="Cuelight" variant="title" />
              </View>
              {renderGroup(destinations)}
              <View style={styles.fill} />
              {renderGroup(footerDestinations)}
            </ScrollView>
          </SafeAreaView>
        )
      }
    >
      {children}
    </Drawer>
  );
}

const styles = StyleSheet.create({
  drawer: { width: 280 },
  fill: { flex: 1 },
  content: { flexGrow: 1, paddingBottom: space.lg },
  brand: { padding: space.xl },
});
