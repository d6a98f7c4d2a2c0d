import type { ScreenState } from './screenState';

// SEAM
export const VOICE_STATES: ScreenState[] = [];
