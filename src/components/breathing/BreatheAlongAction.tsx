// SEAM
export function BreatheAlongAction() {
  return null;
}
