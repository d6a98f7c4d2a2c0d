/** Unique on one phone: the time, then about 40 random bits. */
export function createId(now: number): string {
  return `${now.toString(36)}-${Math.random().toString(36).slice(2, 10)}`;
}
