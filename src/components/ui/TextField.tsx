import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useTextScale } from '@/hooks/useTextScale';
import { colors, spacing } from '@/theme/tokens';
import { getScaledTextStyle } from '@/theme/typography';
import { Field, fieldStyles, type FieldProps } from './Field';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'onFocus' | 'style'> {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, onBlur, ...props }: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const isKeyboardVisible = useIsKeyboardVisible();
  const { fontFamily, fontSize } = getScaledTextStyle('body', useTextScale());
  return (
    <Field label={label} hint={hint} error={error} isActive={isFocused && isKeyboardVisible}>
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        allowFontScaling={false}
        keyboardAppearance="dark"
        placeholderTextColor={colors.textMuted}
        selectionColor={colors.early}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          fieldStyles.box,
          styles.input,
          { fontFamily, fontSize },
          isFocused && fieldStyles.focused,
          Boolean(error) && fieldStyles.invalid,
        ]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    color: colors.text,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
