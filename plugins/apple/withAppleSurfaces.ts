import type { ConfigPlugin } from 'expo/config-plugins';

// SEAM
export const withAppleSurfaces: ConfigPlugin = (config) => config;
