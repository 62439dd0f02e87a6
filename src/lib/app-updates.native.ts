/** No-op: a native build bundles every screen and is updated through the app store. */
export function watchAppUpdates(): void {}
