import { StyleSheet, View } from 'react-native';
import { Field, fieldStyles } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { INTENSITY_RANGE } from '@/domain/contractions';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors, sizes, spacing } from '@/theme/tokens';

const { min, max } = INTENSITY_RANGE;
const INTENSITIES = Array.from({ length: max - min + 1 }, (_, index) => min + index);

interface IntensityFieldProps {
  value: number | null;
  onChange(value: number | null): void;
}

/** A grid of numbers, since a slider cannot show that nothing is selected. */
export function IntensityField({ value, onChange }: IntensityFieldProps) {
  const { t } = useLocalizer();
  const label = t('history.strength');
  return (
    <Field label={label} hint={t('history.editor.strengthHint')}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {INTENSITIES.map((intensity) => {
          const isSelected = intensity === value;
          return (
            <Touchable
              key={intensity}
              role="radio"
              label={t('history.row.strength', { value: intensity })}
              aria-checked={isSelected}
              onPress={() => onChange(isSelected ? null : intensity)}
              style={[fieldStyles.box, styles.option, isSelected && styles.selected]}
            >
              <Text
                variant="strong"
                isCentered
                color={isSelected ? colors.textOnAccent : colors.text}
              >
                {intensity}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  option: { flexBasis: '17%', flexGrow: 1, minHeight: sizes.touchTarget, justifyContent: 'center' },
  selected: { backgroundColor: colors.active, borderColor: colors.active },
});
