/** expo-notifications has no web implementation, so the web app behaves as if push were denied. */
export function requestPushToken(): Promise<string | null> {
  return Promise.resolve(null);
}
