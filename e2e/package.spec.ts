import type { Station } from '@greek-radio/domain/models/station';
import { installPackage, runNode } from '../cli/test/support/command';
import { expectSound } from './support/audio';
import { expect, test } from './support/fixtures';
import { expectVideo } from './support/videos';

test("the installed package's demo plays a station and a video", async ({
  page,
  browserRecord,
}) => {
  // With nothing on PATH it can neither install nor build.
  const demo = runNode([await installPackage(), 'demo'], { PATH: '' });
  try {
    const url = await demo.address();
    const [first]: Station[] = await (await fetch(`${url}/stations`)).json();
    await page.goto(url);
    await page
      .getByRole('button', { name: RegExp(`^${first?.name}`) })
      .first()
      .click();
    await expectSound(page, { source: `/bridge/${first?.id}/` });
    // The player page's script is the bundle's own source text.
    await page.goto(`${url}/video?id=ballos`);
    await expectVideo(page, 'ballos');
    expect(browserRecord.outsideRequests).toEqual([]);
    await page.close();
  } finally {
    demo.process.kill();
  }
});
