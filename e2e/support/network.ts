import type { Page } from '@playwright/test';

type NetworkType = 'wifi' | 'cellular' | 'none';

function reportType(type: NetworkType): void {
  const { connection } = navigator as Navigator & { connection?: EventTarget };
  if (!connection) return;
  Object.defineProperty(connection, 'type', { value: type, configurable: true });
  connection.dispatchEvent(new Event('change'));
}

/**
 * Sets the kind of network that NetInfo reports, now and after a reload. It cuts no connection:
 * for an outage, stop the stack's backend.
 */
export async function setNetworkType(page: Page, type: NetworkType): Promise<void> {
  await page.addInitScript(reportType, type);
  await page.evaluate(reportType, type);
}
