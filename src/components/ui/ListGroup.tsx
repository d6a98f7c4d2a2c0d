import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '@/theme/tokens';
import { Card } from './Card';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  /** Shown at the right of the title, such as a count. */
  detail?: string;
  children: ReactNode;
}

/** A card of rows with a divider between each two. */
export function ListGroup({ title, detail, children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {title && (
        <View style={styles.header}>
          <Text variant="overline" role="heading" style={styles.title}>
            {title}
          </Text>
          {detail && <Text variant="overline">{detail}</Text>}
        </View>
      )}
      <Card style={styles.card}>
        {rows.map((row, index) => (
          <View key={row.key} style={index > 0 && styles.divider}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 8 },
  header: { flexDirection: 'row', gap: spacing.sm, paddingHorizontal: 4, paddingTop: 4 },
  title: { flex: 1 },
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.border },
});
