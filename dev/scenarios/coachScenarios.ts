import type { Scenario } from './scenario';

// SEAM
export const COACH_SCENARIOS: Record<string, Scenario> = {};
