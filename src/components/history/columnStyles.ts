import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';

/** The table's columns, shared by its headings and its rows. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  start: { flex: 1.2 },
  duration: { flex: 1 },
  interval: { flex: 0.95 },
  intensity: { flex: 1, alignItems: 'flex-end', textAlign: 'right' },
});
