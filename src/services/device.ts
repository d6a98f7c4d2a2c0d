import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import type { Unsubscribe } from './types';

export interface DeviceSettings {
  /** BCP 47 tags, most preferred first. */
  languageTags: string[];
  regionCode: string | null;
  uses24HourClock: boolean;
}

export interface Device {
  getSettings(): DeviceSettings;
  addForegroundListener(listener: (isForeground: boolean) => void): Unsubscribe;
}

export const systemDevice: Device = {
  getSettings() {
    const locales = getLocales();
    return {
      languageTags: locales.map(({ languageTag }) => languageTag),
      regionCode: locales[0].regionCode,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    };
  },
  addForegroundListener(listener) {
    const subscription = AppState.addEventListener('change', (state) => {
      // iOS reports `inactive` under Siri and permission dialogs, while the app is still visible.
      if (state !== 'inactive') listener(state === 'active');
    });
    return () => subscription.remove();
  },
};
