import type { PanelProps } from './PanelSection';

// SEAM
export function CommandSection(_props: PanelProps) {
  return null;
}
