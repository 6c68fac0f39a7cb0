import { chmod, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Writable } from 'node:stream';
import type { AudioCodec } from '@greek-radio/domain/stream/frame-header';
import { loadLoop, sourceAudioDir, type AudioLoop } from './audio-library';
import { LiveFeed } from './live-feed';
import { Port } from './port';
import { Programs } from './programs';

export interface Mount {
  /** Its path, with no slash. */
  name: string;
  codec: AudioCodec;
  loop: AudioLoop;
  /** How far into the loop the broadcast is at the start. */
  onAirSeconds?: number;
}

export interface IcecastServer {
  origin: string;
  /** Sets every mount's title, which is kept across a restart. */
  setTitle(rawTitle: string): Promise<void>;
  stop(): Promise<void>;
  /** Starts again on the same port. Resolves once every mount has a full burst to send. */
  start(): Promise<void>;
  close(): Promise<void>;
}

export interface Icecast extends IcecastServer {
  mp3Url: string;
  aacUrl: string;
}

const HOST = '127.0.0.1';
const PASSWORD = 'loopback-only';
const START_TIMEOUT_MS = 30_000;
const BURST_BYTES = 65_535;
const FEED_INTERVAL_MS = 50;
const NOBODY = 65_534;
const FORMATS = {
  mp3: { muxer: 'mp3 -write_xing 0 -id3v2_version 0', contentType: 'audio/mpeg' },
  aac: { muxer: 'adts', contentType: 'audio/aac' },
};

/** Icecast with the stand-in tunes at 128 kbps. */
export async function startIcecast(): Promise<Icecast> {
  const server = await startIcecastWith(
    (['mp3', 'aac'] as const).map((codec) => ({
      name: codec,
      codec,
      loop: loadLoop(sourceAudioDir(), codec, 128),
    })),
  );
  return { ...server, mp3Url: `${server.origin}/mp3`, aacUrl: `${server.origin}/aac` };
}

/** Debian's icecast2 on loopback, with an ffmpeg feeding each mount. */
export async function startIcecastWith(mounts: Mount[]): Promise<IcecastServer> {
  const { number: port, origin } = await Port.unused(HOST);
  const folder = await mkdtemp(join(tmpdir(), 'icecast-'));
  const configFile = join(folder, 'icecast.xml');
  await writeFile(configFile, config(port, folder, mounts), { mode: 0o644 });
  await chmod(folder, 0o755);

  const programs = new Programs(START_TIMEOUT_MS);
  let title: string | undefined;

  async function admin(command: string, query: Record<string, string> = {}): Promise<string> {
    const response = await fetch(`${origin}/admin/${command}?${new URLSearchParams(query)}`, {
      headers: { Authorization: `Basic ${btoa(`admin:${PASSWORD}`)}` },
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`Icecast answered "${command}" with ${response.status}`);
    return text;
  }

  async function setTitle(song: string): Promise<void> {
    title = song;
    for (const { name } of mounts) {
      await admin('metadata', { mount: `/${name}`, mode: 'updinfo', charset: 'UTF-8', song });
    }
  }

  async function start(): Promise<void> {
    // Icecast refuses to run as root.
    const user = process.getuid?.() === 0 ? { uid: NOBODY, gid: NOBODY } : {};
    programs.run('icecast2', ['-c', configFile], user);
    await programs.waitFor(() => admin('stats'));
    for (const mount of mounts) feed(programs.run('ffmpeg', feederArguments(port, mount)), mount);
    for (const { name } of mounts) await programs.waitFor(() => readBurst(`${origin}/${name}`));
    if (title !== undefined) await setTitle(title);
  }

  async function close(): Promise<void> {
    await programs.stop();
    await rm(folder, { recursive: true, force: true });
  }

  try {
    await start();
  } catch (error) {
    await close();
    throw error;
  }
  const stop = (): Promise<void> => programs.stop();
  return { origin, setTitle, stop, start, close };
}

async function readBurst(url: string): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(START_TIMEOUT_MS) });
  let received = 0;
  for await (const chunk of response.body ?? []) {
    received += chunk.length;
    if (received >= BURST_BYTES) return;
  }
  throw new Error(`${url} answered ${response.status} and ended`);
}

/** Paced here, not by ffmpeg's `-re`, which would take four seconds to fill Icecast's burst. */
function feed(input: Writable, { loop, onAirSeconds }: Mount): void {
  const live = new LiveFeed({ loop, onAirSeconds, burstBytes: 2 * BURST_BYTES });
  const timer = setInterval(() => input.write(live.take()), FEED_INTERVAL_MS);
  input.once('close', () => clearInterval(timer));
}

function feederArguments(port: number, { name, codec }: Mount): string[] {
  const { muxer, contentType } = FORMATS[codec];
  return [
    ...['-loglevel', 'error', '-probesize', '4096', '-f', codec, '-i', '-'],
    ...[
      '-c',
      'copy',
      '-flush_packets',
      '1',
      '-content_type',
      contentType,
      '-f',
      ...muxer.split(' '),
    ],
    `icecast://source:${PASSWORD}@${HOST}:${port}/${name}`,
  ];
}

function config(port: number, folder: string, mounts: Mount[]): string {
  const entries = mounts.map(
    ({ name }) => `<mount><mount-name>/${name}</mount-name><charset>UTF-8</charset></mount>`,
  );
  return `<icecast>
  <hostname>${HOST}</hostname>
  <listen-socket><port>${port}</port><bind-address>${HOST}</bind-address></listen-socket>
  <limits><clients>200</clients><burst-size>${BURST_BYTES}</burst-size></limits>
  <authentication>
    <source-password>${PASSWORD}</source-password>
    <admin-user>admin</admin-user><admin-password>${PASSWORD}</admin-password>
  </authentication>
  ${entries.join('\n  ')}
  <paths><logdir>${folder}</logdir><webroot>${folder}</webroot><adminroot>${folder}</adminroot></paths>
  <logging><accesslog>-</accesslog><errorlog>-</errorlog><loglevel>1</loglevel></logging>
</icecast>`;
}
