import { getBreathingSpan } from '@/domain/breathing';
import { getElapsedSec, SECOND_MS } from '@/domain/time';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useElapsedSec } from '@/hooks/useElapsedSec';
import { useLocalizer } from '@/hooks/useLocalizer';

/**
 * The running guide's step, its cue and its countdown. Re-renders its caller once a second, and
 * gives the cue to the screen reader unless the app speaks it.
 */
export function useBreathingSpan(startedAt: number) {
  const { t } = useLocalizer();
  const { pattern, hasSpokenCues } = useAppState((state) => state.data.breathingSettings);
  const tickAt = startedAt + useElapsedSec(startedAt) * SECOND_MS;
  const span = getBreathingSpan(pattern, startedAt, tickAt);
  const cue = t(`breathing.cue.${span.phase}`);
  useAnnouncement(hasSpokenCues ? null : cue);
  return { span, cue, remainingSec: getElapsedSec(tickAt, span.endAt) };
}
