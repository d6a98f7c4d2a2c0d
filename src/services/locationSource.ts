// SEAM
export type LocationSource = object;

export const systemLocationSource: LocationSource = {};
