import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';
import { withAlpha } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';

interface StepListProps {
  title: string;
  steps: string[];
  /** A limit or a tip, under the steps. */
  note?: string;
  /** Actions, at the end of the card. */
  children?: ReactNode;
}

/** Numbered set-up instructions in a card. */
export function StepList({ title, steps, note, children }: StepListProps) {
  return (
    <ListGroup title={title}>
      <View style={styles.section}>
        {steps.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <View style={styles.badge}>
              <Text variant="label" color={colors.early} maxScale={1}>
                {index + 1}
              </Text>
            </View>
            <Text style={styles.text}>{step}</Text>
          </View>
        ))}
        {children}
      </View>
      {note && (
        <Text variant="caption" style={styles.section}>
          {note}
        </Text>
      )}
    </ListGroup>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, padding: spacing.md },
  step: { flexDirection: 'row', gap: spacing.sm },
  badge: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: withAlpha(colors.early, 0.14),
  },
  text: { flex: 1, paddingTop: 1 },
});
