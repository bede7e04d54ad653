import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Chip } from './Chip';

interface BannerProps {
  title?: string;
  message: string;
  tone?: 'accent' | 'warning' | 'danger';
  icon?: LucideIcon;
  action?: { label: string; onPress(): void };
}

export function Banner({
  title,
  message,
  tone = 'warning',
  icon: Icon = CircleAlert,
  action,
}: BannerProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette[`${tone}Surface`] }]}
    >
      <View>
        <Icon size={18} color={palette[tone]} />
      </View>
      <View style={styles.body}>
        {title !== undefined && (
          <AppText variant="label" tone={tone}>
            {title}
          </AppText>
        )}
        <AppText variant="caption">{message}</AppText>
        {action && <Chip label={action.label} onPress={action.onPress} />}
      </View>
    </View>
  );
}

interface ErrorBannerProps extends Pick<BannerProps, 'title' | 'action'> {
  message: string | null;
}

/** Renders nothing while `message` is null. */
export function ErrorBanner({
  message,
  ...props
}: ErrorBannerProps): ReactElement | null {
  return message === null ? null : (
    <Banner tone="danger" message={message} {...props} />
  );
}

/** Renders nothing while the phone is online. */
export function OfflineBanner({
  message,
}: {
  message: string;
}): ReactElement | null {
  return useIsOnline() ? null : (
    <Banner icon={WifiOff} title="Offline" message={message} />
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.md,
    borderRadius: corner.md,
  },
  body: { flex: 1, alignItems: 'flex-start', gap: 2 },
});
