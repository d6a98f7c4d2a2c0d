import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, spacing } from '@/theme/tokens';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  title?: string;
  message: string;
  color?: string;
  /** Adds a close button. */
  onDismiss?(): void;
  /** Actions, shown under the message. */
  children?: ReactNode;
}

/** A tinted message in the flow of a screen. */
export function Notice({
  icon,
  title,
  message,
  color = colors.amber,
  onDismiss,
  children,
}: NoticeProps) {
  const { t } = useLocalizer();
  return (
    <Card tint={color}>
      <View style={styles.row}>
        <Icon name={icon} color={color} />
        <View accessible style={styles.text}>
          {title && <Text variant="strong">{title}</Text>}
          <Text variant="caption" color={colors.textSecondary}>
            {message}
          </Text>
        </View>
        {onDismiss && (
          <IconButton
            icon="close"
            isPlain
            color={colors.textSecondary}
            label={t('common.dismiss')}
            onPress={onDismiss}
            style={styles.close}
          />
        )}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1, gap: 2 },
  close: { margin: -spacing.md, marginLeft: -spacing.xs },
});
