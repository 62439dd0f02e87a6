// A native bundle contains every route, so there is nothing to load.

export function useIsRootLayoutLoaded(): boolean {
  return true;
}

export function preloadRoutes(): void {}
