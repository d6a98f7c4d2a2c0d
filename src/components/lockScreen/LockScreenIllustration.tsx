import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatStopwatch } from '@/presenters/formatDuration';
import { mixColor } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';

const EXAMPLE_ELAPSED_SEC = 38;

/** A drawing of a running contraction on the lock screen. Nothing in it is live. */
export function LockScreenIllustration() {
  const { t } = useLocalizer();
  return (
    <View accessible role="img" aria-label={t('lockScreen.illustration')} style={styles.phone}>
      <View style={styles.heading}>
        <Icon name="lock-closed" size={14} color={colors.textMuted} />
        <Text variant="overline" maxScale={1}>
          {t('lockScreen.example')}
        </Text>
      </View>
      <Card tint={colors.running} style={styles.activity}>
        <View style={styles.text}>
          <Text variant="label" color={colors.running} maxScale={1}>
            {t('timer.contraction')}
          </Text>
          <Text variant="figure" maxScale={1}>
            {formatStopwatch(EXAMPLE_ELAPSED_SEC)}
          </Text>
        </View>
        <View style={styles.button}>
          <Icon name="stop" size={16} color={colors.running} />
          <Text variant="strong" color={colors.running} maxScale={1}>
            {t('timer.stop')}
          </Text>
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  phone: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.pageTop,
  },
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  activity: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1 },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: mixColor(colors.running, 0.26),
  },
});
