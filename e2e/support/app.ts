import type { Locator, Page } from '@playwright/test';

/** A station's tile or row. */
export function stationButton(page: Page, name: string): Locator {
  const escaped = name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  return page.getByRole('button', { name: new RegExp(`^${escaped}(,|$)`) });
}

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function miniPlayer(page: Page): Locator {
  return page.getByTestId('mini-player').filter({ visible: true });
}
