import type { ScreenState } from './screenState';

// SEAM
export const CORE_STATES: ScreenState[] = [
  { name: 'home-active', scenario: 'active' },
  { name: 'x', scenario: 'active', path: '/history' },
];
