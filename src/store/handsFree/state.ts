// SEAM
export type HandsFreeState = object;

export const INITIAL_HANDS_FREE_STATE: HandsFreeState = {};
