import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PBXCopyFilesBuildPhase, PBXNativeTarget, XcodeProject } from '@bacons/xcode';
import plist from '@expo/plist';

interface Localization {
  stringUnit?: { value: string };
  stringSet?: { values: string[] };
}

type CatalogStrings = Record<string, { localizations: Record<string, Localization> }>;

/** Reads the result of `prebuildProject('ios')`. File paths are relative to `directory`. */
export function openXcodeProject(directory: string) {
  const project = XcodeProject.open(path.join(directory, 'ios/Albora.xcodeproj/project.pbxproj'));
  const targets = project.rootObject.props.targets.filter(PBXNativeTarget.is);
  const readText = (file: string) => readFileSync(path.join(directory, file), 'utf8');

  function getTarget(name: string): PBXNativeTarget {
    const target = targets.find(({ props }) => props.name === name);
    if (!target) throw new Error(`No target is named ${name}`);
    return target;
  }

  const getSettings = (name: string) =>
    getTarget(name).getDefaultConfiguration().props.buildSettings;

  return {
    targetNames: targets.map(({ props }) => props.name),
    knownRegions: project.rootObject.props.knownRegions,
    getTarget,
    getSettings,
    readText,
    readPlist: (file: string): Record<string, unknown> => ({ ...plist.parse(readText(file)) }),
    readCatalog: (file: string): CatalogStrings => JSON.parse(readText(file)).strings,

    readEntitlements(name: string): Record<string, unknown> {
      const file = getSettings(name).CODE_SIGN_ENTITLEMENTS;
      return file ? { ...plist.parse(readText(`ios/${file}`)) } : {};
    },

    getEmbeddedProducts: (name: string) =>
      getTarget(name)
        .props.buildPhases.filter(PBXCopyFilesBuildPhase.is)
        .flatMap(({ props }) => props.files.map((file) => file.props.fileRef?.props.path))
        .sort(),

    /** Xcode compiles every Swift file under a target's synchronised directory. */
    listSynchronizedSwiftFiles: (name: string) =>
      (getTarget(name).props.fileSystemSynchronizedGroups ?? []).flatMap(({ props }) =>
        readdirSync(path.join(directory, 'targets', props.path ?? ''), { recursive: true })
          .map((file) => path.join('targets', props.path ?? '', String(file)))
          .filter((file) => file.endsWith('.swift')),
      ),
  };
}
