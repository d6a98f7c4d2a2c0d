// SEAM
export type Network = object;

export const systemNetwork: Network = {};
