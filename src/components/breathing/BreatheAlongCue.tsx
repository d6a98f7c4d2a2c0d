// SEAM
export function BreatheAlongCue() {
  return null;
}
