import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ProbeResult } from '@greek-radio/domain/stream/probe-stream';
import { AddressChoice } from '../src/watcher/address-choice';
import { WATCH_TIMING } from '../src/watcher/watch-timing';

const titled = (track: ProbeResult['track']): ProbeResult => ({
  format: 'mp3',
  offersTitles: true,
  track,
});
const SONG = titled({ rawTitle: 'A - B', artist: 'A', title: 'B' });
const SLOGAN = titled({ rawTitle: 'All day music' });
const BLANK = titled(null);
const DEAD = undefined;
const { rankedEveryMs, rankedInSearchEveryMs } = WATCH_TIMING;
const TURNS_A_DAY = Math.round(86_400_000 / rankedEveryMs);

/** Gives a function that takes the station's next turns, and lists the addresses probed. */
function stationWith(answers: Record<string, ProbeResult | undefined>) {
  const choice = new AddressChoice(Object.keys(answers), rankedInSearchEveryMs);
  let now = 0;
  return (turns = 1) => {
    const probed: string[] = [];
    for (; turns > 0; turns--, now += rankedEveryMs) {
      if (choice.isResting(now)) continue;
      do {
        probed.push(choice.url);
        choice.take(answers[choice.url], now);
      } while (choice.isInRound);
    }
    return probed;
  };
}

test('an address that names songs wins over a slogan, and is kept through adverts', () => {
  const answers = { main: SLOGAN, blank: BLANK, songs: SONG, spare: SONG };
  const takeTurns = stationWith(answers);
  assert.deepEqual(takeTurns(), ['main', 'blank', 'songs']);
  answers.songs = BLANK;
  assert.deepEqual(takeTurns(3), ['songs', 'songs', 'songs']);
});

test('one failure does not leave a station on an address that names no songs', () => {
  const answers: Record<string, ProbeResult | undefined> = { main: SONG, other: SLOGAN };
  const takeTurns = stationWith(answers);
  takeTurns();
  answers.main = DEAD;
  assert.deepEqual(takeTurns(), ['main', 'other']);
  answers.main = SONG;
  assert.deepEqual(takeTurns(2), ['other', 'main', 'main']);
});

test('a blank station is read at every turn, and no number of addresses costs 1,200 a day', () => {
  for (const count of [0, 1, 2, 10]) {
    for (const others of [DEAD, BLANK]) {
      const alternates = Array.from({ length: count }, (_, n) => [`other${n}`, others]);
      const probed = stationWith({ main: BLANK, ...Object.fromEntries(alternates) })(TURNS_A_DAY);
      assert.equal(probed.filter((url) => url === 'main').length, TURNS_A_DAY);
      assert.ok(probed.length <= 1200, `${probed.length} with ${count} alternates`);
    }
  }
});
