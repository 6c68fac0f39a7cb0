import { z } from 'zod';
import { asInput, runProgram } from './ffmpeg';

export interface ClipCheck {
  /** Why phones can't play the clip. */
  problem?: string;
  /** What is amiss with a clip that they can. */
  note?: string;
  seconds: number;
}

const EVERY_PHONE = ['h264', 'aac', 'mp3'];
const IN_MP4 = [...EVERY_PHONE, 'hevc', 'vp9', 'av1', 'opus', 'flac', 'pcm_s16le', 'pcm_s24le'];
const IN_WEBM = ['vp8', 'vp9', 'av1', 'opus', 'vorbis'];
/** A whole file is larger than its tracks. The margin is for their rounded bitrates. */
const WHOLE_SHARE = 0.95;

const amount = z.coerce.number().catch(0);
const trackSchema = z.object({
  codec_type: z.string().optional(),
  codec_name: z.string().default('unknown'),
  pix_fmt: z.string().default('unknown'),
  bit_rate: amount,
  duration: amount,
  disposition: z.object({ attached_pic: amount }),
});
const probeSchema = z.object({
  streams: z.array(trackSchema),
  format: z.object({ format_name: z.string(), duration: amount, size: amount }),
});
type Probe = z.infer<typeof probeSchema>;

/** Judges a clip by its container and codecs, as the web views of Android and iOS take them. */
export async function checkClip(path: string): Promise<ClipCheck> {
  try {
    const args = [...asInput(path), '-show_streams', '-show_format', '-of', 'json'];
    const probe = probeSchema.parse(JSON.parse(String(await runProgram('ffprobe', args))));
    return { ...judge(probe), seconds: probe.format.duration };
  } catch (error) {
    const problem = `it is damaged, or not MP4 or WebM inside (${(error as Error).message})`;
    return { problem, seconds: 0 };
  }
}

function judge({ streams, format }: Probe): Pick<ClipCheck, 'problem' | 'note'> {
  const isWebm = format.format_name.includes('webm');
  const playable = isWebm ? IN_WEBM : IN_MP4;
  const cannotPlay = (what: string): { problem: string } => ({
    problem: `phones can't play ${what} in ${isWebm ? 'a WebM' : 'an MP4 or MOV'} file`,
  });

  const video = streams.find((one) => one.codec_type === 'video' && !one.disposition.attached_pic);
  if (!video) return { problem: 'it has no picture' };
  const trackBytes = streams.reduce((sum, one) => sum + (one.bit_rate * one.duration) / 8, 0);
  if (!isWebm && format.size < trackBytes * WHOLE_SHARE) {
    return { problem: 'it is cut short, or still being copied' };
  }
  if (!playable.includes(video.codec_name)) return cannotPlay(`${video.codec_name} video`);
  const colours = video.codec_name === 'h264' ? /^yuvj?420p$/ : /^yuv[aj]?420p(10le)?$/;
  if (!colours.test(video.pix_fmt)) {
    return cannotPlay(`${video.codec_name} video with ${video.pix_fmt} colour`);
  }

  const sounds = streams.filter((one) => one.codec_type === 'audio').map((one) => one.codec_name);
  if (sounds.length === 0) return { note: 'it has no sound' };
  const sound = sounds.find((codec) => playable.includes(codec));
  if (!sound) return cannotPlay(`${sounds[0]} sound`);
  const rare = [video.codec_name, sound].filter((codec) => !EVERY_PHONE.includes(codec));
  return rare.length > 0 ? { note: `not every phone plays ${rare.join(' with ')}` } : {};
}
