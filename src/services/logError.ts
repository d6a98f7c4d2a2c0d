/** Writes a failure that the app survives to the device log. Nothing is sent anywhere. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
