import type { ExpoConfig } from 'expo/config';
import { MAX_DURATION_MS } from '@/domain/contractions';
import { STALE_MS } from '@/domain/pattern';
import { colors } from '@/theme/tokens';
import { getAppGroupId } from './appGroup';

export function buildThemeSource(): string {
  const declarations = Object.entries(colors).map(([name, hex]) => {
    const [red, green, blue] = [1, 3, 5].map((index) => parseInt(hex.slice(index, index + 2), 16));
    return `  static let ${name} = Color(red: ${red} / 255, green: ${green} / 255, blue: ${blue} / 255)`;
  });
  return `import SwiftUI\n\nenum Theme {\n${declarations.join('\n')}\n}\n`;
}

export function buildConstantsSource(config: ExpoConfig): string {
  return `enum Constants {
  static let appName = "${config.name}"
  static let appGroupId = "${getAppGroupId(config)}"
  static let runningStaleMs: Double = ${MAX_DURATION_MS}
  static let idleStaleMs: Double = ${STALE_MS}
}
`;
}
