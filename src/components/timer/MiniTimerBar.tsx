import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppState } from '@/hooks/useAppState';
import { useIsKeyboardVisible } from '@/hooks/useIsKeyboardVisible';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { selectIsOnboarded } from '@/store/selectors';
import { mixColor } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';
import { ElapsedTime } from './ElapsedTime';
import { useTimerButton } from './useTimerButton';

const MAX_TEXT_SCALE = 1.2;

/** Start and Stop on every screen but Home, during a labour. */
export function MiniTimerBar() {
  const hasLabour = useAppState(
    (state) => selectIsOnboarded(state) && state.summary.labour !== null,
  );
  const isKeyboardVisible = useIsKeyboardVisible();
  return hasLabour && !isKeyboardVisible ? <Bar /> : null;
}

function Bar() {
  const { t } = useLocalizer();
  const isFocused = useIsFocused();
  const isStacked = useIsStacked();
  const { type, accent, icon, label, onPress } = useTimerButton();
  const startAt = useAppState(({ summary }) => summary.running?.startAt ?? summary.lastStartAt);
  const idleCaption = t(startAt === null ? 'timer.noneYet' : 'timer.sinceLastShort');
  const caption = type === 'stop' ? t('timer.contraction') : idleCaption;
  return (
    <View style={[styles.bar, { borderColor: mixColor(accent, 0.42) }]}>
      <View accessible style={styles.status}>
        <Text
          variant="caption"
          color={colors.textSecondary}
          maxScale={isStacked ? 1 : MAX_TEXT_SCALE}
          numberOfLines={2}
        >
          {caption}
        </Text>
        {startAt !== null && isFocused && (
          <ElapsedTime
            startAt={startAt}
            variant="strong"
            maxScale={MAX_TEXT_SCALE}
            testID="mini-timer"
          />
        )}
      </View>
      <Touchable
        testID={`mini-${type}-contraction`}
        label={label}
        onPress={onPress}
        style={[styles.button, { backgroundColor: accent }]}
      >
        <Icon name={icon} size={18} color={colors.textOnAccent} />
        <Text variant="strong" color={colors.textOnAccent} maxScale={MAX_TEXT_SCALE}>
          {t(`timer.${type}`)}
        </Text>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: 64,
    marginHorizontal: -spacing.xs,
    paddingLeft: spacing.xl,
    paddingRight: 7,
    borderRadius: radii.pill,
    borderWidth: 1,
    backgroundColor: colors.raised,
  },
  status: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minWidth: 112,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
});
