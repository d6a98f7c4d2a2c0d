import { router } from 'expo-router';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useIsStacked } from '@/hooks/useTextScale';
import { colors } from '@/theme/tokens';
import { BulletCard } from './BulletCard';
import { CallUnitButton } from './CallUnitButton';
import { EmergencyCallButton } from './EmergencyCallButton';
import { MidwifeReportCard } from './MidwifeReportCard';
import { useEmergencyNumber } from './useEmergencyNumber';

const AMBULANCE_SIGNS = ['pushing', 'cord', 'bleeding', 'pain', 'collapse', 'breathing'] as const;

export function HelpScreen() {
  const { t } = useLocalizer();
  const { phoneNumber, origin } = useEmergencyNumber();
  // On a small screen or with large text the cards run far below the fold, so both calls come first.
  const isStacked = useIsStacked();
  const callUnitButton = <CallUnitButton accent={colors.early} variant="filled" />;
  return (
    <DetailScreen title={t('help.title')}>
      {isStacked && callUnitButton}
      {isStacked && <EmergencyCallButton />}
      <MidwifeReportCard>{!isStacked && callUnitButton}</MidwifeReportCard>
      <BulletCard
        tint={colors.red}
        title={t('help.ambulance.title')}
        items={AMBULANCE_SIGNS.map((sign) => t(`help.ambulance.signs.${sign}`))}
      >
        {!isStacked && <EmergencyCallButton />}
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
