import { StyleSheet } from 'react-native';
import { spacing } from '@/theme/tokens';

export const INTENSITY_COLUMN_WIDTH = 36;

/** The table's columns, shared by its headings and its rows. */
export const columnStyles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  start: { flex: 1.25 },
  duration: { flex: 1.1 },
  interval: { flex: 1.25 },
  intensity: { width: INTENSITY_COLUMN_WIDTH },
});
