import { router } from 'expo-router';
import { StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { colors, radii, spacing } from '@/theme/tokens';

/** The header pill on every tab. It drops its text where the header has no room for it. */
export function GetHelpButton() {
  const { t } = useLocalizer();
  const isIconOnly = useIsStacked();
  return (
    <Touchable
      label={t('help.title')}
      onPress={() => router.navigate('/help')}
      style={[styles.pill, !isIconOnly && styles.labelled]}
    >
      <Icon name="call" size={isIconOnly ? 22 : 17} color={colors.red} />
      {!isIconOnly && (
        <Text variant="label" maxScale={1.2}>
          {t('help.title')}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  labelled: { paddingHorizontal: spacing.md },
});
