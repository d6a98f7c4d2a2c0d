import { existsSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { AndroidConfig } from 'expo/config-plugins';
import { LANGUAGES } from '@/domain/model';
import { getTranslator } from '@/i18n/translator';
import { colors } from '@/theme/tokens';
import { prebuildProject } from '../prebuildProject';
import { getCaptures, MODULE_DIRECTORY, readKotlinSource, readSources } from './moduleSources';

const { Manifest, Resources } = AndroidConfig;

let projectDirectory: string;
let appManifest: AndroidConfig.Manifest.AndroidManifest;
let moduleManifest: AndroidConfig.Manifest.AndroidManifest;

const getAppPath = (file: string) => path.join(projectDirectory, 'android/app/src/main', file);
const readAppFile = (file: string) => readFileSync(getAppPath(file), 'utf8');

async function readStrings(directory: string) {
  const file = getAppPath(`res/${directory}/albora_strings.xml`);
  const { resources } = await Resources.readResourcesXMLAsync({ path: file });
  return Resources.getResourceItemsAsObject(resources.string ?? []) ?? {};
}

beforeAll(async () => {
  projectDirectory = prebuildProject('android');
  appManifest = await Manifest.readAndroidManifestAsync(getAppPath('AndroidManifest.xml'));
  moduleManifest = await Manifest.readAndroidManifestAsync(
    path.join(MODULE_DIRECTORY, 'AndroidManifest.xml'),
  );
});
afterAll(() => rmSync(projectDirectory, { recursive: true }));

describe('privacy', () => {
  test('backup is off and the extraction rules are referenced', () => {
    expect(Manifest.getMainApplicationOrThrow(appManifest).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('%s excludes every storage domain', (section) => {
    const rules = readAppFile('res/xml/data_extraction_rules.xml');
    const [sectionXml = ''] = getCaptures(rules, new RegExp(`<${section}>(.*)</${section}>`, 'gs'));
    expect(getCaptures(sectionXml, /<exclude domain="(\w+)" path="\."/g)).toEqual(
      expect.arrayContaining(['root', 'file', 'database', 'sharedpref', 'external']),
    );
  });

  test('Firebase never initialises', () => {
    const flag = 'firebase_messaging_auto_init_enabled';
    expect(Manifest.getMainApplicationMetaDataValue(appManifest, flag)).toBe('false');
    expect(existsSync(path.join(projectDirectory, 'android/app/google-services.json'))).toBe(false);
  });

  test('the app and the module request only the permissions that they use', () => {
    const names = [appManifest, moduleManifest]
      .flatMap(({ manifest }) => manifest['uses-permission'] ?? [])
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect([...new Set(names)].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'POST_PROMOTED_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'RECORD_AUDIO',
      'SCHEDULE_EXACT_ALARM',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });
});

describe('components', () => {
  test('each has a class, and only the shortcut activity is exported', () => {
    const [application] = moduleManifest.manifest.application ?? [];
    const { activity = [], service = [], receiver = [] } = application ?? {};
    const components = [...activity, ...service, ...receiver].map(({ $ }) => ({
      name: $['android:name'].slice(1),
      isExported: $['android:exported'] !== 'false',
    }));
    for (const { name } of components) {
      expect(readKotlinSource(`${name}.kt`)).toContain(`\nclass ${name} :`);
    }
    expect(components.filter(({ isExported }) => isExported)).toMatchObject([
      { name: 'ShortcutActivity' },
    ]);
  });

  test('the launcher activity references the shortcuts', () => {
    expect(Manifest.getMainActivityOrThrow(appManifest)).toMatchObject({
      'meta-data': [
        { $: { 'android:name': 'android.app.shortcuts', 'android:resource': '@xml/shortcuts' } },
      ],
    });
  });

  test('there is one shortcut, bound to the capability, for each action of the activity', () => {
    const shortcuts = getCaptures(
      readAppFile('res/xml/shortcuts.xml'),
      /<shortcut (.*?)<\/shortcut>/gs,
    );
    const actions = getCaptures(readKotlinSource('ShortcutActivity.kt'), /ACTION_\w+ = "(.+)"/g);
    expect(shortcuts.flatMap((xml) => getCaptures(xml, /android:action="(.+?)"/g))).toEqual(
      actions,
    );
    for (const xml of shortcuts) {
      expect(xml).toContain('android:targetPackage="app.albora"');
      expect(xml).toContain('android:targetClass="app.albora.bridge.ShortcutActivity"');
      expect(xml).toContain('<capability-binding android:key="actions.intent.OPEN_APP_FEATURE">');
    }
  });
});

describe('resources', () => {
  const readPlaceholderNames = () =>
    getCaptures(readSources(path.join(MODULE_DIRECTORY, 'res/values'), '.xml'), /name="(\w+)"/g);

  test.each(LANGUAGES)('the %s strings come from the locale files', async (language) => {
    const t = getTranslator(language);
    const strings = await readStrings(language === 'en' ? 'values' : `values-${language}`);
    expect(Object.keys(strings)).toEqual(Object.keys(await readStrings('values')));
    expect(strings).toMatchObject({
      albora_reply_recorded: t('voice.recorded'),
      albora_shortcut_query_long: t('android.shortcuts.query.long'),
    });
  });

  test('the colours come from the theme', () => {
    expect(readAppFile('res/values/albora_theme.xml')).toContain(
      `<color name="albora_running">${colors.running}</color>`,
    );
  });

  test('the app gives a value to every placeholder of the module', () => {
    const names = getCaptures(readSources(getAppPath('res/values'), '.xml'), /name="(\w+)"/g);
    expect(names).toEqual(expect.arrayContaining(readPlaceholderNames()));
    expect(existsSync(getAppPath('res/drawable-mdpi/notification_icon.png'))).toBe(true);
  });

  test('every string, colour and drawable that the module uses is declared in it', () => {
    const sources = readSources(MODULE_DIRECTORY, '.kt') + readSources(MODULE_DIRECTORY, '.xml');
    const names = getCaptures(sources, /(?:R\.|@)(?:string|color|drawable)[./](\w+)/g);
    expect(names).not.toHaveLength(0);
    expect(getUndeclaredNames(names, readPlaceholderNames())).toEqual([]);
  });

  test('every resource that the shortcuts use exists', async () => {
    const names = getCaptures(readAppFile('res/xml/shortcuts.xml'), /"@\w+\/(\w+)"/g);
    expect(names).not.toHaveLength(0);
    expect(getUndeclaredNames(names, Object.keys(await readStrings('values')))).toEqual([]);
  });
});

function getUndeclaredNames(names: string[], valueNames: string[]): string[] {
  const isDrawableFile = (name: string) =>
    existsSync(path.join(MODULE_DIRECTORY, `res/drawable/${name}.xml`));
  return names.filter((name) => !valueNames.includes(name) && !isDrawableFile(name));
}
