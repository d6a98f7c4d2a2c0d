// SEAM
export function NotificationPrompt() {
  return null;
}
