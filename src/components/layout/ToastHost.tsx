import { useIsFocused } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FadeIn } from '@/components/ui/FadeIn';
import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useIsStacked } from '@/hooks/useTextScale';
import { mixColor } from '@/theme/color';
import { colors, radii, sizes, spacing } from '@/theme/tokens';

/** Floats at the foot of the focused screen's content, above its footer. */
export function ToastHost() {
  const isFocused = useIsFocused();
  const isStacked = useIsStacked();
  const toast = useAppState((state) => (isFocused ? state.toast : null));
  useAnnouncement(toast?.message);
  if (!toast) return null;
  return (
    <FadeIn testID="toast" style={[styles.toast, !isStacked && styles.row]}>
      <Text variant="label" role="alert" maxScale={1.5} style={!isStacked && styles.message}>
        {toast.message}
      </Text>
      {toast.action && <Button variant="tinted" {...toast.action} />}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: spacing.xs,
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.button,
    padding: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: mixColor(colors.early, 0.42),
    backgroundColor: colors.raised,
    boxShadow: `0 6px 20px ${colors.pageTop}`,
  },
  row: { flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1 },
});
