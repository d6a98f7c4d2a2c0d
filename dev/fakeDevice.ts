import type { DeviceSettings } from '@/services/device';
import { createEmitter } from './createEmitter';

export function createFakeDevice() {
  const foregroundEmitter = createEmitter<boolean>();
  const settings: DeviceSettings = {
    languageTags: ['en-GB'],
    regionCode: 'GB',
    uses24HourClock: true,
  };
  return {
    settings,
    getSettings: () => ({ ...settings }),
    addForegroundListener: foregroundEmitter.addListener,
    setForeground: foregroundEmitter.emit,
  };
}
