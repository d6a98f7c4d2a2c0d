import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { DateTimePickerProps } from '@/services/DateTimePicker';
import { colors, radii, sizes } from '@/theme/tokens';
import { fonts } from '@/theme/typography';

const INPUT_STYLE = {
  colorScheme: 'dark',
  minHeight: sizes.touchTarget,
  padding: '0 14px',
  border: `1px solid ${colors.early}`,
  borderRadius: radii.md,
  background: colors.raised,
  font: `18px ${fonts.regular}`,
};

/** The browser's own input, since the native picker draws nothing in the preview. */
export function BrowserDateTimePicker({
  mode,
  value,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps) {
  const date = lightFormat(value, 'yyyy-MM-dd');
  const time = lightFormat(value, 'HH:mm');
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      style={INPUT_STYLE}
      defaultValue={mode === 'date' ? date : time}
      onChange={({ target }) => {
        if (target.value === '') return;
        onChange(
          parseISO(
            mode === 'date' ? `${target.value}T${time}` : `${date}T${target.value}`,
          ).getTime(),
        );
      }}
    />
  );
}
