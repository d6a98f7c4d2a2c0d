import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { compareWithPastBirths, getSortedPastBirths } from '@/domain/pastBirths';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { describeEtaChange, getPastBirthTitle } from '@/presenters/pastBirthText';
import { colors } from '@/theme/tokens';
import { ComparisonBar } from './ComparisonBar';

/** The current labour, each past birth and the ETA table's length on one scale of hours. */
export function ComparisonCard() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const data = useAppState((state) => state.data);
  const summary = useAppState((state) => state.summary);
  const now = useAppState((state) => state.now);
  const pastBirths = getSortedPastBirths(data);
  const { elapsedHours, totalHoursRange, typicalHours, etaChangePercent } = compareWithPastBirths(
    data,
    summary,
    now,
  );
  const maxHours = Math.max(
    typicalHours,
    elapsedHours ?? 0,
    totalHoursRange?.to ?? 0,
    ...pastBirths.map(({ hours }) => hours),
  );
  return (
    <Card>
      <Text variant="subheading" role="heading">
        {t('pastBirths.compare.title')}
      </Text>
      {elapsedHours !== null && (
        <ComparisonBar
          label={t('pastBirths.compare.current')}
          hours={elapsedHours}
          estimatedRange={totalHoursRange}
          maxHours={maxHours}
          color={colors[summary.phase]}
        />
      )}
      {pastBirths.map((pastBirth) => (
        <ComparisonBar
          key={pastBirth.id}
          label={getPastBirthTitle(localizer, pastBirth)}
          hours={pastBirth.hours}
          maxHours={maxHours}
          color={colors.running}
        />
      ))}
      <ComparisonBar
        label={t('pastBirths.compare.reference')}
        hours={typicalHours}
        maxHours={maxHours}
        color={colors.textMuted}
      />
      <Text>
        {describeEtaChange(localizer, etaChangePercent)} {t('pastBirths.compare.caution')}
      </Text>
    </Card>
  );
}
