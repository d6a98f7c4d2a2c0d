import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { BagItem } from '@/domain/bag';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { toggleBagItem } from '@/store/bagActions';
import { colors, radii, spacing } from '@/theme/tokens';
import { useBagItemActions } from './useBagItemActions';

interface BagItemRowProps {
  item: BagItem;
  /** The row's index within its group. */
  index: number;
  isLast: boolean;
  /** Shows the move, rename and delete buttons of a custom item. */
  isEditing: boolean;
  onStartEditing(item: BagItem, index: number): void;
  onStopEditing(): void;
}

export const BagItemRow = memo(function BagItemRow({
  item,
  index,
  isLast,
  isEditing,
  onStartEditing,
  onStopEditing,
}: BagItemRowProps) {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const actions = useBagItemActions(item, index, isLast);
  const enabledActions = actions.filter(({ isDisabled }) => !isDisabled);
  const label = item.builtIn ? t(`bag.items.${item.label}`) : item.label;
  return (
    <View
      style={[
        styles.row,
        index === 0 && styles.first,
        isLast && styles.last,
        isEditing && styles.editing,
      ]}
    >
      <View style={styles.line}>
        <Touchable
          role="checkbox"
          label={label}
          aria-checked={item.checked}
          accessibilityActions={enabledActions.map(({ name, label }) => ({ name, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            enabledActions.find(({ name }) => name === nativeEvent.actionName)?.run()
          }
          onPress={() => toggleBagItem(runtime, item)}
          style={styles.checkbox}
        >
          <Icon
            name={item.checked ? 'checkmark-circle' : 'ellipse-outline'}
            size={26}
            color={item.checked ? colors.green : colors.textMuted}
          />
          <Text color={item.checked ? colors.textMuted : colors.text} style={styles.label}>
            {label}
          </Text>
        </Touchable>
        {!item.builtIn && (
          <IconButton
            isPlain
            icon={isEditing ? 'chevron-up' : 'ellipsis-horizontal'}
            color={colors.textSecondary}
            label={t('bag.editItem', { label })}
            aria-expanded={isEditing}
            onPress={() => (isEditing ? onStopEditing() : onStartEditing(item, index))}
          />
        )}
      </View>
      {isEditing && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <IconButton
              key={action.name}
              icon={action.icon}
              color={action.name === 'delete' ? colors.red : colors.text}
              label={action.label}
              disabled={action.isDisabled}
              onPress={action.run}
              style={styles.action}
            />
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: { borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.lg,
    borderBottomRightRadius: radii.lg,
  },
  editing: { backgroundColor: colors.raised },
  line: { flexDirection: 'row', alignItems: 'center' },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingLeft: spacing.md,
  },
  label: { flex: 1 },
  actions: { flexDirection: 'row', gap: spacing.sm, padding: spacing.md, paddingTop: 0 },
  action: { flex: 1 },
});
