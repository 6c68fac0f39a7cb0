import type { Page } from '@playwright/test';
import { button } from './support/app';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { draftFrom } from './support/mail';

const ODD_NAME = `Ράδιο "Κύμα" & Σ' αγαπώ 99/5 #1? 🎶`;

async function choose(page: Page, setting: RegExp, choice: string): Promise<void> {
  await button(page, setting).click();
  await page.getByRole('radio', { name: choice }).click();
}

test('theme, language and the warning apply at once and outlive a restart', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await page.goto(`${url}/settings`);
  await page.getByRole('switch', { checked: true }).click();
  await choose(page, /^Theme/, 'Dark');
  await choose(page, /^Language/, 'Ελληνικά');
  const title = page.getByRole('heading', { name: 'Ρυθμίσεις' });
  await expect(title).toHaveCSS('color', 'rgb(225, 230, 239)');
  await page.reload();
  await expect(title).toHaveCSS('color', 'rgb(225, 230, 239)');
  await expect(page.getByRole('switch')).not.toBeChecked();
});

test('a change of quality moves the playing station to its other stream', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({
    stations: { a: { bitrateKbps: 128 } },
    catalogue: ([a], server) => [
      {
        ...a!,
        alternateStreams: [{ url: server.add('light', { bitrateKbps: 64 }).url, bitrateKbps: 64 }],
      },
    ],
  });
  await page.goto(url);
  await button(page, 'Stand-in a').click();
  await expectSound(page, { source: '/bridge/a/0/' });
  await button(page, 'Settings').click();
  await choose(page, /^Stream quality/, 'Low');
  await expectSound(page, { source: '/bridge/a/1/' });
});

test('restore, unlock and the station list each say how it went', async ({ page, startStack }) => {
  const stack = await startStack({ stations: { a: {} } });
  await page.goto(`${stack.url}/settings`);
  await button(page, /^Restore purchase/).click();
  await expect(page.getByRole('alert')).toContainText('no earlier purchase');
  await button(page, /^Unlock voice messages/).click();
  await button(page, 'Unlock').click();
  await expect(page.getByText('Voice messages are unlocked.')).toBeVisible();

  await button(page, /^Update station list/).click();
  await expect(page.getByRole('alert')).toHaveText('The station list is up to date.');
  await stack.stopBackend();
  await button(page, /^Update station list/).click();
  await expect(page.getByRole('alert')).toContainText("couldn't be loaded");
});

test('the station form names each mistake, guards what was typed, and opens a draft', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await page.goto(`${url}/settings`);
  await button(page, /^Add or remove my station/).click();
  await button(page, 'Open mail draft').click();
  await expect(page.getByRole('alert')).toHaveCount(4);

  await page.getByLabel('Station name').fill(ODD_NAME);
  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.evaluate(() => history.back());
  await button(page, 'Keep editing').click();
  await page.getByRole('radio', { name: 'Remove my station' }).click();
  await page.getByLabel('Stream URL').fill(' http://radio.example:8000/live?a=1&b=2 ');
  await page.getByLabel('Contact e-mail').fill('owner+radio@radio.example');
  await expect(page.getByRole('alert')).toHaveCount(0);

  const draft = await draftFrom(page, 'Open mail draft');
  expect(Object.fromEntries(draft.searchParams)).toEqual({
    subject: `Remove my station: ${ODD_NAME}`,
    body: [
      `Station name: ${ODD_NAME}`,
      'Stream URL: http://radio.example:8000/live?a=1&b=2',
      'Request type: Remove my station',
      'Contact e-mail: owner+radio@radio.example',
    ].join('\r\n'),
  });
});

test('Now Playing shares the song, and offers contact only where there are details', async ({
  page,
  context,
  startStack,
}) => {
  const station = { name: ODD_NAME, producerEmail: 'producer@radio.example' };
  const { url } = await startStack({
    stations: {
      plain: { metadata: false },
      odd: { station, title: 'Χάρης &amp; Πάνος - Γιατί; Πες μου' },
    },
  });
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const shared = async () => {
    await button(page, 'Share').click();
    await expect(page.getByRole('alert')).toContainText('Copied');
    return page.evaluate(() => navigator.clipboard.readText());
  };
  await page.addInitScript(() => Object.defineProperty(navigator, 'share', { value: undefined }));
  await page.goto(url);
  await button(page, 'Stand-in plain').click();
  await button(page, 'Open Now Playing').click();
  expect(await shared()).toBe('Listening to Stand-in plain');
  await expect(button(page, 'Contact')).toHaveCount(0);

  await button(page, 'Next station').click();
  await expect(button(page, 'Watch video')).toBeEnabled();
  await expect.poll(shared).toBe(`Listening to Γιατί; Πες μου on ${ODD_NAME}`);
  await button(page, 'Contact').click();
  await expect(button(page, /^Call/)).toHaveCount(0);
  const draft = await draftFrom(page, /^E-mail the producer/);
  expect(draft.pathname).toBe('producer@radio.example');
  expect(draft.searchParams.get('subject')).toBe(`A listener's message for ${ODD_NAME}`);
});
