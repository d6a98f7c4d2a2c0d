import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

/** The larger of the system's font scale and the profile's override, from 1 to 2. */
export const TextScaleContext = createContext(1);

export function useTextScale(): number {
  return use(TextScaleContext);
}

/** The narrowest screen, at 100% text, on which two labelled controls fit side by side. */
const MIN_TWO_COLUMN_WIDTH = 340;

/** True on a small phone or with large text, where side-by-side content must stack. */
export function useIsStacked(): boolean {
  return useWindowDimensions().width / useTextScale() < MIN_TWO_COLUMN_WIDTH;
}

const LARGE_TEXT_SCALE = 1.4;

/** True when a row's icon must give up its width to the text. */
export function useIsLargeText(): boolean {
  return useTextScale() >= LARGE_TEXT_SCALE;
}
