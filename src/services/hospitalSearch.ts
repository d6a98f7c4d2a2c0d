// SEAM
export type HospitalSearch = object;

export function createHospitalSearch(_urlTemplate: string | undefined): HospitalSearch {
  return {};
}
