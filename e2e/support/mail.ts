import { expect, type Page } from '@playwright/test';
import { button } from './app';

/** The mail link that pressing a button opens. */
export async function draftFrom(page: Page, name: string | RegExp): Promise<URL> {
  const links = await page.evaluateHandle(() => {
    const followed: string[] = [];
    addEventListener('click', (event) => {
      if (!(event.target instanceof HTMLAnchorElement) || event.target.protocol !== 'mailto:')
        return;
      event.preventDefault();
      followed.push(event.target.href);
    });
    return followed;
  });
  await button(page, name).click();
  await expect.poll(() => links.jsonValue()).toHaveLength(1);
  return new URL((await links.jsonValue())[0]!);
}
