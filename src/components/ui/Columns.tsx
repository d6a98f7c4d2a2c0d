import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsStacked } from '@/hooks/useTextScale';
import { spacing } from '@/theme/tokens';

/** Children side by side at equal widths, or stacked on a small phone and with large text. */
export function Columns({ children }: { children: ReactNode }) {
  const isStacked = useIsStacked();
  return (
    <View style={[styles.columns, !isStacked && styles.row]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={!isStacked && styles.column}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
