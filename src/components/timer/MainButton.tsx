import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { withAlpha } from '@/theme/color';
import { colors, radii, sizes, spacing } from '@/theme/tokens';
import { useTimerButton } from './useTimerButton';

const SHEEN = [withAlpha(colors.text, 0.22), withAlpha(colors.text, 0)] as const;

/** Start and Stop. Its size and position are the same in every state. */
export function MainButton() {
  const { type, accent, icon, label, onPress } = useTimerButton();
  const accentStyle = {
    backgroundColor: accent,
    boxShadow: `0 6px 22px ${withAlpha(accent, 0.3)}`,
  };
  return (
    <Touchable
      testID={`${type}-contraction`}
      label={label}
      onPress={onPress}
      style={[styles.button, accentStyle]}
    >
      <LinearGradient colors={SHEEN} style={styles.content}>
        <Icon name={icon} size={24} color={colors.textOnAccent} />
        <Text
          variant="value"
          color={colors.textOnAccent}
          maxScale={1.25}
          isCentered
          style={styles.label}
        >
          {label}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { height: sizes.mainButton, borderRadius: radii.xl },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.xl,
  },
  label: { flexShrink: 1 },
});
