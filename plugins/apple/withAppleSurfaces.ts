import { rmSync } from 'node:fs';
import path from 'node:path';
import {
  withDangerousMod,
  withEntitlementsPlist,
  withInfoPlist,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { getTranslator } from '@/i18n/translator';
import { getTargetFiles, writeFiles } from './generatedFiles';
import { APPLE_LOCALES, USAGE_DESCRIPTION_KEYS } from './stringCatalogs';
import { withAppTargetFiles } from './withAppTargetFiles';

const withTeamId: ConfigPlugin = (config) => ({
  ...config,
  ios: { ...config.ios, appleTeamId: process.env.APPLE_TEAM_ID || undefined },
});

const withLocalizedInfoPlist: ConfigPlugin = (config) =>
  withInfoPlist(config, (modConfig) => {
    modConfig.modResults.CFBundleLocalizations = Object.keys(APPLE_LOCALES);
    for (const [plistKey, key] of Object.entries(USAGE_DESCRIPTION_KEYS)) {
      modConfig.modResults[plistKey] = getTranslator('en')(key);
    }
    return modConfig;
  });

/** expo-notifications adds the push entitlement, but every notification here is local. */
const withoutPushEntitlement: ConfigPlugin = (config) =>
  withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });

const withTargetFiles: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'ios',
    (modConfig) => {
      const { projectRoot } = modConfig.modRequest;
      for (const [target, files] of Object.entries(getTargetFiles(projectRoot, modConfig))) {
        const directory = path.join(projectRoot, 'targets', target, 'Generated');
        rmSync(directory, { recursive: true, force: true });
        writeFiles(directory, files);
      }
      return modConfig;
    },
  ]);

/** Siri, the Live Activity and the watch. @bacons/apple-targets, in app.json, adds the targets. */
export const withAppleSurfaces: ConfigPlugin = (config) =>
  withPlugins(config, [
    withTeamId,
    withLocalizedInfoPlist,
    withoutPushEntitlement,
    withAppTargetFiles,
    withTargetFiles,
  ]);
