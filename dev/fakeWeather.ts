// SEAM
export function createFakeWeatherSource(_clock: { getNow(): number }) {
  return {};
}
