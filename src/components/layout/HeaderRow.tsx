import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes } from '@/theme/tokens';

interface HeaderRowProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Takes the remaining width. */
  children?: ReactNode;
}

export function HeaderRow({ leading, trailing, children }: HeaderRowProps) {
  return (
    <View style={styles.row}>
      {leading}
      <View style={styles.main}>{children}</View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: sizes.touchTarget },
  main: { flex: 1, alignItems: 'flex-start' },
});
