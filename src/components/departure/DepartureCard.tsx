// SEAM
export function DepartureCard() {
  return null;
}
