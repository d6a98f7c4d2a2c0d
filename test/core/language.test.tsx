import { readdirSync } from 'node:fs';
import { act, screen } from 'expo-router/testing-library';
import { router } from 'expo-router';
import type { ReactTestInstance } from 'react-test-renderer';
import { completeLabour } from '@/domain/labourEnd';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { createInitialData } from '@/domain/appData';
import { addSeries } from '../../dev/scenarios/builders';
import { createActiveLabour } from '../../dev/scenarios/labourScenarios';
import { NOW } from '../constants';
import { getMessageMap } from '../getMessageMap';
import { renderApp, settle } from '../renderApp';
import { press } from '../userActions';

const birthAt = NOW - 48 * HOUR_MS;
const bornData = completeLabour(
  createActiveLabour(birthAt),
  { startAt: birthAt - 5 * HOUR_MS, birthAt },
  birthAt,
);
const data = addSeries(bornData, {
  count: 12,
  intervalSec: 240,
  durationSec: 65,
  lastStartAt: NOW - 2 * MINUTE_MS,
});

/** The value of `[id]` under each directory. */
const ROUTE_IDS: Record<string, string | undefined> = {
  contraction: data.contractions.at(-1)?.id,
  'past-births': data.pastBirths[0]?.id,
};

const routeFiles = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter((name) =>
  /\/[^_]+\.tsx$/.test(name),
);

function getRoutePath(file: string): string {
  const path = `/${file}`.replace(/\/\(.+?\)|\/index|\.tsx/g, '') || '/';
  return path.replace('[id]', ROUTE_IDS[path.split('/')[1] ?? ''] ?? 'new');
}

/** The literal parts of the messages that differ between the languages. */
function getDistinctPhrases(language: 'en' | 'pt', otherLanguage: 'en' | 'pt'): string[] {
  const otherText = [...getMessageMap(otherLanguage).values()].join('\n');
  return [...getMessageMap(language).values()]
    .flatMap((message) => message.split(/\{\{.+?\}\}/))
    .map((phrase) => phrase.trim())
    .filter((phrase) => phrase.length >= 4 && !otherText.includes(phrase));
}

function getScreenText(node: ReactTestInstance | string): string {
  if (typeof node === 'string') return node;
  const label = node.props['aria-label'] ?? node.props.accessibilityLabel ?? '';
  return [label, ...node.children.map(getScreenText)].filter(Boolean).join('\n');
}

const englishPhrases = getDistinctPhrases('en', 'pt');
const portuguesePhrases = getDistinctPhrases('pt', 'en');

async function expectPortuguese(files: string[]) {
  for (const path of files.map(getRoutePath)) {
    act(() => router.replace(path));
    await settle();
    expect(screen).toHavePathname(path);
    const text = getScreenText(screen.root);
    const hasPortuguese = portuguesePhrases.some((phrase) => text.includes(phrase));
    const english = englishPhrases.filter((phrase) => text.includes(phrase));
    expect({ path, hasPortuguese, english }).toEqual({ path, hasPortuguese: true, english: [] });
  }
}

test('acceptance 10: after a switch to Portuguese, every route shows Portuguese', async () => {
  await renderApp({ data, url: '/settings' });
  await press('Language, English');
  await press('Português', 'radio');
  await expectPortuguese(routeFiles.filter((file) => !file.startsWith('(onboarding)')));
});

test('acceptance 10: the routes before the notice show Portuguese too', async () => {
  await renderApp({ data: createInitialData('en') });
  await press('Language, English');
  await press('Português', 'radio');
  await expectPortuguese(routeFiles.filter((file) => file.startsWith('(onboarding)')));
});
