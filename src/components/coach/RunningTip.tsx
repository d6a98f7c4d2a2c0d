// SEAM
export function RunningTip() {
  return null;
}
