import { execFileSync } from 'node:child_process';
import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getMessages } from '@/i18n/translator';
import { findSourceFiles, readSourceFile } from '../findSourceFiles';
import { prebuildProject } from '../prebuildProject';
import { openXcodeProject } from './xcodeProject';

const TEAM_ID = 'TESTTEAMID';
const LOCALES = ['en', 'es', 'fr', 'de', 'pt-BR', 'pt-PT'];
const TARGET_NAMES = ['Albora', 'AlboraWatch', 'AlboraWatchWidget', 'AlboraWidget'];
const EXTENSION_NAMES = TARGET_NAMES.slice(1);

let directory: string;
let project: ReturnType<typeof openXcodeProject>;

beforeAll(() => {
  directory = prebuildProject('ios', { APPLE_TEAM_ID: TEAM_ID });
  project = openXcodeProject(directory);
});

afterAll(() => rmSync(directory, { recursive: true, force: true }));

describe('targets', () => {
  test('there are four', () => {
    expect([...project.targetNames].sort()).toEqual(TARGET_NAMES);
  });

  test.each([
    ['Albora', 'app.albora', 'IPHONEOS_DEPLOYMENT_TARGET', 18],
    ['AlboraWidget', 'app.albora.widget', 'IPHONEOS_DEPLOYMENT_TARGET', 18],
    ['AlboraWatch', 'app.albora.watchkitapp', 'WATCHOS_DEPLOYMENT_TARGET', 11],
    ['AlboraWatchWidget', 'app.albora.watchkitapp.widget', 'WATCHOS_DEPLOYMENT_TARGET', 11],
  ] as const)('%s is %s, signed by APPLE_TEAM_ID', (name, bundleId, versionKey, minVersion) => {
    const settings = project.getSettings(name);
    expect(settings.PRODUCT_BUNDLE_IDENTIFIER).toBe(bundleId);
    expect(settings.DEVELOPMENT_TEAM).toBe(TEAM_ID);
    expect(Number(settings[versionKey])).toBe(minVersion);
  });

  test('the phone app embeds the watch app and the Live Activity', () => {
    expect(project.getEmbeddedProducts('Albora')).toEqual([
      'AlboraWatch.app',
      'AlboraWidget.appex',
    ]);
  });

  test('the watch app embeds the complications', () => {
    expect(project.getEmbeddedProducts('AlboraWatch')).toEqual(['AlboraWatchWidget.appex']);
  });

  test('the watch app names its companion and has an icon', () => {
    expect(project.getSettings('AlboraWatch')).toMatchObject({
      INFOPLIST_KEY_WKCompanionAppBundleIdentifier: 'app.albora',
    });
    const iconFile = 'targets/watch/Assets.xcassets/AppIcon.appiconset/Contents.json';
    expect(existsSync(path.join(directory, iconFile))).toBe(true);
  });

  test('autolinking finds the pod, its module and its subscriber', () => {
    const command = [require.resolve('expo/bin/autolinking'), 'resolve', '-p', 'apple', '--json'];
    const output = execFileSync(process.execPath, command, { cwd: directory, encoding: 'utf8' });
    expect(JSON.parse(output).modules).toContainEqual(
      expect.objectContaining({
        swiftModuleNames: ['LabourBridge'],
        appDelegateSubscribers: ['LabourBridgeAppDelegateSubscriber'],
      }),
    );
  });
});

