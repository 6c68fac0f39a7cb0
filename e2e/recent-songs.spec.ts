import { button, miniPlayer, stationButton } from './support/app';
import { expectSilence, expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { expectVideo } from './support/videos';

test('songs that were heard are listed clean after a restart, and a row opens its video', async ({
  page,
  startStack,
}) => {
  const { url } = await startStack({
    stations: {
      a: {
        title: 'KYMA FM - 03 - DEIGMA AIGAIOU - SAMIOTISSA.mp3 [a1R]',
        station: { name: 'Κύμα 90.3' },
      },
      b: { title: 'Unknown - Πρωινή εκπομπή' },
      c: { title: 'Anna%20Vissi%20-%20Dodeka' },
    },
  });
  await page.goto(url);
  for (const [id, name, line] of [
    ['a', 'Κύμα 90.3', 'DEIGMA AIGAIOU – SAMIOTISSA'],
    ['b', 'Stand-in b', 'Πρωινή εκπομπή'],
    ['c', 'Stand-in c', 'Anna Vissi – Dodeka'],
  ] as const) {
    await stationButton(page, name).click();
    await expectSound(page, { source: `/bridge/${id}/` });
    await expect(miniPlayer(page).getByText(line, { exact: true })).toBeVisible();
  }
  const openList = async () => {
    await button(page, 'Open Now Playing').click();
    await button(page, 'Recent songs').click();
    await expect(button(page, /watch its video$/)).toHaveText([
      /^DodekaAnna Vissi\d.* \d\d:\d\d · Stand-in c$/,
      /^SAMIOTISSADEIGMA AIGAIOU\d.* · Κύμα 90.3$/,
    ]);
  };
  await openList();
  await page.goto(url);
  await openList();

  await miniPlayer(page).getByRole('button', { name: 'Play', exact: true }).click();
  await expectSound(page);
  await button(page, /^SAMIOTISSA/).click();
  await expectVideo(page, 'samiotissa');
  await expectSilence(page);
});
