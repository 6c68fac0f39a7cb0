import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Port } from '@greek-radio/standin/port';
import { Programs } from '@greek-radio/standin/programs';

const CONFIGURATION = new URL('../../../docs/nginx.conf', import.meta.url);
const TEMPORARY_PATHS = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'];

/** Runs nginx on the documented configuration, with only its addresses and folders changed. */
export async function startNginx(
  backendUrl: string,
): Promise<{ url: string; close(): Promise<void> }> {
  const folder = await mkdtemp(join(tmpdir(), 'nginx-'));
  await chmod(folder, 0o755);
  const { number: port, origin: url } = await Port.unused('127.0.0.1');
  const temporary = TEMPORARY_PATHS.map((name) => `${name}_temp_path ${folder}/${name};`);
  const configuration = (await readFile(CONFIGURATION, 'utf8'))
    .replaceAll(/\/run|\/var\/(?:log|lib)\/nginx/g, folder)
    .replace('127.0.0.1:8080', new URL(backendUrl).host)
    .replace('listen 80;', `listen 127.0.0.1:${port};`)
    .replace('http {', `http { ${temporary.join(' ')}`);
  const file = join(folder, 'nginx.conf');
  await writeFile(file, configuration);

  // One process, so that ending it leaves no worker behind.
  const programs = new Programs(20_000);
  programs.run('nginx', ['-e', 'stderr', '-c', file, '-g', 'daemon off; master_process off;']);
  const close = async (): Promise<void> => {
    await programs.stop();
    await rm(folder, { recursive: true, force: true });
  };
  await programs
    .waitFor(() => fetch(`${url}/stations`, { method: 'HEAD' }))
    .catch(async (error: unknown) => {
      await close();
      throw error;
    });
  return { url, close };
}
