import { router } from 'expo-router';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { colors } from '@/theme/tokens';
import { BulletCard } from './BulletCard';
import { EmergencyCallButton } from './EmergencyCallButton';
import { MidwifeReportCard } from './MidwifeReportCard';
import { useEmergencyNumber } from './useEmergencyNumber';

const AMBULANCE_SIGNS = ['pushing', 'cord', 'bleeding', 'pain', 'collapse', 'breathing'] as const;

export function HelpScreen() {
  const { t } = useLocalizer();
  const { phoneNumber, origin } = useEmergencyNumber();
  // A long report or large text pushes the ambulance card off screen, so the header repeats its call.
  return (
    <DetailScreen title={t('help.title')} headerAction={<EmergencyCallButton isCompact />}>
      <MidwifeReportCard />
      <BulletCard
        tint={colors.red}
        title={t('help.ambulance.title')}
        items={AMBULANCE_SIGNS.map((sign) => t(`help.ambulance.signs.${sign}`))}
      >
        <EmergencyCallButton />
      </BulletCard>
      <ListGroup>
        <ListRow
          icon="medkit"
          color={colors.running}
          title={t('help.birth.title')}
          onPress={() => router.navigate('/help/birth')}
        />
        <ListRow
          icon="alert-circle"
          color={colors.amber}
          title={t('help.midwife.title')}
          onPress={() => router.navigate('/help/midwife')}
        />
        <ListRow
          icon="keypad"
          title={t('help.number.title')}
          value={phoneNumber}
          subtitle={t(`help.number.origin.${origin}`)}
          onPress={() => router.navigate('/help/emergency-number')}
        />
      </ListGroup>
    </DetailScreen>
  );
}
