import type { PanelProps } from './PanelSection';

// SEAM
export function SpeechSection(_props: PanelProps) {
  return null;
}
