import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';

const SUPPORT_ICONS = {
  yes: { name: 'checkmark-circle', color: colors.green },
  maybe: { name: 'help-circle', color: colors.amber },
  no: { name: 'remove-circle', color: colors.textMuted },
} as const;

/** `maybe` marks what Apple or Google decide and do not document. */
const CAPABILITIES = {
  handsFree: { offline: 'yes', locked: 'no' },
  siri: { offline: 'maybe', locked: 'yes' },
  vocalShortcuts: { offline: 'maybe', locked: 'yes' },
  appShortcuts: { offline: 'yes', locked: 'no' },
  assistant: { offline: 'no', locked: 'maybe' },
} as const;

export function CapabilityList({ methods }: { methods: (keyof typeof CAPABILITIES)[] }) {
  const { t } = useLocalizer();
  return (
    <ListGroup title={t('shortcuts.capabilities')}>
      {methods.map((method) => (
        <View key={method} accessible style={styles.method}>
          <Text variant="strong">{t(`shortcuts.method.${method}`)}</Text>
          {(['offline', 'locked'] as const).map((condition) => {
            const support = CAPABILITIES[method][condition];
            return (
              <View key={condition} style={styles.line}>
                <Icon size={18} {...SUPPORT_ICONS[support]} />
                <Text variant="caption" color={colors.textSecondary} style={styles.text}>
                  {t(`shortcuts.${condition}.${support}`)}
                </Text>
              </View>
            );
          })}
        </View>
      ))}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  method: { gap: 4, padding: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  text: { flex: 1 },
});
