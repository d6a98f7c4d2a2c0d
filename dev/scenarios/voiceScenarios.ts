import type { Scenario } from './scenario';

// SEAM
export const VOICE_SCENARIOS: Record<string, Scenario> = {};
