import type { Page } from '@playwright/test';
import { button } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { draftFrom } from './support/mail';
import { listenTo } from './support/recordings';

async function openRecorder(page: Page, url: string, stationName: string): Promise<void> {
  await page.goto(url);
  await listenTo(page, stationName);
  await button(page, 'Voice message').click();
  await button(page, 'Unlock').click();
}

test('acceptance check 9: the unlock sheet appears, and after the purchase the recorder opens', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await page.goto(url);
  await listenTo(page, 'Stand-in a');
  await button(page, 'Voice message').click();
  const sheet = page.getByRole('dialog', { name: 'Unlock voice messages' });
  await expect(sheet).toContainText('Nothing is charged');
  await sheet.getByRole('button', { name: 'Close' }).last().click();
  await expect(page).toHaveURL(/now-playing/);

  await button(page, 'Voice message').click();
  await button(page, 'Restore purchase').click();
  await expect(sheet).toContainText('There is no earlier purchase to restore');
  await button(page, 'Unlock').click();
  await expect(button(page, 'Hold to record')).toBeVisible();
  await expect(sheet).toBeHidden();

  await page.reload();
  await expect(button(page, 'Hold to record')).toBeVisible();
});

test('acceptance check 10: a denied microphone gets the explanation and the settings link', async ({
  page,
  context,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  // Granting nothing denies the rest.
  await context.clearPermissions();
  await context.grantPermissions([]);
  await openRecorder(page, url, 'Stand-in a');
  await button(page, 'Hold to record').click();
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await button(page, 'Open settings').click();
  await expect(page.getByText('Allow the microphone with the icon')).toBeVisible();
  await expectSound(page);
});

test('a held message is reviewed and mailed to the station, and the radio plays again', async ({
  page,
  startStack,
}) => {
  const name = `Ράδιο "Α/Β" & φίλοι? #1 🎶`;
  const station = { name, producerEmail: 'show@radio.example' };
  const { url } = await startStack({ stations: { a: { station } } });
  await openRecorder(page, url, name);
  await button(page, 'Hold to record').hover();
  await page.mouse.down();
  await expect(page.getByText(/^0:0[2-9] \/ 2:00/)).toBeVisible();
  await expectSilence(page);
  await page.mouse.up();

  await button(page, /^Play Voice message/).click();
  await expectSound(page, { source: 'blob:' });
  const download = page.waitForEvent('download');
  const draft = await draftFrom(page, 'Send to station');
  expect(draft.pathname).toBe('show@radio.example');
  expect(draft.searchParams.get('subject')).toBe(`Voice message for ${name}`);
  expect((await download).suggestedFilename()).toBe('Voice message.webm');
  expect((await draftFrom(page, 'Send to friend')).pathname).toBe('');

  await button(page, 'Resume radio').click();
  await expectSound(page);
  await page.goto(`${url}/recordings`);
  await expect(button(page, /^Play Voice message/)).toContainText(name);
});

test("a screen reader's bare clicks start and stop a message, and so do taps", async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({ stations: { a: {} } });
  await openRecorder(page, url, 'Stand-in a');
  for (const tap of [
    (name: string) => button(page, name).dispatchEvent('click'),
    (name: string) => button(page, name).click(),
  ]) {
    await tap('Hold to record');
    await expect(page.getByText(/^0:0[2-9] \/ 2:00/)).toBeVisible();
    await tap('Stop recording');
    await expect(page.getByText('We have no e-mail address for Stand-in a')).toBeVisible();
    await button(page, 'Delete and record again').click();
    await button(page, 'Delete').click();
  }
});
