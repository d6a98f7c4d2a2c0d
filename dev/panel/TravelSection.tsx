import type { PanelProps } from './PanelSection';

// SEAM
export function TravelSection(_props: PanelProps) {
  return null;
}
