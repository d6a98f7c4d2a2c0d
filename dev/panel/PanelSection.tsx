import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Services } from '@/services/services';
import { spacing } from '@/theme/tokens';
import type { Fakes } from '../createFakes';

export interface PanelProps {
  services: Services;
  fakes: Fakes;
  /** Remounts the app, which then loads storage again. */
  onRelaunch(): void;
}

interface PanelSectionProps {
  title: string;
  /** Button labels with their handlers. */
  actions: Record<string, () => unknown>;
}

export function PanelSection({ title, actions }: PanelSectionProps) {
  return (
    <View style={styles.section}>
      <Text variant="overline">{title}</Text>
      <View style={styles.actions}>
        {Object.entries(actions).map(([label, action]) => (
          <Button key={label} variant="tinted" label={label} onPress={() => void action()} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
