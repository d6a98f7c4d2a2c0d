// SEAM
export function TipCard() {
  return null;
}
