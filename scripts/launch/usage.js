import { LaunchError } from './processes.js';

/** Kept apart from the command line's code, so that `--help` needs no install and no build. */
export const COMMANDS = {
  start: 'Serve the app and its backend, with the real stations (the default)',
  demo: 'The same with stand-in stations on this machine; needs no internet',
  serve: 'Serve the backend alone, as deployed for phones',
  'check-stations': 'Try the addresses of the station list',
  'import-videos': 'Write or update videos.json from the clips in a folder',
  'check-videos': 'Check the video library, and list the charted songs that it lacks',
};

const SETTINGS = {
  PORT: 'The port to listen on (8080; the demo 8090)',
  HOST: 'The address to listen on (127.0.0.1)',
  STATIONS_FILE: 'A JSON array of stations (the bundled list)',
  VIDEO_LIBRARY: 'A folder that holds videos.json (the bundled samples)',
  DATA_DIR: "Where the chart's tallies are kept (your data folder)",
  WATCH_MAX_KBPS: 'The most that the title watcher may download; 0 turns it off (10000)',
  WATCH_CONTACT: 'Your e-mail or web address, told to the stations that it reads (none)',
  CHART: 'Order the Top 50 by "airplay" or by "views" (airplay)',
};

const OPTIONS = {
  '-h, --help': 'Show this help, or after a check or the import its options',
  '-v, --version': 'Show the version',
};

/** @param {Record<string, string>} entries */
const list = (entries) =>
  Object.entries(entries)
    .map(([name, text]) => `  ${name.padEnd(16)}${text}`)
    .join('\n');

export const HELP = `Usage: greek-radio [command]
       greek-radio import-videos FOLDER [--sheet FILE]

Commands:
${list(COMMANDS)}

Options:
${list(OPTIONS)}

Settings, as environment variables:
${list(SETTINGS)}`;

/**
 * @param {string[]} args
 * @returns {keyof typeof COMMANDS | 'help' | 'version'} What they ask for.
 */
export function readRequest([command = 'start', ...rest]) {
  // These have options of their own, which the command line reads.
  if (command === 'check-stations' || command === 'check-videos' || command === 'import-videos') {
    return command;
  }
  const given = (/** @type {string[]} */ ...flags) =>
    [command, ...rest].some((arg) => flags.includes(arg));
  if (given('-h', '--help', 'help')) return 'help';
  if (given('-v', '--version')) return 'version';
  if (command !== 'start' && command !== 'demo' && command !== 'serve') {
    throw new LaunchError(`"${command}" is not a command. See greek-radio --help.`);
  }
  if (rest.length > 0) {
    throw new LaunchError(
      `${command} does not take "${rest[0]}": its settings are environment variables, such as PORT=9000. See greek-radio --help.`,
    );
  }
  return command;
}
