import { utf8toStringLoose } from '@exodus/bytes/utf8.js';
import { addressKind } from './address-kind';

export const BYTES_TO_TELL_KIND = 64;

const PLAYLIST_START =
  /^\s*(?:\[playlist\]|#EXT|https?:\/\/|\.{0,2}\/[!-~]{1,60}\s*(?:$|[\r\n][!-~\s]*$))/i;
const PLAYLIST_TYPE = /mpegurl|scpls|pls\+xml/;
const PAGE_START = /^\s*<(?:!doctype|!--|\?xml|html|head|body|meta|script|title|div|h1)/i;
const PAGE_TYPE = /html|xml|json|^image\//;
const BINARY = /[\u0000-\u0008\u000e-\u001f]/;

/** Servers often mislabel what they send, so the first bytes count for more than the type. */
export function bodyKind(
  firstBytes: Uint8Array,
  contentType: string,
  url: string,
): 'audio' | 'playlist' | 'web-page' {
  const start = utf8toStringLoose(firstBytes.subarray(0, BYTES_TO_TELL_KIND));
  if (PLAYLIST_START.test(start)) return 'playlist';
  if (PAGE_START.test(start)) return 'web-page';
  if (PLAYLIST_TYPE.test(contentType)) return 'playlist';
  if (PAGE_TYPE.test(contentType)) return 'web-page';
  if (contentType.startsWith('audio/') || BINARY.test(start)) return 'audio';
  if (addressKind(url) !== 'direct') return 'playlist';
  return contentType.startsWith('text/') ? 'web-page' : 'audio';
}
