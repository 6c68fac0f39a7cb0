// Draws the app's icon and writes its silent clips: npx tsx scripts/make-app-assets.ts
import { execFileSync } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { launchBrowser } from '../e2e/support/browser';

const asset = (name: string): string =>
  fileURLToPath(new URL(`../app/assets/${name}`, import.meta.url));

/** A Greek key as an aerial, under two waves. It fits Android's round safe zone. */
const MARK = `
  <g fill="none" stroke="#fff" stroke-linecap="round" stroke-linejoin="round" stroke-width="3.6">
    <path d="M42.5 38.5a11 11 0 0 1 15 0M37 32.5a19 19 0 0 1 26 0" />
    <path d="M30 71h7V47h26v16H46v-8h9M37 71h33" />
  </g>`;

const PICTURES = {
  'icon.png': `<rect width="100" height="100" fill="#0D5EAF" /><g transform="translate(-22.5 -21) scale(1.45)">${MARK}</g>`,
  'icon-foreground.png': MARK,
};

const browser = await launchBrowser();
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, drawing] of Object.entries(PICTURES)) {
  await page.setContent(
    `<body style="margin:0"><svg display="block" viewBox="0 0 100 100">${drawing}</svg>`,
  );
  await page.screenshot({ path: asset(name), omitBackground: true });
}
await browser.close();

const SILENCE = '-y -v error -f lavfi -i anullsrc=r=8000:cl=mono -bitexact -t'.split(' ');
execFileSync('ffmpeg', [...SILENCE, '2', asset('silence.wav')]);
execFileSync('ffmpeg', [...SILENCE, '600', asset('long-silence.m4a')]);
