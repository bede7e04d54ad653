import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAppearance } from '../../theme/appearance';
import {
  MIN_TOUCH_SIZE,
  corner,
  fontFamily,
  space,
  typeScale,
} from '../../theme/tokens';
import { IconButton } from './IconButton';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(value: string): void;
  autoFocus?: boolean;
}

export function SearchField({
  label,
  value,
  onChange,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { palette, isDark } = useAppearance();
  return (
    <View style={[styles.field, { backgroundColor: palette.field }]}>
      <Search size={18} color={palette.quiet} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={palette.quiet}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={autoFocus}
        enterKeyHint="search"
        maxFontSizeMultiplier={2}
        value={value}
        onChangeText={onChange}
        style={[styles.input, { color: palette.text }]}
      />
      {value !== '' && (
        <IconButton
          icon={X}
          label="Clear search"
          tone="quiet"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingLeft: space.md,
    borderRadius: corner.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamily.regular,
    fontSize: typeScale.body.fontSize,
  },
});
