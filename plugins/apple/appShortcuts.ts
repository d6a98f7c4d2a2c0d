import { getTranslator, type Messages, type Translate } from '@/i18n/translator';
import { buildCatalog } from './stringCatalogs';

type ShortcutName = keyof Messages['apple']['phrases'];

const CATALOG_TOKEN = '${applicationName}';
const SWIFT_TOKEN = '\\(.applicationName)';

const SHORTCUTS: Record<ShortcutName, { intent: string; symbolName: string }> = {
  start: { intent: 'StartContractionIntent', symbolName: 'play.fill' },
  stop: { intent: 'StopContractionIntent', symbolName: 'stop.fill' },
  query: { intent: 'QueryIntervalIntent', symbolName: 'questionmark' },
  toggle: { intent: 'ToggleContractionIntent', symbolName: 'playpause.fill' },
};

/** The provider and its catalog. Xcode extracts the phrases at build time, from literals only. */
export function buildAppShortcutFiles(names: ShortcutName[]): Record<string, string> {
  return {
    'AppShortcuts.swift': `import AppIntents

struct AlboraShortcuts: AppShortcutsProvider {
  static var appShortcuts: [AppShortcut] {
${names.map(buildSwiftShortcut).join('\n')}
  }
}
`,
    'AppShortcuts.xcstrings': buildCatalog(
      names.map((name) => [
        getTranslator('en')(`apple.phrases.${name}.primary`, { appName: CATALOG_TOKEN }),
        (t) => getPhrases(t, name, CATALOG_TOKEN),
      ]),
    ),
  };
}

function buildSwiftShortcut(name: ShortcutName): string {
  const phrases = getPhrases(getTranslator('en'), name, SWIFT_TOKEN);
  return `    AppShortcut(
      intent: ${SHORTCUTS[name].intent}(),
      phrases: [
${phrases.map((phrase) => `        "${phrase}",`).join('\n')}
      ],
      shortTitle: "intents.${name}",
      systemImageName: "${SHORTCUTS[name].symbolName}")`;
}

/** The primary phrase comes first, because the catalog's key is the first English phrase. */
function getPhrases(t: Translate, name: ShortcutName, appName: string): string[] {
  if (name === 'toggle') return [t('apple.phrases.toggle.primary', { appName })];
  return (['primary', 'secondary', 'short'] as const).map((variant) =>
    t(`apple.phrases.${name}.${variant}`, { appName }),
  );
}
