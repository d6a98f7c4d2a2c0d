import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useLocalizer } from '@/hooks/useLocalizer';
import { useRuntime } from '@/hooks/useRuntime';
import type { LocationPermission } from './useLocationPermission';

interface LocationPermissionRowProps {
  permission: LocationPermission;
  /** What the position is used for. */
  title: string;
  /** What happens to the position. */
  privacyNote: string;
}

/** Offers the optional location permission until it is granted. */
export function LocationPermissionRow({
  permission: { status, request },
  title,
  privacyNote,
}: LocationPermissionRowProps) {
  const { links } = useRuntime().services;
  const { t } = useLocalizer();
  if (status === null || status === 'granted') return null;
  const isDenied = status === 'denied';
  return (
    <ListGroup>
      <ListRow
        icon="locate"
        title={title}
        subtitle={isDenied ? t('hospital.location.denied') : privacyNote}
        onPress={isDenied ? links.openSettings : request}
      />
    </ListGroup>
  );
}
