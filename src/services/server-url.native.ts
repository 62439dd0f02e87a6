import Constants from 'expo-constants';

/** A phone app is built for one server: the `PUBLIC_URL` that was set when it was bundled. */
export function serverUrl(): string {
  const url: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof url !== 'string')
    throw new Error("Set PUBLIC_URL to the server's address, then build the app again.");
  return url;
}
