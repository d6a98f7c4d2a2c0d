import type { Scenario } from './scenario';

// SEAM
export const BAG_SCENARIOS: Record<string, Scenario> = {};
