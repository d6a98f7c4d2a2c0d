import { Linking } from 'react-native';

export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<unknown>;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
}

export const systemLinks: Links = {
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
};
