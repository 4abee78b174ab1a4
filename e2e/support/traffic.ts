import type { Page, Request } from '@playwright/test';

const QUIET_MS = 300;

/** Gives a test of whether the page's requests have all ended, and no next one has followed. */
export function watchTraffic(page: Page) {
  const underWay = new Set<Request>();
  let lastAt = Date.now();
  const end = (request: Request) => {
    underWay.delete(request);
    lastAt = Date.now();
  };
  page.on('request', request => underWay.add(request));
  page.on('requestfinished', end).on('requestfailed', end).on('framenavigated', () => underWay.clear());
  return () => underWay.size === 0 && Date.now() - lastAt > QUIET_MS;
}
