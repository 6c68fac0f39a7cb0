import { createHash } from 'node:crypto';
import { runPlayer, type PlayerStart } from './player-script';

const STYLE = `
html, body { height: 100%; margin: 0; overflow: hidden; background: #000 }
video, iframe { position: absolute; width: 100%; height: 100%; border: 0 }`;

// When the server runs from source, tsx wraps each inner function in a call to `__name`.
const SCRIPT = `
const __name = (named) => named;
(${runPlayer.toString()})(JSON.parse(document.getElementById('start').textContent));`;

const allowed = (text: string): string =>
  `'sha256-${createHash('sha256').update(text).digest('base64')}'`;

/** Any host may hold media, since a library's addresses can redirect and HLS can span hosts. */
export const PLAYER_POLICY = [
  "default-src 'none'",
  `script-src ${allowed(SCRIPT)}`,
  `style-src ${allowed(STYLE)}`,
  "connect-src 'self'",
  'img-src data:',
  "media-src 'self' http: https:",
  'frame-src https:',
  "base-uri 'none'",
  "form-action 'none'",
].join('; ');

export function playerPage(start: PlayerStart): string {
  const data = JSON.stringify(start).replaceAll('<', '\\u003c');
  return `<!doctype html>
<html lang="el">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Greek Radio</title>
<link rel="icon" href="data:,">
<style>${STYLE}</style>
<body>
<script id="start" type="application/json">${data}</script>
<script>${SCRIPT}</script>`;
}
