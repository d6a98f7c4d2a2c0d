import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/components/ui/Icon';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { getBagProgress } from '@/domain/bag';
import { PREPARATION_MIN } from '@/domain/travel';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatHoursAndMinutes } from '@/presenters/formatDuration';
import { describeWeather } from '@/presenters/weatherText';
import { colors, radii, spacing } from '@/theme/tokens';
import type { DepartureModel } from './useDeparture';

interface JourneyPart {
  title: string;
  subtitle?: string;
  icon: IconName;
  color: string;
  minutes: number;
}

/** The drive and each buffer, as a proportional bar and as rows in the same colours. */
export function JourneyBreakdown({ departure }: { departure: DepartureModel }) {
  const { t } = useLocalizer();
  const parts = useJourneyParts(departure);
  return (
    <View style={styles.breakdown}>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ minutes }) => minutes > 0)
          .map(({ title, color, minutes }) => (
            <View key={title} style={[styles.segment, { flex: minutes, backgroundColor: color }]} />
          ))}
      </View>
      <ListGroup>
        {parts.map(({ minutes, ...row }) => (
          <ListRow key={row.title} value={formatHoursAndMinutes(t, minutes)} {...row} />
        ))}
      </ListGroup>
    </View>
  );
}

function useJourneyParts({ plan, weatherText }: DepartureModel): JourneyPart[] {
  const localizer = useLocalizer();
  const { t } = localizer;
  const bagItems = useAppState((state) => state.data.bagItems);
  const isRushHour = plan.trafficBufferMin > 0;
  return [
    {
      title: t('departure.parts.preparation'),
      subtitle: t('departure.parts.bag', { ...getBagProgress(bagItems) }),
      icon: 'briefcase',
      color: colors.green,
      minutes: PREPARATION_MIN,
    },
    {
      title: t('departure.parts.drive'),
      icon: 'car',
      color: colors.early,
      minutes: plan.driveMinutes,
    },
    {
      title: t('departure.parts.weather'),
      subtitle: describeWeather(localizer, plan, weatherText),
      icon: getWeatherIcon({ plan, weatherText }),
      color: colors.amber,
      minutes: plan.weatherBufferMin,
    },
    {
      title: t('departure.parts.traffic'),
      subtitle: t(isRushHour ? 'departure.parts.rushHour' : 'departure.parts.offPeak'),
      icon: 'time',
      color: colors.active,
      minutes: plan.trafficBufferMin,
    },
  ];
}

function getWeatherIcon({ plan, weatherText }: Pick<DepartureModel, 'plan' | 'weatherText'>) {
  if (weatherText.alert) return 'warning';
  if (plan.isDefaultWeather) return 'cloud-offline';
  return plan.weatherBufferMin > 0 ? 'rainy' : 'partly-sunny';
}

const styles = StyleSheet.create({
  breakdown: { gap: spacing.md },
  bar: { flexDirection: 'row', gap: 3 },
  segment: { height: 9, minWidth: 9, borderRadius: radii.pill },
});
