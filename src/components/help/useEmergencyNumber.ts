import { getEmergencyNumber, type EmergencyNumber } from '@/domain/emergencyNumber';
import { useAppState } from '@/hooks/useAppState';

export function useEmergencyNumber(): EmergencyNumber {
  const customNumber = useAppState((state) => state.data.profile.emergencyNumber);
  const regionCode = useAppState((state) => state.deviceSettings.regionCode);
  return getEmergencyNumber(customNumber, regionCode);
}
