import { StyleSheet, View } from 'react-native';
import { clamp } from '@/domain/statistics';
import { useLocalizer } from '@/hooks/useLocalizer';
import { Field, fieldStyles, type FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps extends FieldProps {
  value: number;
  /** The value as shown, with its unit. */
  valueText?: string;
  min: number;
  max: number;
  step?: number;
  onChange(value: number): void;
}

export function Stepper({
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange,
  ...fieldProps
}: StepperProps) {
  const { t } = useLocalizer();
  const { label } = fieldProps;
  return (
    <Field {...fieldProps}>
      <View style={[fieldStyles.box, styles.row]}>
        <IconButton
          icon="remove"
          label={t('common.decrease', { label })}
          disabled={value <= min}
          onPress={() => onChange(clamp(value - step, min, max))}
        />
        <Text variant="value" isCentered aria-live="polite" style={styles.value}>
          {valueText ?? value}
        </Text>
        <IconButton
          icon="add"
          label={t('common.increase', { label })}
          disabled={value >= max}
          onPress={() => onChange(clamp(value + step, min, max))}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: 4 },
  value: { flex: 1 },
});
