import type { Track } from '../models/now-playing';
import {
  isFiller,
  isMachineText,
  withoutEmptyFields,
  withoutUnknowns,
} from '../titles/placeholders';
import { withoutPlayoutNoise } from '../titles/playout-noise';
import { isSlogan, withoutStation, type NamedStation } from '../titles/station-name';
import { withoutTrackNumbers } from '../titles/track-number';
import { withoutWebAddresses } from '../titles/web-address';
import { fileNameIn, withoutAttributes, withoutMarkup } from '../titles/wrappers';

const SEPARATOR = ' - ';
/** An empty field in the station's template leaves a dash at either end, or two in a row. */
const FIELD_EDGE = /(?:^| )-(?= |$)/;
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f-\x9f\xad\u200b\u202a-\u202e\ufeff\ufffd]/g;
const LINE_BREAK = /[\r\n]+/;
const MOST_LINES = 8;

/**
 * Takes the noise off a station's title, and splits what is left on the first " - ". The result is
 * a song, plain text (`rawTitle` alone), or null for nothing.
 */
export function parseTrack(sentTitle: string, station?: NamedStation): Track | null {
  const lines = splitLines(withoutMarkup(sentTitle.replace(INVISIBLE, '')));
  const tracks = lines.flatMap((line) => parseLine(line, station) ?? []);
  if (tracks.length < 2) return tracks[0] ?? null;
  const texts = new Set(tracks.map(({ rawTitle }) => rawTitle));
  return tracks.find(({ artist }) => artist) ?? { rawTitle: [...texts].join(' · ') };
}

/** A break beside the separator only wraps one line. */
function splitLines(text: string): string[] {
  const lines = text
    .split(LINE_BREAK, MOST_LINES)
    .map((line) => line.replace(/\s{2,}|[^\S ]/g, ' ').trim());
  return lines.length === 1 ? lines : lines.join('\n').replace(/\s-\s/g, SEPARATOR).split('\n');
}

function parseLine(line: string, station?: NamedStation): Track | null {
  const text = withoutPlayoutNoise(withoutAttributes(line));
  const fileName = fileNameIn(text, line);
  const named = withoutWebAddresses(fileName ?? text);
  // An address may have stood outside a tag or an announcement.
  const track = parseFields(named === text ? text : withoutPlayoutNoise(named), station);
  // A path says nothing, unless its file is named as a song.
  return fileName === undefined || track?.artist ? track : null;
}

function parseFields(text: string, station?: NamedStation): Track | null {
  const sent = withoutEmptyFields(text.split(FIELD_EDGE).map((field) => field.trim()));
  const fields = withoutLeftovers(sent, station);
  const [first = '', ...rest] = fields;
  if (fields.every(isFiller) || isMachineText(fields)) return null;
  if (rest.length > 0 && !isSlogan(fields, station)) {
    return { artist: first, title: rest.join(SEPARATOR), rawTitle: fields.join(SEPARATOR) };
  }
  const said = rest.filter((field) => !isFiller(field) && !isMachineText([field]));
  return { rawTitle: [first, ...said].join(SEPARATOR) };
}

/** One kind can hide another, as in "Radio X - Unknown - 03 - Artist - Title". */
function withoutLeftovers(sent: string[], station?: NamedStation, rounds = 3): string[] {
  const fields = withoutUnknowns(withoutTrackNumbers(withoutStation(sent, station)));
  const isClean = fields.length === sent.length || rounds === 1;
  return isClean ? fields : withoutLeftovers(fields, station, rounds - 1);
}
