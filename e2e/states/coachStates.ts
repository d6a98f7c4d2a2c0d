import type { ScreenState } from './screenState';

// SEAM
export const COACH_STATES: ScreenState[] = [];
