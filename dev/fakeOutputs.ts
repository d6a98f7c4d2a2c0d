/** Stand-ins that only record what the app asked of them. */
import type { HapticEffect } from '@/services/haptics';

export function createFakeHaptics() {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect: HapticEffect) => void playedEffects.push(effect) };
}

export function createFakeLinks() {
  const links = {
    openedUrls: [] as string[],
    settingsOpenCount: 0,
    /** Makes `openUrl` reject, as on a device without a phone or maps app. */
    isFailing: false,
    async openUrl(url: string) {
      if (links.isFailing) throw new Error(`No app handles ${url}`);
      links.openedUrls.push(url);
    },
    async openSettings() {
      links.settingsOpenCount += 1;
    },
  };
  return links;
}

export function createFakeSpeechSynthesizer() {
  const spokenTexts: string[] = [];
  return {
    spokenTexts,
    speak: async (text: string) => void spokenTexts.push(text),
    stop: async () => {},
  };
}
