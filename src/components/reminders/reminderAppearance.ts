import type { IconName } from '@/components/ui/Icon';
import type { ReminderCategory } from '@/domain/reminders';
import { colors } from '@/theme/tokens';

export const REMINDER_APPEARANCE: Record<ReminderCategory, { icon: IconName; color: string }> = {
  hydration: { icon: 'water', color: colors.early },
  position: { icon: 'body', color: colors.active },
  selfcare: { icon: 'cafe', color: colors.running },
};
