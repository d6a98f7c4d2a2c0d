import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { useReveal } from './RevealingScrollView';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  /** Replaces the hint. */
  error?: string;
}

interface FieldFrameProps extends FieldProps {
  /** True while the keyboard or a picker is open for this field. */
  isActive?: boolean;
  children: ReactNode;
}

/** A form control with its label above and its hint or error below. Scrolls into view when needed. */
export function Field({ label, hint, error, isActive, children }: FieldFrameProps) {
  const ref = useRef<View>(null);
  const reveal = useReveal();
  const hasError = Boolean(error);
  useAnnouncement(error);
  useEffect(() => {
    if ((hasError || isActive) && ref.current) reveal?.(ref.current);
  }, [hasError, isActive, reveal]);
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <Text variant="overline" style={styles.text}>
        {label}
      </Text>
      {children}
      {error ? (
        <Text variant="label" role="alert" color={colors.amber} style={styles.text}>
          {error}
        </Text>
      ) : (
        hint && (
          <Text variant="caption" style={styles.text}>
            {hint}
          </Text>
        )
      )}
    </View>
  );
}

export const fieldStyles = StyleSheet.create({
  box: {
    minHeight: sizes.button,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.early },
  invalid: { borderColor: colors.amber },
});

const styles = StyleSheet.create({
  field: { gap: spacing.xs },
  text: { paddingHorizontal: 4 },
});
