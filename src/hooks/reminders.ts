export function useReminders(): void {
  // No-op: the web has no API for scheduled local notifications.
}
