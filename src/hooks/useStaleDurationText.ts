import { MINUTE_MS } from '@/domain/time';
import { formatHoursAndMinutes } from '@/presenters/formatDuration';
import { useAppState } from './useAppState';
import { useLocalizer } from './useLocalizer';

/** How long ago the last contraction began, such as `42 min`; null unless the log is stale. */
export function useStaleDurationText(): string | null {
  const { t } = useLocalizer();
  const minutes = useAppState(({ summary: { isStale, lastStartAt }, now }) =>
    isStale && lastStartAt !== null ? Math.floor((now - lastStartAt) / MINUTE_MS) : null,
  );
  return minutes === null ? null : formatHoursAndMinutes(t, minutes);
}
