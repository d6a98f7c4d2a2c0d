import { router } from 'expo-router';
import { DetailScreen } from '@/components/layout/DetailScreen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import type { PastBirth } from '@/domain/model';
import { findArchivedLabour, getSortedPastBirths, getStoppedLabours } from '@/domain/pastBirths';
import { getLabourContractions } from '@/domain/labours';
import { PROFILE_PAST_BIRTH_ID } from '@/domain/profile';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { formatDate } from '@/presenters/formatTime';
import { formatLabourHours, getPastBirthTitle } from '@/presenters/pastBirthText';
import { colors } from '@/theme/tokens';
import { ComparisonCard } from './ComparisonCard';

export function PastBirthsScreen() {
  const localizer = useLocalizer();
  const { t } = localizer;
  const data = useAppState((state) => state.data);
  const pastBirths = getSortedPastBirths(data);
  const stoppedLabours = getStoppedLabours(data);
  const hasBirths = pastBirths.length > 0;
  const addButton = (
    <Button
      variant={hasBirths ? 'tinted' : 'filled'}
      accent={colors.running}
      icon="add"
      label={t('pastBirths.add')}
      onPress={() => router.push('/past-births/edit/new')}
    />
  );
  return (
    <DetailScreen title={t('pastBirths.title')} accent={colors.running}>
      {hasBirths && (
        <>
          <ListGroup title={t('pastBirths.births')}>
            {pastBirths.map((pastBirth) => (
              <PastBirthRow key={pastBirth.id} pastBirth={pastBirth} />
            ))}
          </ListGroup>
          {addButton}
          <ComparisonCard />
          {data.profile.firstBaby && (
            <Notice icon="information-circle-outline" message={t('pastBirths.firstBabyNote')} />
          )}
        </>
      )}
      {stoppedLabours.length > 0 && (
        <ListGroup title={t('pastBirths.stopped')}>
          {stoppedLabours.map(({ id, startedAt }) => (
            <ListRow
              key={id}
              icon="moon"
              title={formatDate(localizer, startedAt)}
              subtitle={t('history.count', { count: getLabourContractions(data, id).length })}
              onPress={() => router.push({ pathname: '/past-births/[id]', params: { id } })}
            />
          ))}
        </ListGroup>
      )}
      {!hasBirths && (
        <EmptyState
          icon="sunny"
          color={colors.running}
          title={t('pastBirths.emptyTitle')}
          body={t('pastBirths.emptyBody')}
        >
          {addButton}
        </EmptyState>
      )}
    </DetailScreen>
  );
}

/** A timed birth opens its detail; any other has nothing more to show, and opens the editor. */
function PastBirthRow({ pastBirth }: { pastBirth: PastBirth }) {
  const localizer = useLocalizer();
  const { t } = localizer;
  const { id, hours } = pastBirth;
  const count = useAppState(({ data }) => findArchivedLabour(data, id)?.contractions.length);
  const isTimed = count !== undefined;
  const origin = t(id === PROFILE_PAST_BIRTH_ID ? 'pastBirths.fromProfile' : 'pastBirths.byHand');
  const pathname = isTimed ? '/past-births/[id]' : '/past-births/edit/[id]';
  return (
    <ListRow
      icon="sunny"
      color={colors.running}
      title={getPastBirthTitle(localizer, pastBirth)}
      subtitle={isTimed ? t('history.count', { count }) : origin}
      value={formatLabourHours(localizer, hours)}
      onPress={() => router.push({ pathname, params: { id } })}
    />
  );
}
