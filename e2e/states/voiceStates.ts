import type { Page } from '@playwright/test';
import { VOICE_COMMAND_TYPES } from '@/domain/speech/phraseMatcher';
import { pressButton, scrollToText, type ScreenState } from './screenState';

const path = '/hands-free';

function waitForMicrophone(page: Page) {
  return page.waitForFunction(() => globalThis.alboraFakes.speechRecognizer.session !== null);
}

async function sayPhrase(page: Page, phrase: string) {
  await waitForMicrophone(page);
  await page.evaluate((text) => globalThis.alboraFakes.speechRecognizer.say(text), phrase);
}

export const VOICE_STATES: ScreenState[] = [
  { name: 'hands-free-listening', scenario: 'voice-active', path },
  { name: 'hands-free-alert', scenario: 'voice-five-one-one', path },
  { name: 'hands-free-permission', scenario: 'ready', path },
  { name: 'hands-free-denied', scenario: 'voice-denied', path },
  { name: 'hands-free-model-missing', scenario: 'voice-model-missing', path },
  { name: 'hands-free-unsupported', scenario: 'voice-unsupported', path },
  {
    name: 'hands-free-heard',
    scenario: 'voice-active',
    path,
    async prepare(page, t) {
      await page.evaluate(() => {
        globalThis.alboraFakes.speechSynthesizer.speak = () => new Promise(() => {});
      });
      await sayPhrase(page, t('handsFree.phrases.start'));
    },
  },
  {
    name: 'hands-free-interrupted',
    scenario: 'voice-active',
    path,
    async prepare(page) {
      await waitForMicrophone(page);
      await page.evaluate(() => globalThis.alboraFakes.speechRecognizer.setCallActive(true));
    },
  },
  {
    name: 'hands-free-off',
    scenario: 'voice-ready',
    path,
    prepare: (page, t) => page.getByRole('switch', { name: t('handsFree.microphone') }).click(),
  },
  {
    name: 'hands-free-indicator',
    scenario: 'voice-active',
    path,
    prepare: (page, t) => pressButton(page, t('common.back')),
  },
  { name: 'voice-shortcuts', scenario: 'ready', path: '/settings/voice' },
  {
    name: 'voice-shortcuts-end',
    scenario: 'ready',
    path: '/settings/voice',
    prepare: (page, t) => scrollToText(page, t('shortcuts.locked.yes')),
  },
  { name: 'voice-dry-run', scenario: 'voice-ready', path: '/settings/dry-run' },
  {
    name: 'voice-dry-run-complete',
    scenario: 'voice-ready',
    path: '/settings/dry-run',
    async prepare(page, t) {
      for (const type of VOICE_COMMAND_TYPES) {
        await sayPhrase(page, t(`handsFree.phrases.${type}`));
        await page.evaluate(() => globalThis.alboraFakes.clock.advance(45_000));
      }
    },
  },
  { name: 'lock-screen', scenario: 'ready', path: '/settings/lock-screen' },
  { name: 'lock-screen-off', scenario: 'surfaces-off', path: '/settings/lock-screen' },
  {
    name: 'lock-screen-end',
    scenario: 'ready',
    path: '/settings/lock-screen',
    prepare: (page, t) => scrollToText(page, t('lockScreen.privacy')),
  },
];
