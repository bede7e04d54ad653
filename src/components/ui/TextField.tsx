import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { useAppearance } from '../../theme/appearance';
import {
  MIN_TOUCH_SIZE,
  corner,
  fontFamily,
  space,
  typeScale,
} from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

export interface TextFieldProps extends TextInputProps {
  label: string;
  hint?: string;
  errorMessage?: string | null;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  errorMessage,
  secureTextEntry = false,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { palette, isDark } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const validBorderColor = isFocused ? palette.accent : palette.hairline;
  const note = errorMessage ?? hint;
  return (
    <View style={styles.field}>
      <AppText variant="captionBold" tone="quiet">
        {label}
      </AppText>
      <View style={styles.inputFrame}>
        <TextInput
          aria-label={label}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={palette.quiet}
          maxFontSizeMultiplier={2}
          secureTextEntry={secureTextEntry && !isRevealed}
          autoCorrect={secureTextEntry ? false : undefined}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            secureTextEntry && styles.secureInput,
            {
              color: palette.text,
              backgroundColor: palette.field,
              borderColor: errorMessage ? palette.danger : validBorderColor,
            },
            style,
          ]}
        />
        {secureTextEntry && (
          <View style={styles.revealButton}>
            <IconButton
              icon={isRevealed ? EyeOff : Eye}
              label={isRevealed ? 'Hide password' : 'Show password'}
              tone="quiet"
              onPress={() => setIsRevealed(!isRevealed)}
            />
          </View>
        )}
      </View>
      {note ? (
        <AppText
          role={errorMessage ? 'alert' : undefined}
          variant="caption"
          tone={errorMessage ? 'danger' : 'quiet'}
        >
          {note}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  inputFrame: { justifyContent: 'center' },
  input: {
    minHeight: 48,
    padding: space.md,
    borderWidth: 1,
    borderRadius: corner.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: fontFamily.regular,
    fontSize: typeScale.dialogue.fontSize,
  },
  secureInput: { paddingRight: MIN_TOUCH_SIZE },
  revealButton: { position: 'absolute', right: 0 },
  multiline: { minHeight: 128, maxHeight: 280, textAlignVertical: 'top' },
});
