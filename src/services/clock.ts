export interface Clock {
  getNow(): number;
}

export const systemClock: Clock = { getNow: () => Date.now() };
