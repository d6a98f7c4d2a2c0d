// SEAM
export function createFakeHospitalSearch() {
  return {};
}
