import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { formatDay } from '@/presenters/formatTime';
import { spacing } from '@/theme/tokens';
import { columnStyles } from './columnStyles';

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
          <Text variant="overline" maxScale={1} style={columnStyles.start}>
            {t('history.began')}
          </Text>
          <Text variant="overline" maxScale={1} style={columnStyles.duration}>
            {t('history.length')}
          </Text>
          <Text variant="overline" maxScale={1} style={columnStyles.interval}>
            {t('history.apart')}
          </Text>
          <Text variant="overline" maxScale={1} style={columnStyles.intensity}>
            {t('history.strength')}
          </Text>
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.xs, paddingTop: spacing.md, paddingBottom: 8 },
  day: { paddingHorizontal: spacing.md },
});
