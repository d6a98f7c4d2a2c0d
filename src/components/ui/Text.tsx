import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';
import { colors } from '@/theme/tokens';
import { getScaledTextStyle, type TextVariant } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: string;
  isCentered?: boolean;
  /** Caps the text scale in chrome that cannot scroll, such as the tab bar. */
  maxScale?: number;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, string>> = {
  body: colors.textSecondary,
  caption: colors.textMuted,
  overline: colors.textMuted,
};

/** The only text component: it applies the app's fonts and text scale. */
export function Text({
  variant = 'body',
  color,
  isCentered,
  maxScale = Infinity,
  style,
  ...props
}: TextProps) {
  const textScale = Math.min(useTextScale(), maxScale);
  return (
    <NativeText
      allowFontScaling={false}
      android_hyphenationFrequency={textScale > 1 ? 'normal' : 'none'}
      style={[
        styles.text,
        getScaledTextStyle(variant, textScale),
        { color: color ?? DEFAULT_COLORS[variant] ?? colors.text },
        variant === 'overline' && styles.overline,
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  text: { maxWidth: '100%' },
  overline: { textTransform: 'uppercase', letterSpacing: 0.8 },
  centered: { textAlign: 'center' },
});
