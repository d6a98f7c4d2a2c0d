import type { Page } from '@playwright/test';
import type { Translate } from '@/i18n/translator';
import type { ServiceFault } from '../../dev/simulateFault';
import { pressButton, type ScreenState } from './screenState';

async function searchHospital(page: Page, t: Translate, query: string, fault?: ServiceFault) {
  await page.evaluate((value) => (alboraFakes.hospitalSearch.fault = value), fault ?? null);
  await page.getByLabel(t('hospital.search.label')).fill(query);
  await pressButton(page, t('hospital.search.submit'));
}

async function sortResults(page: Page, t: Translate, answer: 'granted' | 'denied') {
  await page.evaluate((value) => (alboraFakes.locationSource.promptAnswer = value), answer);
  await searchHospital(page, t, 'st mary');
  await page.getByRole('button', { name: t('hospital.location.sort') }).click();
}

const SEARCH_STEPS: Record<string, ScreenState['prepare']> = {
  search: undefined,
  loading: (page, t) => searchHospital(page, t, 'st mary', 'slow'),
  results: (page, t) => searchHospital(page, t, 'st mary'),
  nearest: (page, t) => sortResults(page, t, 'granted'),
  'location-denied': (page, t) => sortResults(page, t, 'denied'),
  'none-found': (page, t) => searchHospital(page, t, 'Riverside'),
  failed: (page, t) => searchHospital(page, t, 'st mary', 'failing'),
  offline: (page) => page.evaluate(() => alboraFakes.network.setOnline(false)),
  async errors(page, t) {
    await pressButton(page, t('hospital.manualEntry'));
    await page.getByLabel(t('hospital.position.label')).fill('https://maps.app.goo.gl/Xy12');
    await pressButton(page, t('common.save'));
  },
};

/** Each has a state of the card on Home and one of the detail screen. */
const DEPARTURE_SCENARIOS = [
  'empty',
  'ready',
  'too-early',
  'early',
  'stale',
  'active',
  'urgent-waters',
  'birth-on-the-way',
  'arrived',
  'arrival-unconfirmed',
  'offline',
  'severe-weather',
  'offline-with-alert',
  'minimal-hospital',
];

/** The fixed header cuts a very long hospital name after three lines. */
const LONG_NAME_FAULT = /truncated: Queen Charlotte/;

export const TRAVEL_STATES: ScreenState[] = [
  ...Object.entries(SEARCH_STEPS).map(([name, prepare]) => ({
    name: `hospital-${name}`,
    scenario: 'empty',
    path: '/hospital',
    prepare,
  })),
  { name: 'hospital-onboarding', scenario: 'setup-incomplete', path: '/setup/hospital' },
  { name: 'hospital-not-configured', scenario: 'search-not-configured', path: '/hospital' },
  { name: 'hospital-edit', scenario: 'early', path: '/hospital?field=phone' },
  ...DEPARTURE_SCENARIOS.flatMap((scenario) => [
    { name: `departure-${scenario}`, scenario, path: '/departure', intendedFault: LONG_NAME_FAULT },
    { name: `departure-card-${scenario}`, scenario },
  ]),
];
