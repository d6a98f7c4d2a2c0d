import { DarkTheme, type Theme } from 'expo-router';
import { colors } from './tokens';

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.pageBottom, card: colors.pageBottom },
};

export const stackOptions = { headerShown: false } as const;
