import type { ScreenState } from './screenState';

// SEAM
export const HISTORY_STATES: ScreenState[] = [];
