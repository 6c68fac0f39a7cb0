import { latin1toString } from '@exodus/bytes/single-byte.js';
import type { BodyReader } from './body-reader';
import { MAX_ICY_HEADER_BYTES } from './limits';
import { StreamError } from './stream-error';
import type { TransportResponse } from './transport';

export type ResponseHead = Pick<TransportResponse, 'status' | 'header'>;

const STATUS_LINE = /^ICY (\d{3})/;
const STATUS_LINE_BYTES = 'ICY 200'.length;
const BLANK_LINE = /\r?\n\r?\n/;

/** iOS may take `ICY 200 OK` for a response with no head, and leave the real one in the body. */
export async function takeIcyHead(body: BodyReader): Promise<ResponseHead | undefined> {
  let text = headText(await body.peek(STATUS_LINE_BYTES));
  const status = STATUS_LINE.exec(text)?.[1];
  if (!status) return undefined;

  let end = BLANK_LINE.exec(text);
  while (!end) {
    const longer = text.length < MAX_ICY_HEADER_BYTES && headText(await body.peek(text.length + 1));
    if (!longer || longer.length === text.length) {
      throw new StreamError(
        'bad-header',
        `The station's ICY header does not end within ${MAX_ICY_HEADER_BYTES} bytes`,
      );
    }
    text = longer;
    end = BLANK_LINE.exec(text);
  }
  body.skip(end.index + end[0].length);

  const headers = new Map<string, string>();
  for (const line of text.slice(0, end.index).split('\n')) {
    const [name = '', ...value] = line.split(':');
    headers.set(name.trim().toLowerCase(), value.join(':').trim());
  }
  return { status: Number(status), header: (name) => headers.get(name) ?? null };
}

function headText(bytes: Uint8Array): string {
  return latin1toString(bytes.subarray(0, MAX_ICY_HEADER_BYTES));
}
