// SEAM
export function CallUnitButton(_props: { accent: string }) {
  return null;
}
