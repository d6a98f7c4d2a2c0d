import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ReactNode } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLocalizer } from '@/hooks/useLocalizer';
import { withAlpha } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A bottom sheet for choices, open for as long as it is mounted. Text entry belongs on a screen. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { t } = useLocalizer();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.root}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <BottomSheet
          accessible={false}
          enablePanDownToClose
          topInset={insets.top}
          onClose={onClose}
          handleComponent={null}
          backgroundComponent={null}
          style={styles.sheet}
        >
          <BottomSheetScrollView>
            <View
              onAccessibilityEscape={onClose}
              style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
            >
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text variant="heading" role="heading" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" label={t('common.close')} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: withAlpha(colors.pageTop, 0.72) },
  sheet: {
    backgroundColor: colors.raised,
    borderTopLeftRadius: radii.xl,
    borderTopRightRadius: radii.xl,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.textMuted,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
});
