import { Transform } from 'node:stream';

const MAX_HEAD_BYTES = 16_000;
const END_OF_HEAD = /\r?\n\r?\n/;
const STATUS_LINE = /^(?:ICY|HTTP\/\d(?:\.\d)?) +([2-5]\d\d)/i;
const HEADER_LINE = /^([\w-]+)[ \t]*:[ \t]*([\x20-\x7e\x80-\xff]*)$/;

/**
 * Rewrites the head of a station's answer as HTTP that Node accepts. Shoutcast says
 * `ICY 200 OK`, and old servers end lines with a bare LF or send lines that are no header.
 */
export function mendResponseHead(): Transform {
  let held: Buffer | undefined = Buffer.alloc(0);

  return new Transform({
    transform(chunk: Buffer, _encoding, done) {
      if (!held) return done(null, chunk);
      held = Buffer.concat([held, chunk]);
      const text = held.toString('latin1', 0, MAX_HEAD_BYTES);
      const end = END_OF_HEAD.exec(text);
      if (!end && held.length < MAX_HEAD_BYTES) return done();

      const head = end && mended(text.slice(0, end.index));
      if (!head) return done(new Error('the answer is not HTTP'));
      const body = held.subarray(end.index + end[0].length);
      held = undefined;
      done(null, Buffer.concat([Buffer.from(head, 'latin1'), body]));
    },
  });
}

function mended(head: string): string | undefined {
  const [statusLine = '', ...lines] = head.split(/\r?\n/);
  const status = STATUS_LINE.exec(statusLine)?.[1];
  if (!status) return undefined;

  const headers = new Map<string, string>();
  for (const line of lines) {
    const [, name, value = ''] = HEADER_LINE.exec(line) ?? [];
    if (name && !headers.has(name.toLowerCase())) headers.set(name.toLowerCase(), value.trim());
  }
  // Some servers give a live stream a length of -1, or one beside chunked encoding.
  if (headers.has('transfer-encoding') || !/^\d{1,15}$/.test(headers.get('content-length') ?? '')) {
    headers.delete('content-length');
  }
  const fields = [...headers].map(([name, value]) => `${name}: ${value}\r\n`);
  return `HTTP/1.1 ${status} \r\n${fields.join('')}\r\n`;
}
