import { getDepartureAdvice, type DepartureAdvice } from '@/domain/departureAdvice';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useStaleDurationText } from '@/hooks/useStaleDurationText';
import { getDepartureText } from '@/presenters/departureText';
import { getWeatherText } from '@/presenters/weatherText';
import { colors } from '@/theme/tokens';

const TINTS: Partial<Record<DepartureAdvice['type'], string>> = {
  leaveNow: colors.amber,
  callNow: colors.red,
  birthOnTheWay: colors.red,
  arrived: colors.green,
};

export type DepartureModel = NonNullable<ReturnType<typeof useDeparture>>;

/** What the card and the detail screen both show. Null when no hospital is set. */
export function useDeparture() {
  const localizer = useLocalizer();
  const hospital = useAppState((state) => state.data.hospital);
  const summary = useAppState((state) => state.summary);
  const now = useAppState((state) => state.now);
  const isRefreshingWeather = useAppState((state) => state.travel.isRefreshingWeather);
  const staleDuration = useStaleDurationText();
  const plan = summary.departure;
  if (!hospital || !plan) return null;
  const advice = getDepartureAdvice(summary, plan, now);
  return {
    hospital,
    plan,
    adviceType: advice.type,
    tint: TINTS[advice.type],
    text: getDepartureText(localizer, { advice, plan, summary, staleDuration, now }),
    weatherText: getWeatherText(localizer, plan, isRefreshingWeather),
  };
}
