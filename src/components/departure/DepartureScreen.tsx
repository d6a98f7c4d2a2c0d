import { router } from 'expo-router';
import { useEffect } from 'react';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { refreshWeather } from '@/store/travel/refreshWeather';
import { DepartureActions, UrgentAction } from './DepartureActions';
import { DepartureHeadline } from './DepartureHeadline';
import { JourneyBreakdown } from './JourneyBreakdown';
import { useDeparture } from './useDeparture';

export function DepartureScreen() {
  const runtime = useRuntime();
  const { t } = useLocalizer();
  const departure = useDeparture();
  useEffect(() => void refreshWeather(runtime), [runtime]);

  if (!departure) {
    return (
      <DetailScreen title={t('departure.overline')}>
        <EmptyState icon="car" title={t('hospital.intro.title')} body={t('hospital.intro.body')}>
          <Button label={t('departure.noHospital.action')} onPress={openHospitalSetup} />
        </EmptyState>
      </DetailScreen>
    );
  }
  const { adviceType, text, tint } = departure;
  return (
    <DetailScreen
      title={departure.hospital.name}
      accent={tint}
      glowY={0.2}
      headerAction={
        <IconButton icon="pencil" label={t('departure.editHospital')} onPress={openHospitalSetup} />
      }
    >
      {adviceType === 'arrived' ? (
        <EmptyState icon="checkmark" color={tint} title={text.headline} body={text.explanation} />
      ) : (
        <>
          <DepartureHeadline departure={departure} />
          <UrgentAction departure={departure} />
          <JourneyBreakdown departure={departure} />
        </>
      )}
      <DepartureActions departure={departure} />
      {adviceType === 'leaveBy' && (
        <Text variant="caption" isCentered>
          {t('departure.advisory')}
        </Text>
      )}
    </DetailScreen>
  );
}

function openHospitalSetup() {
  router.navigate('/hospital');
}
