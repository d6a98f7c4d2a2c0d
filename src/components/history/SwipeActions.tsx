import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { useLocalizer } from '@/hooks/useLocalizer';
import { mixColor } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';

const BUTTON_WIDTH = 64;

export const SWIPE_ACTIONS_WIDTH = 2 * (BUTTON_WIDTH + spacing.xs);

interface SwipeActionsProps {
  isVisible: boolean;
  onEdit(): void;
  onDelete(): void;
}

/** The buttons behind a row. */
export function SwipeActions({ isVisible, ...props }: SwipeActionsProps) {
  return isVisible ? <Buttons {...props} /> : null;
}

function Buttons({ onEdit, onDelete }: Omit<SwipeActionsProps, 'isVisible'>) {
  const { t } = useLocalizer();
  return (
    <View style={styles.actions}>
      <IconButton
        icon="create-outline"
        isPlain
        label={t('common.edit')}
        onPress={onEdit}
        style={[styles.button, styles.edit]}
      />
      <IconButton
        icon="trash"
        isPlain
        color={colors.textOnAccent}
        label={t('common.delete')}
        onPress={onDelete}
        style={[styles.button, styles.delete]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: 2,
  },
  button: { width: BUTTON_WIDTH, height: '100%', borderRadius: radii.sm },
  edit: { backgroundColor: mixColor(colors.early, 0.3) },
  delete: { backgroundColor: colors.red },
});
