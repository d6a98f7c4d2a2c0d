// SEAM
export function HospitalSetupScreen(_props: { isOnboarding: boolean; onDone(): void }) {
  return null;
}
