import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '@/components/ui/Touchable';
import type { Contraction } from '@/domain/model';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeContraction } from '@/presenters/historyList';
import { colors, radii } from '@/theme/tokens';
import { ContractionCells } from './ContractionCells';

interface ContractionRowProps {
  contraction: Contraction;
  todayStartAt: number;
  /** The first and the last row of a day round the corners of its card. */
  isFirst: boolean;
  isLast: boolean;
  onEdit(id: string): void;
  onDelete(id: string): void;
}

export const ContractionRow = memo(function ContractionRow({
  contraction,
  todayStartAt,
  isFirst,
  isLast,
  onEdit,
  onDelete,
}: ContractionRowProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  return (
    <View style={[styles.surface, isFirst && styles.first, isLast && styles.last]}>
      <Touchable
        testID="contraction-row"
        label={describeContraction(localizer, contraction, todayStartAt)}
        accessibilityActions={[
          { name: 'edit', label: t('common.edit') },
          { name: 'delete', label: t('common.delete') },
        ]}
        onAccessibilityAction={({ nativeEvent }) =>
          (nativeEvent.actionName === 'delete' ? onDelete : onEdit)(contraction.id)
        }
        onPress={() => onEdit(contraction.id)}
        style={styles.target}
      >
        <ContractionCells contraction={contraction} />
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  surface: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.lg, borderTopRightRadius: radii.lg },
  last: { borderBottomLeftRadius: radii.lg, borderBottomRightRadius: radii.lg },
  target: { minHeight: 52, justifyContent: 'center' },
});
