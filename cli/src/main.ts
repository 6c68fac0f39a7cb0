import { OperatorError } from '@greek-radio/api/operator-error';
import { readSettings, type Settings } from '@greek-radio/api/settings';
import { Command } from 'commander';
import { COMMANDS } from '../../scripts/launch/usage.js';
import { runCheckStations } from './check-stations';
import { runCheckVideos } from './check-videos';
import { startDemo } from './demo';
import { runImportVideos } from './import-videos';
import type { Installation } from './installation';
import { startApp, startBackendAlone } from './servers';
import { runUntilStopped } from './until-stopped';

const DEMO_PORT = 8090;

/** Runs one command to its end, and gives the exit code. */
export async function main(args: string[], installation: Installation): Promise<number> {
  const settings = (port?: number): Settings =>
    readSettings(process.env, { bundledDataDir: installation.dataDir, port });
  const program = new Command('greek-radio').showHelpAfterError(
    'Files and folders are settings, such as STATIONS_FILE=my.json. See greek-radio --help.',
  );
  const command = (name: keyof typeof COMMANDS): Command =>
    program.command(name, { isDefault: name === 'start' }).description(COMMANDS[name]);
  let exitCode = 0;

  command('start').action(() => runUntilStopped(() => startApp(settings(), installation)));
  command('demo').action(() => runUntilStopped(() => startDemo(settings(DEMO_PORT), installation)));
  command('serve').action(() => runUntilStopped(() => startBackendAlone(settings())));
  command('check-stations')
    .option('--timeout <seconds>', 'how long each address gets', '15')
    .option('--json', 'print the results as JSON')
    .action(async (options: { timeout: string; json?: boolean }) => {
      exitCode = await runCheckStations(settings(), { ...options, print: console.log });
    });
  command('import-videos')
    .argument('<folder>', 'holds clips named "Artist - Title", in subfolders too')
    .option(
      '--sheet <file>',
      "a CSV of names, views and addresses (default: the folder's videos.csv)",
    )
    .showHelpAfterError()
    .action(async (folder: string, options: { sheet?: string }) => {
      exitCode = await runImportVideos(folder, { ...options, print: console.log });
    });
  command('check-videos').action(async () => {
    exitCode = await runCheckVideos(settings(), { print: console.log });
  });

  try {
    await program.parseAsync(args, { from: 'user' });
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    exitCode = 1;
  }
  return exitCode;
}
