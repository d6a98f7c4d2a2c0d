import type { ScreenState } from './screenState';

// SEAM
export const BIRTH_STATES: ScreenState[] = [];
