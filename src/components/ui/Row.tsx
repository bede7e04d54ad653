import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, Switch, useWindowDimensions, View } from 'react-native';
import { usePalette } from '../../theme/appearance';
import { corner, space } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

/** At the default font scale. Below it, the trailing control wraps. */
const MIN_BODY_WIDTH = 168;

interface RowProps {
  title: string;
  subtitle?: string;
  icon?: LucideIcon;
  /** Replaces the icon tile, for example with an Avatar. */
  leading?: ReactNode;
  /** Sits outside the row's own touch target, so it may hold a control. */
  trailing?: ReactNode;
  onPress?(): void;
  /** When given, the row is a choice with a check mark. */
  isSelected?: boolean;
  selectionRole?: 'radio' | 'checkbox';
  hasChevron?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

export function Row({
  title,
  subtitle,
  icon: Icon,
  leading,
  trailing,
  onPress,
  isSelected,
  selectionRole = 'radio',
  hasChevron = false,
  isDestructive = false,
  isDisabled,
}: RowProps): ReactElement {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  const bodyStyle = [styles.body, { flexBasis: MIN_BODY_WIDTH * fontScale }];
  const tileColor = isDestructive ? palette.dangerSurface : palette.accentTile;
  const body = (
    <>
      {leading}
      {Icon && (
        <View style={[styles.tile, { backgroundColor: tileColor }]}>
          <Icon
            size={20}
            color={isDestructive ? palette.danger : palette.accent}
          />
        </View>
      )}
      <View style={styles.texts}>
        <AppText variant="label" tone={isDestructive ? 'danger' : 'text'}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="quiet">
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {isSelected === true && <CircleCheck size={22} color={palette.accent} />}
      {isSelected === false && <Circle size={22} color={palette.quiet} />}
      {hasChevron && <ChevronRight size={18} color={palette.quiet} />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : selectionRole}
          aria-checked={isSelected}
          aria-label={subtitle ? `${title}, ${subtitle}` : title}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={bodyStyle}
        >
          {body}
        </Touchable>
      ) : (
        <View style={bodyStyle}>{body}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
    </View>
  );
}

interface ToggleRowProps extends Pick<
  RowProps,
  'title' | 'subtitle' | 'icon' | 'isDisabled'
> {
  value: boolean;
  onChange(value: boolean): void;
}

export function ToggleRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: ToggleRowProps): ReactElement {
  const palette = usePalette();
  return (
    <Row
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          disabled={isDisabled}
          value={value}
          onValueChange={onChange}
          thumbColor="#FFFFFF"
          trackColor={{ false: palette.quiet, true: palette.accentFill }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  // A wide control drops under the text instead of squeezing it.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  body: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  tile: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.sm,
  },
  texts: { flex: 1 },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingRight: space.lg,
    paddingVertical: space.xs,
  },
});
