// SEAM
export function createFakeLocationSource() {
  return {};
}
