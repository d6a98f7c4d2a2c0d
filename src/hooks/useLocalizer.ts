import { useMemo } from 'react';
import { createLocalizer, type Localizer } from '@/i18n/localizer';
import { useAppState } from './useAppState';

export function useLocalizer(): Localizer {
  const language = useAppState((state) => state.data.profile.language);
  const uses24HourClock = useAppState((state) => state.deviceSettings.uses24HourClock);
  return useMemo(() => createLocalizer(language, uses24HourClock), [language, uses24HourClock]);
}
