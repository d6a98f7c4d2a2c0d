import type { ReactNode } from 'react';

// SEAM
export function BreatheAlongCue({ children }: { children: ReactNode }) {
  return children;
}
