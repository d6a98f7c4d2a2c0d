import type { Coordinates } from '@/domain/coordinates';
import type { Localizer } from '@/i18n/localizer';
import { formatDecimal } from './formatNumber';

const KM_PER_MILE = 1.609344;
/** The regions whose road signs give miles. */
const MILE_REGION_CODES = ['GB', 'US'];

/** `51.5174° north, 0.1736° west`, so that a wrong sign is noticed. */
export function formatCoordinates(localizer: Localizer, { lat, lon }: Coordinates): string {
  const { t } = localizer;
  const formatDegrees = (value: number) => ({
    value: formatDecimal(localizer, Math.abs(value), 4),
  });
  return [
    t(lat < 0 ? 'hospital.position.south' : 'hospital.position.north', formatDegrees(lat)),
    t(lon < 0 ? 'hospital.position.west' : 'hospital.position.east', formatDegrees(lon)),
  ].join(', ');
}

export function formatDistance(localizer: Localizer, km: number, regionCode: string | null) {
  const usesMiles = MILE_REGION_CODES.includes(regionCode ?? '');
  const distance = usesMiles ? km / KM_PER_MILE : km;
  const value = formatDecimal(localizer, distance, distance < 10 ? 1 : 0);
  return localizer.t(usesMiles ? 'hospital.search.miles' : 'hospital.search.kilometres', { value });
}
