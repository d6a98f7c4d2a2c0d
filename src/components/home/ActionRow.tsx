import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** The row of quick actions just above the main button. */
export function ActionRow({ children }: { children: ReactNode }) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    marginTop: 'auto',
  },
});
