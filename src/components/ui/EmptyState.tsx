import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme/tokens';
import type { IconName } from './Icon';
import { IconHalo } from './IconHalo';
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
      <IconHalo name={icon} color={color} />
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
});
