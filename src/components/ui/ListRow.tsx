import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '@/hooks/useTextScale';
import { colors, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconName;
  color?: string;
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color = colors.early,
  trailing,
  onPress,
  ...props
}: ListRowProps) {
  const isLargeText = useIsLargeText();
  const valueText = value && (
    <Text variant={onPress ? 'body' : 'strong'} style={!isLargeText && styles.value}>
      {value}
    </Text>
  );
  const content = (
    <>
      {icon && !isLargeText && <IconTile name={icon} color={color} />}
      <View style={styles.text}>
        <Text variant="strong">{title}</Text>
        {subtitle && <Text variant="caption">{subtitle}</Text>}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color={colors.textMuted} />)}
    </>
  );
  if (!onPress)
    return (
      <View accessible={!trailing} style={styles.row}>
        {content}
      </View>
    );
  const label = [title, value, subtitle].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={styles.row} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 58,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
});
