import type { Phase } from './model';

export type TipCategory = 'comfort' | 'hydration' | 'position' | 'selfcare' | 'logistics';

/** Before any labour, between two contractions, or during one. */
export type TipMoment = 'before' | 'between' | 'during';

export type TipCondition =
  | 'night'
  | 'day'
  | 'watersIntact'
  | 'watersBroken'
  | 'notArrived'
  | 'arrived'
  /** Preterm labour or discoloured waters, away from the hospital. */
  | 'mustCall';

/** Id, moment, phase, category, then the conditions that must all hold. In order of rotation. */
const TIP_ROWS = [
  ['firstTightening', 'before', 'any', 'logistics'],
  ['birthWishes', 'before', 'any', 'comfort'],
  ['planRoute', 'before', 'any', 'logistics'],
  ['packBag', 'before', 'any', 'logistics'],

  ['callNow', 'between', 'any', 'logistics', 'mustCall'],
  ['reportWaters', 'between', 'any', 'logistics', 'watersBroken', 'notArrived'],
  ['freshPad', 'between', 'any', 'comfort', 'watersBroken'],
  ['showTimings', 'between', 'any', 'logistics', 'arrived'],
  ['settleRoom', 'between', 'any', 'comfort', 'arrived'],
  ['askQuestions', 'between', 'any', 'logistics', 'arrived'],

  ['dimLights', 'between', 'any', 'comfort'],
  ['sleep', 'between', 'early', 'comfort', 'night'],
  ['walk', 'between', 'early', 'position', 'day'],
  ['drinkInReach', 'between', 'early', 'hydration'],
  ['bath', 'between', 'early', 'comfort', 'watersIntact', 'notArrived'],
  ['changePosition', 'between', 'active', 'position'],
  ['offerSip', 'between', 'active', 'hydration'],
  ['callUnit', 'between', 'active', 'logistics', 'notArrived'],
  ['urgeToPush', 'between', 'transition', 'logistics', 'notArrived'],
  ['tellMidwife', 'between', 'transition', 'logistics', 'arrived'],
  ['coolCloth', 'between', 'transition', 'comfort'],

  ['babyMovements', 'between', 'any', 'logistics', 'notArrived'],
  ['snack', 'between', 'early', 'comfort'],
  ['birthBall', 'between', 'early', 'position'],
  ['bagByDoor', 'between', 'early', 'logistics', 'notArrived'],
  ['praise', 'between', 'active', 'comfort'],
  ['toilet', 'between', 'active', 'comfort'],
  ['safeJourney', 'between', 'active', 'logistics', 'notArrived'],
  ['painRelief', 'between', 'active', 'logistics', 'arrived'],
  ['shaking', 'between', 'transition', 'comfort'],
  ['holdCup', 'between', 'transition', 'hydration'],

  ['ownBreath', 'between', 'any', 'selfcare'],
  ['distraction', 'between', 'early', 'comfort', 'day'],
  ['eatMeal', 'between', 'early', 'selfcare'],
  ['chargePhone', 'between', 'early', 'logistics'],
  ['warmCloth', 'between', 'active', 'comfort'],
  ['sitDown', 'between', 'active', 'selfcare'],
  ['sideLying', 'between', 'transition', 'position'],
  ['sharpWords', 'between', 'transition', 'selfcare'],

  ['stayClose', 'during', 'any', 'comfort'],
  ['leanForward', 'during', 'early', 'position'],
  ['backPressure', 'during', 'active', 'comfort'],
  ['oneAtATime', 'during', 'transition', 'comfort'],
  ['softShoulders', 'during', 'any', 'comfort'],
  ['slowStrokes', 'during', 'early', 'comfort'],
  ['sway', 'during', 'active', 'position'],
  ['eyeContact', 'during', 'transition', 'comfort'],
  ['holdQuestions', 'during', 'any', 'comfort'],
  ['lowSounds', 'during', 'active', 'comfort'],
  ['offerHand', 'during', 'transition', 'comfort'],
] as const satisfies readonly [string, TipMoment, Phase | 'any', TipCategory, ...TipCondition[]][];

export interface Tip {
  /** Also the key of its title and body in the `tips` namespace. */
  id: (typeof TIP_ROWS)[number][0];
  moment: TipMoment;
  phase: Phase | 'any';
  category: TipCategory;
  conditions: readonly TipCondition[];
}

export const TIPS: readonly Tip[] = TIP_ROWS.map(
  ([id, moment, phase, category, ...conditions]) => ({ id, moment, phase, category, conditions }),
);
