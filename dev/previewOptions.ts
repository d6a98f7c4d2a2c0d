import { Platform } from 'react-native';
import { resolveLanguage, TEXT_SCALE_RANGE } from '@/domain/profile';
import { clamp } from '@/domain/statistics';
import type { ScenarioOptions } from './scenarios/loadScenario';

const PARAMETER_NAMES = ['scenario', 'language', 'textScale'];

/**
 * Reads `?scenario=`, `&language=` and `&textScale=` from the browser's address and removes them,
 * so that a reload keeps what was done since. Null when there is none.
 */
export function takePreviewOptions(): ScenarioOptions | null {
  if (Platform.OS !== 'web') return null;
  const url = new URL(window.location.href);
  const [scenario, language, textScale] = PARAMETER_NAMES.map((name) => url.searchParams.get(name));
  if (!scenario && !language && !textScale) return null;
  PARAMETER_NAMES.forEach((name) => url.searchParams.delete(name));
  window.history.replaceState(null, '', url);
  return {
    name: scenario ?? 'first-launch',
    language: language ? resolveLanguage([language]) : undefined,
    textScale: textScale
      ? clamp(Number(textScale) || 1, TEXT_SCALE_RANGE.min, TEXT_SCALE_RANGE.max)
      : undefined,
  };
}
