import { router } from 'expo-router';
import { memo } from 'react';
import { TipCard } from '@/components/coach/TipCard';
import { ArrivalPrompt } from '@/components/departure/ArrivalPrompt';
import { DepartureCard } from '@/components/departure/DepartureCard';
import { EtaCard } from '@/components/eta/EtaCard';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Columns';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { STORED_CONTRACTION_LIMIT } from '@/domain/contractions';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import type { AppState } from '@/store/state';
import { colors } from '@/theme/tokens';
import { BabyBornButton } from './BabyBornButton';

/** `DormantPrompt` offers the same button once the labour is dormant. */
function selectIsBirthNear({ summary }: AppState): boolean {
  return (
    !summary.isDormant && (summary.phase === 'transition' || summary.arrivalStatus === 'arrived')
  );
}

/** The estimate, the departure advice and the tip, which Home shows in every state. */
export const HomeCards = memo(function HomeCards() {
  const { t } = useLocalizer();
  const isBirthNear = useAppState(selectIsBirthNear);
  const isSetupPending = useAppState(
    ({ data, storageStatus }) => !data.profile.isSetupComplete && storageStatus === 'ready',
  );
  const isOverLimit = useAppState(
    ({ data }) => data.contractions.length >= STORED_CONTRACTION_LIMIT,
  );
  return (
    <>
      {isOverLimit && (
        <Notice icon="archive-outline" message={t('home.limit.body')}>
          <Button
            variant="tinted"
            accent={colors.amber}
            label={t('pastBirths.title')}
            onPress={() => router.navigate('/past-births')}
          />
        </Notice>
      )}
      <ArrivalPrompt />
      <Columns>
        <EtaCard />
        <DepartureCard />
      </Columns>
      {isSetupPending && (
        <ListGroup>
          <ListRow
            icon="options"
            title={t('home.setup.title')}
            subtitle={t('home.setup.body')}
            onPress={() => router.navigate('/setup/profile')}
          />
        </ListGroup>
      )}
      {isBirthNear && <BabyBornButton />}
      <TipCard />
    </>
  );
});
