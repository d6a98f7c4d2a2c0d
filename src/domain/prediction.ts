import type { AppData } from './appData';
import type { Phase, Prediction, Profile } from './model';
import type { ContractionPattern } from './pattern';
import { clamp, getCoefficientOfVariation, getMean, getSum } from './statistics';
import { HOUR_MS } from './time';

const REMAINING_HOURS_BY_PHASE = {
  firstBaby: { early: 8, active: 5, transition: 1.5 },
  laterBaby: { early: 5, active: 3, transition: 0.75 },
} as const;
const PAST_BIRTH_FACTOR_RANGE = { min: 0.5, max: 1.5 } as const;

/** The range runs from 0.6 to 1.4 times the remaining time. */
export const ETA_MARGIN_RATIO = 0.4;

const CONFIDENCE_POINTS = {
  base: 20,
  perContraction: 5,
  maxForContractions: 40,
  steadyIntervals: 15,
  pastBirths: 10,
  stale: -20,
  max: 95,
} as const;
const STEADY_VARIATION = 0.2;

/** The points that each term adds to the confidence score. */
export interface ConfidenceTerms {
  base: number;
  contractions: number;
  steadyIntervals: number;
  pastBirths: number;
  stale: number;
}

export interface Forecast extends Prediction {
  confidenceTerms: ConfidenceTerms;
  /** The table's hours for the current phase, before `pastBirthFactor`. */
  typicalHours: number;
  pastBirthFactor: number;
}

export function getRemainingHoursByPhase(profile: Profile): Record<Phase, number> {
  return REMAINING_HOURS_BY_PHASE[profile.firstBaby ? 'firstBaby' : 'laterBaby'];
}

/** The sum of the profile's table row: the length against which past births are compared. */
export function getTypicalLabourHours(profile: Profile): number {
  return getSum(Object.values(getRemainingHoursByPhase(profile)));
}

export function getPastBirthFactor({ pastBirths, profile }: AppData): number {
  const meanHours = getMean(pastBirths.map(({ hours }) => hours));
  if (meanHours === null) return 1;
  const { min, max } = PAST_BIRTH_FACTOR_RANGE;
  return clamp(meanHours / getTypicalLabourHours(profile), min, max);
}

/** Null before the first completed contraction. */
export function getForecast(
  data: AppData,
  pattern: ContractionPattern,
  now: number,
): Forecast | null {
  if (!pattern.latest) return null;
  const computedAt = pattern.isStale ? now : pattern.latest.endAt;
  const typicalHours = getRemainingHoursByPhase(data.profile)[pattern.phase];
  const pastBirthFactor = getPastBirthFactor(data);
  const remainingMs = typicalHours * pastBirthFactor * HOUR_MS;
  const confidenceTerms = getConfidenceTerms(data, pattern);
  return {
    labourId: pattern.latest.labourId,
    computedAt,
    etaEarliest: computedAt + Math.round(remainingMs * (1 - ETA_MARGIN_RATIO)),
    etaLatest: computedAt + Math.round(remainingMs * (1 + ETA_MARGIN_RATIO)),
    confidence: clamp(getSum(Object.values(confidenceTerms)), 0, CONFIDENCE_POINTS.max),
    confidenceTerms,
    typicalHours,
    pastBirthFactor,
  };
}

function getConfidenceTerms(data: AppData, pattern: ContractionPattern): ConfidenceTerms {
  const variation = getCoefficientOfVariation(pattern.averages.intervals);
  const isSteady = variation !== null && variation < STEADY_VARIATION;
  return {
    base: CONFIDENCE_POINTS.base,
    contractions: Math.min(
      CONFIDENCE_POINTS.maxForContractions,
      pattern.completed.length * CONFIDENCE_POINTS.perContraction,
    ),
    steadyIntervals: isSteady ? CONFIDENCE_POINTS.steadyIntervals : 0,
    pastBirths: data.pastBirths.length > 0 ? CONFIDENCE_POINTS.pastBirths : 0,
    stale: pattern.isStale ? CONFIDENCE_POINTS.stale : 0,
  };
}
