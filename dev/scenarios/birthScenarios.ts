import type { Scenario } from './scenario';

// SEAM
export const BIRTH_SCENARIOS: Record<string, Scenario> = {};
