import { addMinutes } from 'date-fns/addMinutes';
import { isSameDay } from 'date-fns/isSameDay';
import { set } from 'date-fns/set';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { LANGUAGE_TAGS } from '@/i18n/languages';
import { formatClockTime, formatDate } from '@/presenters/formatTime';
import { spacing } from '@/theme/tokens';
import { Field, fieldStyles, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type PickerMode = 'date' | 'time';

interface DateTimeFieldProps extends FieldProps {
  value: number;
  isDateOnly?: boolean;
  onChange(value: number): void;
}

/** A date and a time that open the system picker. It never changes the seconds of `value`. */
export function DateTimeField({ value, isDateOnly, onChange, ...fieldProps }: DateTimeFieldProps) {
  const localizer = useLocalizer();
  const { DateTimePicker } = useRuntime().services;
  const [openMode, setOpenMode] = useState<PickerMode | null>(null);
  const modes: PickerMode[] = isDateOnly ? ['date'] : ['date', 'time'];
  const getLabel = (mode: PickerMode) => localizer.t(`common.${mode}`, { label: fieldProps.label });

  function togglePicker(mode: PickerMode) {
    Keyboard.dismiss();
    setOpenMode(mode === openMode ? null : mode);
  }

  return (
    <Field {...fieldProps} isActive={openMode !== null}>
      <View style={styles.row}>
        {modes.map((mode) => {
          const text = (mode === 'date' ? formatDate : formatClockTime)(localizer, value);
          return (
            <Touchable
              key={mode}
              label={`${getLabel(mode)}, ${text}`}
              aria-expanded={mode === openMode}
              onPress={() => togglePicker(mode)}
              style={[
                fieldStyles.box,
                styles.button,
                mode === openMode && fieldStyles.focused,
                Boolean(fieldProps.error) && fieldStyles.invalid,
              ]}
            >
              <Icon name={mode === 'date' ? 'calendar-outline' : 'time-outline'} size={18} />
              <Text variant="strong" style={styles.text}>
                {text}
              </Text>
            </Touchable>
          );
        })}
      </View>
      {openMode && (
        <DateTimePicker
          key={openMode}
          mode={openMode}
          value={value}
          accessibilityLabel={getLabel(openMode)}
          languageTag={LANGUAGE_TAGS[localizer.language]}
          uses24HourClock={localizer.uses24HourClock}
          onChange={(pickedAt) => onChange(mergePickedValue(openMode, value, pickedAt))}
          onClose={() => setOpenMode(null)}
        />
      )}
    </Field>
  );
}

/** An unchanged pick keeps the instant, which local fields cannot express in a repeated hour. */
function mergePickedValue(mode: PickerMode, value: number, pickedAt: number): number {
  const current = new Date(value);
  const picked = new Date(pickedAt);
  if (mode === 'date') {
    if (isSameDay(current, picked)) return value;
    const day = { year: picked.getFullYear(), month: picked.getMonth(), date: picked.getDate() };
    return set(current, day).getTime();
  }
  const [hours, minutes] = [picked.getHours(), picked.getMinutes()];
  if (hours !== current.getHours()) return set(current, { hours, minutes }).getTime();
  return addMinutes(current, minutes - current.getMinutes()).getTime();
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: {
    flexGrow: 1,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
  },
  text: { flexShrink: 1 },
});
