import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { FiredReminder } from '@/domain/reminders';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { formatDayAndTime } from '@/presenters/formatTime';
import { colors, spacing } from '@/theme/tokens';
import { REMINDER_APPEARANCE } from './reminderAppearance';

const COLLAPSED_ROW_COUNT = 5;

/** Past reminders, newest first. */
export function ReminderLog() {
  const { t } = useLocalizer();
  const log = useAppState((state) => state.data.reminderLog);
  const [isExpanded, setIsExpanded] = useState(false);
  const rows = log.slice(isExpanded ? 0 : -COLLAPSED_ROW_COUNT).reverse();
  return (
    <View style={styles.log}>
      <Text variant="overline" role="heading">
        {t('reminders.log.title')}
      </Text>
      {log.length === 0 && <Text variant="caption">{t('reminders.log.empty')}</Text>}
      {rows.map((reminder) => (
        <LogRow key={reminder.id} reminder={reminder} />
      ))}
      {log.length > COLLAPSED_ROW_COUNT && (
        <Button
          variant="plain"
          testID="reminder-log-toggle"
          label={
            isExpanded
              ? t('reminders.log.showFewer')
              : t('reminders.log.showAll', { total: log.length })
          }
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </View>
  );
}

function LogRow({ reminder: { category, firedAt } }: { reminder: FiredReminder }) {
  const localizer = useLocalizer();
  const isStacked = useIsStacked();
  const time = useAppState(({ now }) => formatDayAndTime(localizer, firedAt, now));
  const { icon, color } = REMINDER_APPEARANCE[category];
  return (
    <View accessible style={styles.row}>
      <Icon name={icon} size={16} color={color} />
      <View style={[styles.text, !isStacked && styles.row]}>
        <Text variant="label" color={colors.textSecondary} style={!isStacked && styles.text}>
          {localizer.t(`reminders.category.${category}.title`)}
        </Text>
        <Text variant="caption">{time}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  log: { gap: spacing.sm, padding: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flex: 1 },
});
