// SEAM
export function ListeningIndicator() {
  return null;
}
