/** The system clock plus an offset. Changing the offset fires no timer, as on a sleeping phone. */
export function createFakeClock() {
  let offsetMs = 0;
  return {
    getNow: () => Date.now() + offsetMs,
    advance(ms: number): void {
      offsetMs += ms;
    },
  };
}
