import { router, type Href } from 'expo-router';
import { StyleSheet } from 'react-native';
import { PressableCard } from '@/components/ui/Card';
import { ClockText } from '@/components/ui/ClockText';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { Localizer } from '@/i18n/localizer';
import { formatHoursAndMinutes } from '@/presenters/formatDuration';
import { formatClockTime } from '@/presenters/formatTime';
import { colors } from '@/theme/tokens';
import { useDeparture, type DepartureModel } from './useDeparture';

interface CardLine {
  text: string;
  color?: string;
  numberOfLines?: number;
}

interface CardContent {
  overline: string;
  headline: string;
  lines: CardLine[];
  tint?: string;
  href: Href;
}

export function DepartureCard() {
  const localizer = useLocalizer();
  const departure = useDeparture();
  const { overline, headline, lines, tint, href } = departure
    ? getAdviceContent(localizer, departure)
    : getInvitationContent(localizer);
  return (
    <PressableCard
      label={[overline, headline, ...lines.map(({ text }) => text)].join(', ')}
      tint={tint}
      onPress={() => router.navigate(href)}
      style={styles.card}
    >
      <Text variant="overline" color={tint}>
        {overline}
      </Text>
      <ClockText variant="subheading" color={tint} text={headline} />
      {lines.map(({ text, color = colors.textSecondary, numberOfLines }, index) => (
        <Text key={index} variant="caption" color={color} numberOfLines={numberOfLines}>
          {text}
        </Text>
      ))}
    </PressableCard>
  );
}

function getInvitationContent({ t }: Localizer): CardContent {
  return {
    overline: t('departure.overline'),
    headline: t('departure.noHospital.headline'),
    lines: [{ text: t('departure.noHospital.remark') }],
    href: '/hospital',
  };
}

function getAdviceContent(localizer: Localizer, departure: DepartureModel): CardContent {
  const { text, tint, adviceType, hospital } = departure;
  const showsWeather = ['noLabour', 'leaveBy', 'leaveNow'].includes(adviceType);
  const weatherLines = showsWeather ? getWeatherLines(localizer, departure) : [];
  const adviceLines = [text.remark, text.timing].flatMap((line) => (line ? { text: line } : []));
  const hasSpareLine = !text.remark && weatherLines.length === 0;
  const nameLines = hasSpareLine ? [{ text: hospital.name, numberOfLines: 1 }] : [];
  return {
    overline: text.overline,
    headline: text.headline,
    lines: [...nameLines, ...adviceLines, ...weatherLines],
    tint,
    href: '/departure',
  };
}

/** The line that causes the buffer states it. An alert that no longer does states its time. */
function getWeatherLines(localizer: Localizer, { plan, weatherText }: DepartureModel): CardLine[] {
  const { t } = localizer;
  const { alert, defaultNote } = weatherText;
  const duration = formatHoursAndMinutes(t, plan.weatherBufferMin);
  const appendBuffer = (reason: string) => t('departure.weather.withBuffer', { reason, duration });
  const lines: CardLine[] = [];
  if (alert && plan.weatherFetchedAt !== null) {
    const time = formatClockTime(localizer, plan.weatherFetchedAt);
    const text = defaultNote ? `${alert} · ${time}` : appendBuffer(alert);
    lines.push({ text, color: colors.amber, numberOfLines: 3 });
  }
  if (defaultNote) lines.push({ text: appendBuffer(defaultNote), color: colors.textMuted });
  return lines;
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 4 },
});
