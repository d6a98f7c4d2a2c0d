// SEAM
export function createFakeNetwork() {
  return {};
}
