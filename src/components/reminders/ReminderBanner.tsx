// SEAM
export function ReminderBanner() {
  return null;
}
