import type { ConfigPlugin } from 'expo/config-plugins';

// SEAM
export const withAndroidSurfaces: ConfigPlugin = (config) => config;
