import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

interface BulletCardProps {
  title: string;
  items: string[];
  tint?: string;
  /** An action, shown first so that a long list cannot push it off screen. */
  children?: ReactNode;
}

export function BulletCard({ title, items, tint, children }: BulletCardProps) {
  return (
    <Card tint={tint} style={styles.card}>
      {children}
      <Text variant="overline" role="heading" color={tint}>
        {title}
      </Text>
      <View style={styles.list}>
        {items.map((item) => (
          <View key={item} style={styles.item}>
            <Text aria-hidden color={tint}>
              •
            </Text>
            <Text style={styles.text}>{item}</Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg },
  list: { gap: 4 },
  item: { flexDirection: 'row', gap: 8 },
  text: { flex: 1 },
});
