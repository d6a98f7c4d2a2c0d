import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { colors } from '@/theme/tokens';
import { DevPanel } from './DevPanel';
import type { PanelProps } from './PanelSection';

/** A narrow tab on the left edge of the screen that opens the dev panel. */
export function DevPanelHandle(props: PanelProps) {
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen) return <DevPanel {...props} onClose={() => setIsOpen(false)} />;
  return (
    <Pressable
      testID="dev-panel-handle"
      aria-label="Open dev panel"
      onPress={() => setIsOpen(true)}
      style={styles.handle}
    />
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    left: 0,
    top: '46%',
    width: 16,
    height: 56,
    borderLeftWidth: 3,
    borderLeftColor: colors.track,
  },
});
