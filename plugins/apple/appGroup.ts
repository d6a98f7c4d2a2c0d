import type { ExpoConfig } from 'expo/config';

/** Shared by the watch app and its complications. The phone's commands all run in one process. */
export function getAppGroupId(config: ExpoConfig): string {
  return `group.${config.ios?.bundleIdentifier}.watch`;
}

export function getWatchEntitlements(config: ExpoConfig) {
  return { 'com.apple.security.application-groups': [getAppGroupId(config)] };
}
