import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { withAlpha } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  body?: string;
  color?: string;
  /** The actions that lead out of this state. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, body, color = colors.early, children }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <View style={[styles.ring, { backgroundColor: withAlpha(color, 0.08) }]}>
        <View style={[styles.ring, { backgroundColor: withAlpha(color, 0.14) }]}>
          <Icon name={icon} size={34} color={color} />
        </View>
      </View>
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {body && <Text isCentered>{body}</Text>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.md,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
  },
  ring: { alignSelf: 'center', padding: spacing.lg, borderRadius: radii.pill },
});
