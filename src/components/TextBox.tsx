import { type ReactNode, type Ref, useState } from 'react';
import { type StyleProp, TextInput, type TextInputProps, View, type ViewStyle } from 'react-native';
import { createThemedStyles, maxFontScales, radii, sizes, typography, useColors } from '../theme';

export type TextBoxProps = Omit<TextInputProps, 'style' | 'aria-label'> & {
  /** Read by screen readers. */
  label: string;
  ref?: Ref<TextInput>;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasError?: boolean;
  /** The least number of visible lines of a `multiline` input. */
  minLineCount?: number;
  style?: StyleProp<ViewStyle>;
};

const VERTICAL_PADDING = 14;

/** An outlined input without a visible label. */
export function TextBox({
  label,
  leading,
  trailing,
  hasError = false,
  minLineCount = 2,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextBoxProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const multilineHeight = minLineCount * typography.body.lineHeight + 2 * VERTICAL_PADDING;
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={maxFontScales.text}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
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
          inputProps.multiline && [styles.multiline, { minHeight: multilineHeight }],
        ]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  box: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: 14,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  // A line height would shift the text of a single-line input off centre on iOS.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    padding: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    lineHeight: typography.body.lineHeight,
    paddingTop: VERTICAL_PADDING,
    paddingBottom: VERTICAL_PADDING,
    textAlignVertical: 'top',
  },
}));
