import type { ScreenState } from './screenState';

// SEAM
export const BAG_STATES: ScreenState[] = [];
