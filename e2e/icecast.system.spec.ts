import { startIcecast } from '@greek-radio/standin/icecast';
import { miniPlayer, stationButton } from './support/app';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';

for (const codec of ['mp3', 'aac']) {
  test(`${codec} from Icecast plays, follows a Greek title, and survives a restart`, async ({
    page,
    startStack,
  }) => {
    const icecast = await startIcecast();
    try {
      await icecast.setTitle('Μητροπάνος - Ρόζα');
      const { url } = await startStack({
        stations: { ice: { station: { streamUrl: icecast[`${codec}Url`] } } },
      });
      await page.goto(url);
      await stationButton(page, 'Stand-in ice').click();
      await expectSound(page);
      await expect(miniPlayer(page)).toContainText('Μητροπάνος – Ρόζα');

      await icecast.setTitle('Βίσση - Δώδεκα');
      await expect(miniPlayer(page)).toContainText('Βίσση – Δώδεκα', { timeout: 30_000 });

      await icecast.stop();
      await expect(miniPlayer(page)).toContainText('Retrying');
      await icecast.start();
      await expectSound(page, { timeout: 30_000 });
    } finally {
      await icecast.close();
    }
  });
}
