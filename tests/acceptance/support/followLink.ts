import type { Locator } from '@playwright/test';

/** Taps a control that opens the web reader, comes back, and gives the address that it opened. */
export async function followLink(control: Locator) {
  const page = control.page();
  const isElsewhere = (url: URL) => url.origin !== new URL(page.url()).origin;
  await page.context().route(isElsewhere, (route) => route.fulfill({ body: 'A Bible reader' }));
  const [reader] = await Promise.all([page.context().waitForEvent('page'), control.click()]);
  await reader.waitForURL(/^https:/);
  const address = decodeURIComponent(reader.url());
  await reader.close();
  return address;
}