describe('membership', () => {
  test('the app compiles the intents and the provider', () => {
    const { files } = project.getTarget('Albora').getSourcesBuildPhase().props;
    expect(files.map(({ props }) => props.fileRef?.props.path).sort()).toEqual([
      'Albora/AppDelegate.swift',
      'Albora/AppShortcuts.swift',
      'Albora/LiveActivityButtonHandler.swift',
      'Albora/VoiceIntents.swift',
    ]);
  });

  test('the app also compiles the button intents of the widget', () => {
    const [group] = project.getTarget('AlboraWidget').props.fileSystemSynchronizedGroups ?? [];
    const appExceptions = group?.props.exceptions?.find(
      ({ props }) => 'target' in props && props.target === project.getTarget('Albora'),
    );
    expect(appExceptions?.props.membershipExceptions).toEqual([
      '_shared/LiveActivityButtonIntents.swift',
    ]);
  });

  test.each([
    ['AppShortcuts.xcstrings', 'text.json.xcstrings'],
    ['InfoPlist.xcstrings', 'text.json.xcstrings'],
    ['Localizable.xcstrings', 'text.json.xcstrings'],
    ['commandProcessor.js', 'text'],
  ])('%s is a resource of the app, with type %s', (name, lastKnownFileType) => {
    const { files } = project.getTarget('Albora').getResourcesBuildPhase().props;
    const reference = files.find(({ props }) => props.fileRef?.getDisplayName() === name);
    expect(reference?.props.fileRef?.props).toMatchObject({ lastKnownFileType });
    expect(reference?.props.fileRef?.props).not.toHaveProperty('explicitFileType');
  });

  test.each(EXTENSION_NAMES)('%s has one entry point and no repeated file name', (name) => {
    const files = project.listSynchronizedSwiftFiles(name);
    expect(files.filter((file) => /^@main/m.test(project.readText(file)))).toHaveLength(1);
    expect(new Set(files.map((file) => path.basename(file))).size).toBe(files.length);
  });

  test.each(EXTENSION_NAMES)('%s contains each project type that it uses', (name) => {
    const getTypeNames = (source: string) =>
      [...source.matchAll(/^(?:\w+ )?(?:struct|enum|class|typealias) (\w+)/gm)].map(
        ([, typeName]) => typeName,
      );
    const source = project.listSynchronizedSwiftFiles(name).map(project.readText).join('\n');
    const usedNames = new Set(source.replaceAll(/\/\/.*|"[^"]*"/g, '').match(/\w+/g));
    const projectTypes = getTypeNames(findSourceFiles('.swift').map(readSourceFile).join('\n'));
    const usedTypes = [...projectTypes, 'Theme', 'Constants'].filter((type = '') =>
      usedNames.has(type),
    );
    expect(getTypeNames(source)).toEqual(expect.arrayContaining(usedTypes));
  });
});

describe('localisation', () => {
  test('the project and Info.plist list every locale', () => {
    expect(project.knownRegions).toEqual(expect.arrayContaining(LOCALES));
    expect(project.readPlist('ios/Albora/Info.plist').CFBundleLocalizations).toEqual(LOCALES);
  });

  describe.each([
    ['ios/Albora', 3],
    ['targets/watch/Generated', 4],
  ])('shortcuts in %s', (fileDirectory, shortcutCount) => {
    const readEntries = () =>
      Object.entries(project.readCatalog(`${fileDirectory}/AppShortcuts.xcstrings`));
    const getPhrases = (locale: string) =>
      readEntries().map(([, { localizations }]) => localizations[locale]?.stringSet?.values ?? []);

    test.each(LOCALES)('each %s phrase is unique and has one app-name token', (locale) => {
      const phrases = getPhrases(locale).flat();
      expect(getPhrases(locale).filter(({ length }) => length > 0)).toHaveLength(shortcutCount);
      expect(new Set(phrases).size).toBe(phrases.length);
      expect(phrases.filter((text) => text.split('${applicationName}').length !== 2)).toEqual([]);
    });

    test('no title, title key or phrase has a word that App Store Connect rejects', () => {
      const source = findSourceFiles('.swift').map(readSourceFile).join('\n');
      const provider = project.readText(`${fileDirectory}/AppShortcuts.swift`);
      const keyPattern = /(?<=(?:LocalizedStringResource =|shortTitle:) ")[^"]+/g;
      const titleKeys = `${source}${provider}`.match(keyPattern) ?? [];
      expect(titleKeys).not.toHaveLength(0);
      const strings = project.readCatalog(`${fileDirectory}/Localizable.xcstrings`);
      expect(Object.keys(strings)).toEqual(expect.arrayContaining(titleKeys));
      const titles = titleKeys.map((key) => [key, strings[key]]);
      expect(JSON.stringify([titles, readEntries()])).not.toMatch(/apple|siri|iphone/i);
    });

    test('the provider has the English phrases, and the first of each is its key', () => {
      const source = project.readText(`${fileDirectory}/AppShortcuts.swift`);
      const literals = source.replaceAll('\\(.', '${').replaceAll('Name)', 'Name}');
      expect(literals.match(/(?<=")[^"\n]*\$\{[^"]*/g)).toEqual(getPhrases('en').flat());
      expect(readEntries().map(([key]) => key)).toEqual(getPhrases('en').map(([first]) => first));
    });
  });

  test.each([
    'ios/Albora',
    'targets/widget/Generated',
    'targets/watch/Generated',
    'targets/watch-widget/Generated',
  ])('the catalog in %s translates exactly the keys that Swift uses', (fileDirectory) => {
    const source = findSourceFiles('.swift').map(readSourceFile).join('\n');
    const usedKeys = source.match(/(?<=(?:localized:|LocalizedStringResource =) ")[^"]+/g);
    const strings = project.readCatalog(`${fileDirectory}/Localizable.xcstrings`);
    expect(Object.keys(strings).sort()).toEqual([...new Set(usedKeys)].sort());
    for (const [key, { localizations }] of Object.entries(strings)) {
      const values = LOCALES.map((locale) => localizations[locale]?.stringUnit?.value ?? key);
      expect(values.filter((value) => value === key || value.includes('{{'))).toEqual([]);
    }
  });

  test('the permission prompts come from the locale files', () => {
    const strings = project.readCatalog('ios/Albora/InfoPlist.xcstrings');
    expect(strings.NSMicrophoneUsageDescription?.localizations.de?.stringUnit?.value).toBe(
      getMessages('de').apple.permissions.microphone,
    );
    expect(project.readPlist('ios/Albora/Info.plist')).toMatchObject({
      NSLocationWhenInUseUsageDescription: getMessages('en').apple.permissions.location,
      NSMicrophoneUsageDescription: getMessages('en').apple.permissions.microphone,
      NSSpeechRecognitionUsageDescription: getMessages('en').apple.permissions.speechRecognition,
    });
  });
});

describe('capabilities and privacy', () => {
  const appGroup = { 'com.apple.security.application-groups': ['group.app.albora.watch'] };

  test.each([
    ['Albora', { 'com.apple.developer.usernotifications.time-sensitive': true }],
    ['AlboraWidget', {}],
    ['AlboraWatch', appGroup],
    ['AlboraWatchWidget', appGroup],
  ])('%s has only the entitlements that it uses, and none for push', (name, expected) => {
    expect(project.readEntitlements(name)).toEqual(expected);
  });

  test('the app supports Live Activities and has no background mode', () => {
    const infoPlist = project.readPlist('ios/Albora/Info.plist');
    expect(infoPlist.NSSupportsLiveActivities).toBe(true);
    expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
  });

  test('every usage description is localised, or is stripped from a release build', () => {
    const keys = Object.keys(project.readPlist('ios/Albora/Info.plist'));
    const localizedKeys = Object.keys(project.readCatalog('ios/Albora/InfoPlist.xcstrings'));
    expect(keys.filter((key) => key.endsWith('UsageDescription')).sort()).toEqual(
      [...localizedKeys, 'NSLocalNetworkUsageDescription'].sort(),
    );
    expect(project.readText('ios/Albora.xcodeproj/project.pbxproj')).toContain(
      'Delete :NSLocalNetworkUsageDescription',
    );
  });
});
