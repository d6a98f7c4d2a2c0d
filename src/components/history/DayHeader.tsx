import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { formatDay } from '@/presenters/formatTime';
import { spacing } from '@/theme/tokens';
import { columnStyles, INTENSITY_COLUMN_WIDTH } from './columnStyles';

/** The last heading is wider than its column, and takes the difference from the one before. */
const LAST_HEADING_OVERHANG = 44;
const COLUMNS = [
  { labelKey: 'history.began', style: columnStyles.start },
  { labelKey: 'history.length', style: columnStyles.duration },
  { labelKey: 'history.apart', style: columnStyles.interval },
  {
    labelKey: 'history.strength',
    style: {
      width: INTENSITY_COLUMN_WIDTH + LAST_HEADING_OVERHANG,
      marginLeft: -LAST_HEADING_OVERHANG,
      textAlign: 'right',
    },
  },
] as const;

interface DayHeaderProps {
  dayStartAt: number;
  todayStartAt: number;
}

/** The day, unless it is today, and the column headings, unless each row carries its own. */
export const DayHeader = memo(function DayHeader({ dayStartAt, todayStartAt }: DayHeaderProps) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const isStacked = useIsStacked();
  return (
    <View style={styles.header}>
      {dayStartAt !== todayStartAt && (
        <Text variant="subheading" role="heading" style={styles.day}>
          {formatDay(localizer, dayStartAt, todayStartAt)}
        </Text>
      )}
      {!isStacked && (
        <View aria-hidden style={columnStyles.row}>
          {COLUMNS.map(({ labelKey, style }) => (
            <Text key={labelKey} variant="overline" maxScale={1} style={[styles.heading, style]}>
              {t(labelKey)}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: 8 },
  heading: { letterSpacing: 0.3 },
  day: { paddingHorizontal: spacing.md },
});
