import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';

interface StatusViewProps {
  icon: LucideIcon;
  title: string;
  message: string;
  tone?: 'accent' | 'warning' | 'danger';
  /** Buttons for the next action. */
  children?: ReactNode;
}

/** The empty or error state of a screen. */
export function StatusView({
  icon: Icon,
  title,
  message,
  tone = 'accent',
  children,
}: StatusViewProps): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View
        style={[styles.badge, { backgroundColor: palette[`${tone}Surface`] }]}
      >
        <Icon size={34} color={palette[tone]} />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText tone="quiet" isCentered>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

export function LoadingView({ label }: { label: string }): ReactElement {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label={label} color={palette.accent} />
      <AppText variant="caption" tone="quiet" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.lg,
  },
  badge: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: space.sm,
    borderRadius: corner.pill,
  },
  actions: {
    minWidth: 160,
    maxWidth: '100%',
    gap: space.sm,
    marginTop: space.sm,
  },
});
