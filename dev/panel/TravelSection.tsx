import type { PermissionStatus } from '@/services/types';
import type { WeatherMode } from '../fakeWeather';
import type { ServiceFault } from '../simulateFault';
import { PanelSection, type PanelProps } from './PanelSection';

export function TravelSection({ fakes }: PanelProps) {
  const { network, weatherSource, hospitalSearch, locationSource } = fakes;

  /** Reconnects, so that an active labour requests the new weather at once. */
  function setWeather(mode: WeatherMode) {
    weatherSource.mode = mode;
    network.setOnline(false);
    setTimeout(() => network.setOnline(true), 100);
  }
  function setSearch(fault: ServiceFault | null, isConfigured = true) {
    Object.assign(hospitalSearch, { fault, isConfigured });
  }
  function setLocationPermission(status: PermissionStatus) {
    locationSource.permissionStatus = status;
  }

  return (
    <>
      <PanelSection
        title="Network"
        actions={{ Online: () => network.setOnline(true), Offline: () => network.setOnline(false) }}
      />
      <PanelSection
        title="Weather"
        actions={{
          Clear: () => setWeather('none'),
          Rain: () => setWeather('moderate'),
          'Severe alert': () => setWeather('severe'),
          'Slow weather': () => setWeather('slow'),
          'Failing weather': () => setWeather('failing'),
        }}
      />
      <PanelSection
        title="Hospital search"
        actions={{
          'Working search': () => setSearch(null),
          'Slow search': () => setSearch('slow'),
          'Failing search': () => setSearch('failing'),
          'Not configured': () => setSearch(null, false),
        }}
      />
      <PanelSection
        title="Location permission"
        actions={{
          'Location granted': () => setLocationPermission('granted'),
          'Location denied': () => setLocationPermission('denied'),
          'Location not asked': () => setLocationPermission('undetermined'),
        }}
      />
    </>
  );
}
