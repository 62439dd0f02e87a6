import { expect } from './browser';

/** Returns a function that opens a URL in `page` without a reload, and waits until its data has loaded. */
export function createNavigator(page) {
  const pendingRequests = new Set();
  page.on('request', (request) => pendingRequests.add(request));
  page.on('requestfinished', (request) => pendingRequests.delete(request));
  page.on('requestfailed', (request) => pendingRequests.delete(request));

  async function isLoaded() {
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 500 })));
    const hasTitle = (await page.getByRole('heading', { level: 1 }).count()) > 0;
    const hasSkeleton = (await page.getByRole('progressbar', { name: /^Loading/ }).count()) > 0;
    return hasTitle && !hasSkeleton && pendingRequests.size === 0;
  }

  return async (url) => {
    await page.evaluate((nextUrl) => {
      history.pushState(null, '', nextUrl);
      dispatchEvent(new PopStateEvent('popstate'));
    }, url);
    // Checked twice, because a response can render a component that sends another request.
    await expect
      .poll(async () => (await isLoaded()) && isLoaded(), { intervals: [50], message: url })
      .toBe(true);
  };
}

/**
 * Returns the text of the elements that extend past the viewport's sides. The document's `scrollWidth` would miss
 * them, because vertical scroll views clip their content. Horizontal scroll views and ellipses are intentional.
 */
export function findOverflowingElements(page) {
  return page.evaluate(() => {
    function hasClippingAncestor({ parentElement }) {
      if (!parentElement) return false;
      const { overflowX, textOverflow } = getComputedStyle(parentElement);
      return overflowX === 'auto' || textOverflow === 'ellipsis' || hasClippingAncestor(parentElement);
    }
    function isOverflowing(element) {
      const { left, right } = element.getBoundingClientRect();
      return (left < -1 || right > innerWidth + 1) && element.checkVisibility({ visibilityProperty: true });
    }
    return [...document.body.querySelectorAll('*')]
      .filter((element) => isOverflowing(element) && !hasClippingAncestor(element))
      .map((element) => element.textContent.slice(0, 60) || element.tagName);
  });
}
