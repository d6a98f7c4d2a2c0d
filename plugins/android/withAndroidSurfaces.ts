import path from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  XML,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { DATA_EXTRACTION_RULES } from './dataExtractionRules';
import { getShortcuts } from './shortcuts';
import { getValueResources } from './valueResources';

const { Manifest, Package, Paths } = AndroidConfig;

/** expo-notifications links Firebase Messaging, which must never register or report. */
const DISABLED_FIREBASE_FLAGS = [
  'firebase_messaging_auto_init_enabled',
  'firebase_analytics_collection_enabled',
  'firebase_data_collection_default_enabled',
];

/** Adds the shortcuts, the privacy settings and the resources of `modules/labour-bridge/android`. */
export const withAndroidSurfaces: ConfigPlugin = (config) =>
  withResourceFiles(withManifestEntries(config));

const withManifestEntries: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const application = Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
    for (const name of DISABLED_FIREBASE_FLAGS) {
      Manifest.addMetaDataItemToMainApplication(application, name, 'false');
    }
    // Expo's helper accepts any element with attributes, and an activity has the same shape.
    const activity = Manifest.getMainActivityOrThrow(modConfig.modResults);
    Manifest.addMetaDataItemToMainApplication(
      activity,
      'android.app.shortcuts',
      '@xml/shortcuts',
      'resource',
    );
    return modConfig;
  });

const withResourceFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const packageName = Package.getPackage(modConfig);
      if (!packageName) throw new Error('android.package is required to generate shortcuts.xml');
      const directory = await Paths.getResourceFolderAsync(modConfig.modRequest.projectRoot);
      const files = {
        ...getValueResources(),
        'xml/shortcuts.xml': getShortcuts(packageName),
        'xml/data_extraction_rules.xml': DATA_EXTRACTION_RULES,
      };
      for (const [file, xml] of Object.entries(files)) {
        await XML.writeXMLAsync({ path: path.join(directory, file), xml });
      }
      return modConfig;
    },
  ]);
