/** Mobile networks in most regions route it to the local emergency services. */
const FALLBACK_NUMBER = '112';

/** The number that reaches an ambulance, with the ISO 3166-1 regions that use it. */
const REGIONS_BY_NUMBER: Record<string, string> = {
  '000': 'AU',
  '15': 'FR',
  '107': 'AR',
  '111': 'NZ',
  '112': 'AO BE BG CY CZ DE DK EE ES FI GR HR HU IE IN IT LT LU LV MT NG NL PL PT RO SE SI SK ZA',
  '116': 'PE',
  '118': 'BO',
  '123': 'CO',
  '130': 'CV',
  '131': 'CL',
  '144': 'AT CH LI',
  '192': 'BR',
  '911': 'CA CR DO EC MX PH PY US UY VE',
  '995': 'SG',
  '999': 'GB KE',
};

export interface EmergencyNumber {
  phoneNumber: string;
  origin: 'custom' | 'region' | 'fallback';
}

/** Chosen by region and never by language, since one language spans many numbers. */
export function getDefaultEmergencyNumber(regionCode: string | null): EmergencyNumber {
  const entry = Object.entries(REGIONS_BY_NUMBER).find(([, regionCodes]) =>
    regionCodes.split(' ').includes(regionCode?.toUpperCase() ?? ''),
  );
  return entry
    ? { phoneNumber: entry[0], origin: 'region' }
    : { phoneNumber: FALLBACK_NUMBER, origin: 'fallback' };
}

export function getEmergencyNumber(
  customNumber: string | null,
  regionCode: string | null,
): EmergencyNumber {
  return customNumber === null
    ? getDefaultEmergencyNumber(regionCode)
    : { phoneNumber: customNumber, origin: 'custom' };
}
