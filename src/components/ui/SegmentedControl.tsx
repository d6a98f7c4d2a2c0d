import { StyleSheet, View } from 'react-native';
import { mixColor } from '@/theme/color';
import { colors, radii, spacing } from '@/theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<T> {
  label: string;
  options: readonly { value: T; label: string }[];
  value: T;
  accent?: string;
  onChange(value: T): void;
}

export function SegmentedControl<T>({
  label,
  options,
  value,
  accent = colors.early,
  onChange,
}: SegmentedControlProps<T>) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && { backgroundColor: mixColor(accent, 0.24) }]}
          >
            <Text variant={isSelected ? 'strong' : 'body'} maxScale={1.6} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radii.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.xl,
  },
});
