// Stations whose every frame says when it was broadcast, and by which stream.
import { crc32 } from 'node:zlib';

const MP3_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128];
const MP3_RATES = [44_100, 48_000, 32_000];
/** Broadcasts began this long before the simulation, so that any burst is full. */
const ON_AIR_SECONDS = 1000;
const META_INTERVAL = 16_000;

/** `tiny` is AAC with two short frames a second, for simulations that must be quick. */
export function numberedAudio(name, { codec = 'mp3', kbps = 128, sampleRate = 48_000 } = {}) {
  const seconds = { mp3: 1152 / sampleRate, aac: 1024 / 48_000, tiny: 4096 / 8000 }[codec];
  const length = codec === 'tiny' ? 24 : Math.round(seconds * kbps * 125);
  const mp3 = [0xfb, (MP3_KBPS.indexOf(kbps) << 4) | (MP3_RATES.indexOf(sampleRate) << 2)];
  const size = [0x80, length >> 3, ((length & 7) << 5) | 0x1f];
  const header = { mp3, aac: [0xf1, 0x4c, ...size, 0xfc], tiny: [0xf1, 0x6c, ...size, 0xff] };
  const blank = Buffer.alloc(length);
  blank.set([0xff, ...header[codec]]);
  blank.writeUInt32BE(streamNumber(name), 8);
  return {
    seconds,
    frame(index) {
      const bytes = Buffer.from(blank);
      bytes.write(String(index).padStart(9, '0'), 12, 'latin1');
      return bytes;
    },
  };
}

export const streamNumber = (name) => crc32(name) & 0x7f7f7f7f;

/** Which stream a numbered frame is from, and the second of the simulation when it was live. */
export function originOf({ bytes, seconds }) {
  const frame = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const liveAt = Number(frame.toString('latin1', 12, 21)) * seconds - ON_AIR_SECONDS;
  return { stream: frame.readUInt32BE(8), liveAt };
}

/** A recording, such as an advert. */
export function clip(name, seconds, format) {
  const audio = numberedAudio(name, format);
  return Buffer.concat(Array.from({ length: seconds / audio.seconds }, (_, n) => audio.frame(n)));
}

export function id3Tag(size) {
  const sizeBytes = [21, 14, 7, 0].map((shift) => (size >> shift) & 0x7f);
  // A picture is full of what could begin a frame.
  const picture = Buffer.alloc(size, Buffer.of(0xff, 0xfb, 0x90, 1, 2, 3, 4));
  return Buffer.concat([Buffer.from('ID3\x04\0\0'), Buffer.from(sizeBytes), picture]);
}

/** A page or a file, sent a little more slowly than the link carries it. */
export function fixedAnswer({ headers = {}, body = '' }, startedAt) {
  const bytes = Buffer.from(body);
  let sent = 0;
  return {
    headers,
    take(now) {
      const part = bytes.subarray(sent, (sent = 65_536 + Math.round((now - startedAt) * 200_000)));
      this.isOver = sent >= bytes.length;
      return part;
    },
  };
}

/** One listener's answer, as Icecast gives it: any pre-roll, a burst from mid-frame, then real time. */
export function liveAnswer(url, server, wantsTitles, startedAt) {
  const audio = (server.audio ??= numberedAudio(url, server));
  const { burstSeconds = 4.1, rhythmSeconds = 0, preRoll, titleAt } = server;
  const interval = wantsTitles && titleAt ? (server.metaInterval ?? META_INTERVAL) : Infinity;
  const indexAt = (time) => Math.floor((time + ON_AIR_SECONDS) / audio.seconds);
  const edgeAt = (now) =>
    Math.min(server.frozenAt ?? now, rhythmSeconds ? now - (now % rhythmSeconds) : now);
  let index = indexAt(edgeAt(startedAt) - burstSeconds);
  let opening = [...(preRoll ? [preRoll] : []), audio.frame(index - 1).subarray(9)];
  let untilBlock = interval;
  let lastTitle;

  function block() {
    const title = titleAt(index * audio.seconds - ON_AIR_SECONDS);
    if (title === lastTitle) return Buffer.of(0);
    lastTitle = title;
    const text = Buffer.from(`StreamTitle='${title}';`);
    const units = Math.ceil(text.length / 16);
    return Buffer.concat([Buffer.of(units), text], 1 + units * 16);
  }

  return {
    headers: {
      'content-type': 'audio/mpeg',
      ...(interval < Infinity && { 'icy-metaint': interval }),
      ...server.headers,
    },
    take(now) {
      const parts = [];
      const add = (bytes) => {
        for (; bytes.length >= untilBlock; untilBlock = interval) {
          parts.push(bytes.subarray(0, untilBlock), block());
          bytes = bytes.subarray(untilBlock);
        }
        parts.push(bytes);
        untilBlock -= bytes.length;
      };
      opening.forEach(add);
      opening = [];
      while (index < indexAt(edgeAt(now))) add(audio.frame(index++));
      return Buffer.concat(parts);
    },
  };
}
