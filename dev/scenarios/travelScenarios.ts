import type { Scenario } from './scenario';

// SEAM
export const TRAVEL_SCENARIOS: Record<string, Scenario> = {};
