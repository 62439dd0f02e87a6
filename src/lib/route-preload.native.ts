// A native bundle contains every route, so there is nothing to load.

export function preloadInitialRoute(): void {}

export async function preloadRemainingRoutes(): Promise<void> {}
