import { mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { ExpoConfig } from 'expo/config';
import { buildCommandProcessor } from '../../scripts/buildCommandProcessor';
import { buildAppShortcutFiles } from './appShortcuts';
import { buildInfoPlistCatalog, buildLocalizableCatalog } from './stringCatalogs';
import { buildConstantsSource, buildThemeSource } from './swiftConstants';

/** The content of each file, by file name. */
type Files = Record<string, string>;

const POD_DIRECTORY = 'modules/labour-bridge/ios';

/** The files that the plugin adds to the app target. */
export function getAppFiles(projectRoot: string): Files {
  return {
    ...readSwiftFiles(projectRoot, ['plugins/apple/app', 'targets/shared/Intents']),
    ...buildAppShortcutFiles(['start', 'stop', 'query']),
    'Localizable.xcstrings': buildLocalizableCatalog(),
    'InfoPlist.xcstrings': buildInfoPlistCatalog(),
    'commandProcessor.js': buildCommandProcessor(),
  };
}

/** The files of each directory under `targets/`. Those targets cannot link the pod. */
export function getTargetFiles(projectRoot: string, config: ExpoConfig): Record<string, Files> {
  const commonFiles = {
    ...readSwiftFiles(projectRoot, [`${POD_DIRECTORY}/Core/Shared`, 'targets/shared/Views']),
    'Theme.swift': buildThemeSource(),
    'Constants.swift': buildConstantsSource(config),
    'Localizable.xcstrings': buildLocalizableCatalog(),
  };
  const watchFiles = {
    ...commonFiles,
    ...readSwiftFiles(projectRoot, [`${POD_DIRECTORY}/Core/Watch`, 'targets/shared/Watch']),
  };
  return {
    widget: { ...commonFiles, ...readSwiftFiles(projectRoot, [`${POD_DIRECTORY}/Activity`]) },
    watch: {
      ...watchFiles,
      ...readSwiftFiles(projectRoot, ['targets/shared/Intents']),
      ...buildAppShortcutFiles(['start', 'stop', 'query', 'toggle']),
    },
    'watch-widget': watchFiles,
  };
}

export function writeFiles(directory: string, files: Files): void {
  mkdirSync(directory, { recursive: true });
  for (const [fileName, content] of Object.entries(files)) {
    const header = fileName.endsWith('.swift') ? '// Written by expo prebuild. Do not edit.\n' : '';
    writeFileSync(path.join(directory, fileName), header + content);
  }
}

/** Reads the Swift files of `directories`, each with a comment that names its source. */
function readSwiftFiles(projectRoot: string, directories: string[]): Files {
  const entries = directories.flatMap((directory) =>
    readdirSync(path.join(projectRoot, directory))
      .filter((fileName) => fileName.endsWith('.swift'))
      .map((fileName) => {
        const source = readFileSync(path.join(projectRoot, directory, fileName), 'utf8');
        return [fileName, `// Source: ${directory}/${fileName}\n\n${source}`];
      }),
  );
  return Object.fromEntries(entries);
}
