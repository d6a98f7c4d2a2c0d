import type { ScreenState } from './screenState';

// SEAM
export const TRAVEL_STATES: ScreenState[] = [];
