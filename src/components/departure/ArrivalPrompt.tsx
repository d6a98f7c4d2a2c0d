// SEAM
export function ArrivalPrompt() {
  return null;
}
