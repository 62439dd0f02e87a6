import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` when the page was opened by its address. */
export function goBack(fallback: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
