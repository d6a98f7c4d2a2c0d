import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStaleDurationText } from '@/hooks/useStaleDurationText';
import { getEtaText } from '@/presenters/etaText';

/** The estimate as text, or the reason why there is none. */
export function useEta() {
  const localizer = useLocalizer();
  const forecast = useAppState((state) => state.summary.forecast);
  const now = useAppState((state) => state.now);
  const isPreterm = useAppState((state) => state.summary.alertConditions.includes('preterm'));
  const duration = useStaleDurationText();
  if (isPreterm) return { status: 'preterm' } as const;
  if (!forecast) return { status: 'none' } as const;
  const staleNote = duration && localizer.t('eta.lastAgo', { duration });
  return { status: 'ready', forecast, staleNote, ...getEtaText(localizer, forecast, now) } as const;
}
