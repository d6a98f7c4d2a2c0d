import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { withAlpha } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';
import { fonts } from '@/theme/typography';

const TABS = [
  { name: 'index', icon: 'timer' },
  { name: 'history', icon: 'pulse' },
  { name: 'coach', icon: 'heart' },
  { name: 'breathe', icon: 'leaf' },
  { name: 'bag', icon: 'briefcase' },
] as const satisfies readonly { name: string; icon: IconName }[];

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useLocalizer();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="tablist"
      style={[styles.bar, { marginBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {TABS.map(({ name, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? colors.early : colors.textMuted;
        const label = t(`common.tabs.${name}`);
        return (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
            </View>
            <Text
              variant="overline"
              color={color}
              maxScale={1}
              numberOfLines={1}
              style={[styles.label, isSelected && styles.selectedLabel]}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    marginHorizontal: 12,
    paddingHorizontal: 2,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flexGrow: 1, alignItems: 'center', gap: 1, paddingVertical: 7 },
  pill: { paddingHorizontal: 13, paddingVertical: 4, borderRadius: radii.sm },
  selectedPill: { backgroundColor: withAlpha(colors.early, 0.16) },
  label: { textTransform: 'none', letterSpacing: 0 },
  selectedLabel: { fontFamily: fonts.bold },
});
