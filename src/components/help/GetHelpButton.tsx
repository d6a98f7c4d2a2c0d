// SEAM
export function GetHelpButton() {
  return null;
}
