import { requireOptionalNativeModule } from 'expo';
import { Platform } from 'react-native';
import { systemDevice, type Device, type DeviceSettings } from '@/services/device';
import type { Services } from '@/services/services';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import type { Fakes } from './createFakes';

/** Fakes weather, hospital search and whatever the current host cannot run. */
export async function createDevServices(fakes: Fakes): Promise<Services> {
  const device = combineDevices(fakes);
  if (Platform.OS === 'web') return { ...fakes, device, DateTimePicker: BrowserDateTimePicker };

  const isDevelopmentBuild = requireOptionalNativeModule('LabourBridge') !== null;
  if (!isDevelopmentBuild) {
    const { NativeDateTimePicker } = await import('@/services/DateTimePicker');
    const { systemHaptics } = await import('@/services/haptics');
    return { ...fakes, device, haptics: systemHaptics, DateTimePicker: NativeDateTimePicker };
  }
  const { createServices } = await import('@/services/createServices');
  const { clock, storage, weatherSource, hospitalSearch } = fakes;
  return { ...createServices(), clock, storage, device, weatherSource, hospitalSearch };
}

/** The real device, which also reports the foreground changes that the dev panel simulates. */
function combineDevices(fakes: Fakes): Device {
  return {
    getSettings: Platform.OS === 'web' ? getBrowserSettings : systemDevice.getSettings,
    addForegroundListener(listener) {
      const removeListeners = [systemDevice, fakes.device].map((device) =>
        device.addForegroundListener(listener),
      );
      return () => removeListeners.forEach((remove) => remove());
    },
  };
}

/** A browser has no clock setting, so the preview uses 12 hours for a US locale and 24 otherwise. */
function getBrowserSettings(): DeviceSettings {
  const regionCode = navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? null;
  return {
    languageTags: [...navigator.languages],
    regionCode,
    uses24HourClock: regionCode !== 'US',
  };
}
