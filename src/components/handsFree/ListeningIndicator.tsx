import { router, usePathname } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { mixColor } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';

const HANDS_FREE_PATH = '/hands-free';

/** While hands-free mode is on, shows on other screens that it listens. */
export function ListeningIndicator() {
  const isEnabled = useAppState(({ handsFree }) => handsFree.isEnabled && !handsFree.dryRun);
  return isEnabled ? <Indicator /> : null;
}

function Indicator() {
  const { t } = useLocalizer();
  const isPaused = useAppState(
    ({ handsFree: { status } }) => status !== 'listening' && status !== 'starting',
  );
  if (usePathname() === HANDS_FREE_PATH) return null;
  const color = isPaused ? colors.amber : colors.green;
  const text = t(isPaused ? 'handsFree.indicator.paused' : 'handsFree.indicator.listening');
  return (
    <Touchable label={text} onPress={() => router.navigate(HANDS_FREE_PATH)} style={styles.target}>
      <View style={[styles.bar, { backgroundColor: mixColor(color, 0.14) }]}>
        <Icon name={isPaused ? 'mic-off' : 'mic'} size={15} color={color} />
        <Text variant="label" color={color} maxScale={1.1} numberOfLines={1} style={styles.text}>
          {text}
        </Text>
        <Icon name="chevron-forward" size={14} color={color} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The 48 pt target extends into the header's gaps, around a bar of 30 pt.
  target: { justifyContent: 'center', marginVertical: -spacing.xs },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    height: 30,
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
  text: { flex: 1 },
});
