export type AudioCodec = 'mp3' | 'aac';

export interface FrameHeader {
  codec: AudioCodec;
  /** Bytes in the whole frame, header included. */
  length: number;
  seconds: number;
  /** The header bits that stay the same from frame to frame in one stream. */
  signature: number;
}

export const FRAME_HEADER_BYTES = 7;
export const FRAME_SYNC_BYTE = 0xff;

const MPEG_1_KBPS = [0, 32, 40, 48, 56, 64, 80, 96, 112, 128, 160, 192, 224, 256, 320];
const MPEG_2_KBPS = [0, 8, 16, 24, 32, 40, 48, 56, 64, 80, 96, 112, 128, 144, 160];
/** By the header's version bits: MPEG 2.5, reserved, MPEG 2, MPEG 1. */
const MP3_SAMPLE_RATES = [[11025, 12000, 8000], [], [22050, 24000, 16000], [44100, 48000, 32000]];
const MPEG_1 = 3;
const MONO = 0xc0;

const AAC_SAMPLE_RATES = [
  96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350,
];
const AAC_SAMPLES_PER_BLOCK = 1024;

/** The MP3 or ADTS header at `offset`, if the bytes there could be one. */
export function readFrameHeader(bytes: DataView, offset: number): FrameHeader | undefined {
  const word = bytes.getUint32(offset);
  const syncAndLayer = word >>> 16;
  if ((syncAndLayer & 0xffe6) === 0xffe2) return mp3Header(word);
  if ((syncAndLayer & 0xfff6) === 0xfff0) return adtsHeader(word, bytes.getUint32(offset + 3));
  return undefined;
}

function mp3Header(word: number): FrameHeader | undefined {
  const version = (word >>> 19) & 3;
  const kbps = (version === MPEG_1 ? MPEG_1_KBPS : MPEG_2_KBPS)[(word >>> 12) & 15];
  const sampleRate = MP3_SAMPLE_RATES[version]?.[(word >>> 10) & 3];
  if (!kbps || !sampleRate) return undefined;

  const samples = version === MPEG_1 ? 1152 : 576;
  const padding = (word >>> 9) & 1;
  return {
    codec: 'mp3',
    length: Math.floor((samples * kbps * 125) / sampleRate) + padding,
    seconds: samples / sampleRate,
    // Stereo and joint stereo may alternate, but mono is another format.
    signature: (word & 0x1e0c00) | Number((word & MONO) === MONO),
  };
}

/** `tail` is the header's last four bytes. */
function adtsHeader(word: number, tail: number): FrameHeader | undefined {
  const sampleRate = AAC_SAMPLE_RATES[(word >>> 10) & 15];
  const length = (tail >>> 13) & 0x1fff;
  if (!sampleRate || length <= FRAME_HEADER_BYTES) return undefined;

  const blocks = (tail & 3) + 1;
  return {
    codec: 'aac',
    length,
    seconds: (blocks * AAC_SAMPLES_PER_BLOCK) / sampleRate,
    signature: word & 0x1efdc0,
  };
}
