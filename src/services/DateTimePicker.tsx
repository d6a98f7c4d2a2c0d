import SystemPicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, type ComponentType } from 'react';
import { Platform } from 'react-native';
import { colors } from '@/theme/tokens';

export interface DateTimePickerProps {
  mode: 'date' | 'time';
  value: number;
  accessibilityLabel: string;
  languageTag: string;
  uses24HourClock: boolean;
  onChange(value: number): void;
  /** Called by a picker that closes itself. */
  onClose(): void;
}

/** Shown for as long as it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

function IosPicker(props: DateTimePickerProps) {
  const { mode, value, accessibilityLabel, languageTag, onChange } = props;
  return (
    <SystemPicker
      mode={mode}
      display="spinner"
      themeVariant="dark"
      textColor={colors.text}
      // The time wheel keeps the device's locale, which carries its 12 or 24 hour setting.
      locale={mode === 'date' ? languageTag : undefined}
      accessibilityLabel={accessibilityLabel}
      value={new Date(value)}
      onValueChange={(_event, date) => onChange(date.getTime())}
    />
  );
}

function AndroidPicker({ mode, value, uses24HourClock, onChange, onClose }: DateTimePickerProps) {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value: new Date(value),
      is24Hour: uses24HourClock,
      onValueChange(_event, date) {
        onChange(date.getTime());
        onClose();
      },
      onDismiss: onClose,
    }),
  );
  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'android' ? AndroidPicker : IosPicker;
