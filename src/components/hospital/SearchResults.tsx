import { useEffect, useState } from 'react';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import type { Coordinates } from '@/domain/coordinates';
import {
  MAX_SEARCH_RESULT_COUNT,
  rankHospitalMatches,
  type HospitalMatch,
} from '@/domain/hospital';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppState } from '@/hooks/useAppState';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import { formatDistance } from '@/presenters/formatPosition';
import { getDevicePosition } from '@/store/travel/devicePosition';
import { LocationPermissionRow } from './LocationPermissionRow';
import { useLocationPermission } from './useLocationPermission';

interface SearchResultsProps {
  matches: HospitalMatch[];
  onSelect(match: HospitalMatch): void;
}

export function SearchResults({ matches, onSelect }: SearchResultsProps) {
  const runtime = useRuntime();
  const localizer = useLocalizer();
  const { t } = localizer;
  const regionCode = useAppState((state) => state.deviceSettings.regionCode);
  const permission = useLocationPermission();
  const [position, setPosition] = useState<Coordinates | null>(null);
  useEffect(() => {
    if (permission.status === 'granted') void getDevicePosition(runtime).then(setPosition);
  }, [permission.status, runtime]);

  const rankedMatches = rankHospitalMatches(matches, position);
  const title = t('hospital.search.results', { count: rankedMatches.length });
  useAnnouncement(title);
  return (
    <>
      <ListGroup title={title}>
        {rankedMatches.map(({ distanceKm, ...match }, index) => (
          <ListRow
            key={index}
            icon="business"
            title={match.name}
            subtitle={[
              distanceKm !== null && formatDistance(localizer, distanceKm, regionCode),
              match.address,
            ]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => onSelect(match)}
          />
        ))}
      </ListGroup>
      {matches.length >= MAX_SEARCH_RESULT_COUNT && (
        <Text isCentered>{t('hospital.search.limit', { max: MAX_SEARCH_RESULT_COUNT })}</Text>
      )}
      {matches.length > 1 && (
        <LocationPermissionRow
          permission={permission}
          title={t('hospital.location.sort')}
          privacyNote={t('hospital.location.sortNote')}
        />
      )}
      <Text variant="caption" isCentered>
        {t('hospital.search.checkUnit')}
        {'\n'}
        {t('hospital.search.attribution')}
      </Text>
    </>
  );
}
