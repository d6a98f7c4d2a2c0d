// SEAM
export type TravelState = object;

export const INITIAL_TRAVEL_STATE: TravelState = {};
