import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ElapsedTime } from '@/components/timer/ElapsedTime';
import { Text } from '@/components/ui/Text';
import { SECOND_MS } from '@/domain/time';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';
import { ProgressRing } from './ProgressRing';

const RING_SIZE = { regular: 276, small: 240 };
const SMALL_SCREEN_HEIGHT = 700;

/** What the ring measures against before any length is known. */
const DEFAULT_DURATION_SEC = 60;

export function RunningTimer() {
  const { t } = useLocalizer();
  const isSmallScreen = useWindowDimensions().height < SMALL_SCREEN_HEIGHT;
  const startAt = useAppState((state) => state.summary.running?.startAt);
  const durationSec = useAppState((state) => state.summary.averages.durationSec);
  if (startAt === undefined) return null;
  const size = isSmallScreen ? RING_SIZE.small : RING_SIZE.regular;
  const caption =
    durationSec === null
      ? t('home.firstLength')
      : t('home.recentLength', {
          duration: t('format.seconds', { value: Math.round(durationSec) }),
        });
  return (
    <View style={[styles.timer, { width: size, height: size }]}>
      <ProgressRing
        size={size}
        startAt={startAt}
        durationMs={(durationSec ?? DEFAULT_DURATION_SEC) * SECOND_MS}
      />
      <Text variant="overline" color={colors.running} maxScale={1.2} isCentered>
        {t('timer.contraction')}
      </Text>
      <ElapsedTime startAt={startAt} variant="timer" testID="running-timer" />
      <Text variant="caption" color={colors.textSecondary} maxScale={1.2} isCentered>
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  timer: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
  },
});
