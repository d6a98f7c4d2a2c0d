import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { ETA_MARGIN_RATIO, type Forecast } from '@/domain/prediction';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatHoursAndMinutes } from '@/presenters/formatDuration';
import { formatDecimal } from '@/presenters/formatNumber';
import { colors } from '@/theme/tokens';

export function EstimateBasis({ forecast }: { forecast: Forecast }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const phase = useAppState((state) => state.summary.phase);
  const parity = useAppState(({ data }) => (data.profile.firstBaby ? 'firstBaby' : 'laterBaby'));
  const hasPastBirths = useAppState(({ data }) => data.pastBirths.length > 0);
  return (
    <ListGroup title={t('eta.basis.title')}>
      <ListRow
        icon="hourglass"
        color={colors[phase]}
        title={t('eta.basis.typical')}
        subtitle={t(`eta.basis.${parity}`, { phase: t(`timer.phase.${phase}`) })}
        value={formatHoursAndMinutes(t, forecast.typicalHours * 60)}
      />
      {hasPastBirths && (
        <ListRow
          icon="people"
          color={colors.running}
          title={t('eta.basis.pastBirths')}
          subtitle={t('eta.basis.pastBirthsHint')}
          value={`× ${formatDecimal(localizer, forecast.pastBirthFactor, 2)}`}
        />
      )}
      <ListRow
        icon="swap-horizontal"
        color={colors.green}
        title={t('eta.basis.margin')}
        value={t('format.percent', { value: ETA_MARGIN_RATIO * 100 })}
      />
    </ListGroup>
  );
}
