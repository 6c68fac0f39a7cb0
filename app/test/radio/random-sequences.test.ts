import { wantsSound } from '@/core/radio/playback-state';
import { simulateRadio, station } from './simulated-radio';

const STATIONS = [
  station('a'),
  station('b', { alternateStreams: [{ url: 'http://b.example/light', bitrateKbps: 48 }] }),
  station('c', { streamUrl: 'http://c.example/listen.pls' }),
];
const addressesOf = (s) => [s.streamUrl, ...(s.alternateStreams ?? []).map(({ url }) => url)];

function seededPicker(seed) {
  let state = seed;
  return (choices) => {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return choices[Math.floor((state / 2 ** 32) * choices.length)];
  };
}

const ACTIONS = [
  (radio, pick) => radio.tap(pick(STATIONS).id),
  (radio, pick) => radio.tap(pick(STATIONS).id),
  (radio, pick) => radio.playback[pick(['toggle', 'next', 'previous', 'pause', 'stop'])](),
  (radio, pick) =>
    radio.health.set(pick(STATIONS.flatMap(addressesOf)), pick(['ok', 'refuses', 'hangs'])),
  (radio) => radio.drop(),
  (radio, pick) => radio.setNetwork(pick(['up', 'up', 'down', 'tunnel'])),
  (radio) => radio.handOver(),
  (radio, pick) => {
    radio.quality = pick(['high', 'low']);
    radio.playback.noteNewQuality();
  },
  (radio) => {
    radio.system = { stream: 'interrupted', waiting: 'interrupted', parked: 'resumed' }[
      radio.content
    ];
  },
];

/** Throws plain errors: `expect` would take most of the run's time. */
function checkInvariants(radio) {
  const { phase, station: current, retry } = radio.state;
  const broken = {
    'another station is connected':
      radio.stream && !(current && addressesOf(current).includes(radio.stream.url)),
    'a connection outlived the wish for sound':
      !wantsSound(phase) && (radio.stream || radio.openRequests.size > 0),
    'side requests pile up': radio.openRequests.size > 2,
    'nothing would tick with the screen off':
      wantsSound(phase) && phase !== 'playing' && !radio.hasTicks,
    'it plays with no stream': phase === 'playing' && !radio.stream,
    'the retry count is wrong': phase === 'retrying' ? retry < 1 || retry > 3 : retry !== 0,
  };
  const fault = Object.keys(broken).find((name) => broken[name]);
  if (fault) throw new Error(`${fault} (${phase})`);
}

async function runSequence(seed) {
  const pick = seededPicker(seed);
  const radio = simulateRadio(STATIONS);
  for (let step = 0; step < 16; step++) {
    pick(ACTIONS)(radio, pick);
    checkInvariants(radio);
    await radio.pass(pick([0, 0, 500, 1000, 3000, 9000]), 500);
    checkInvariants(radio);
  }

  // Once the faults clear it settles by itself, and from wherever it rests one tap gives sound.
  radio.health.clear();
  radio.setNetwork('up');
  await radio.pass(42_000, 500);
  const settled = radio.state.phase;
  if (wantsSound(settled) && settled !== 'playing') throw new Error(`stuck in ${settled}`);
  if (settled === 'idle') radio.tap('a');
  else if (settled !== 'playing') radio.playback.toggle();
  await radio.pass(2000, 500);
  if (radio.state.phase !== 'playing') throw new Error(`no way out of ${settled}`);
  radio.playback.stop();
  checkInvariants(radio);
  return settled;
}

test('10,000 random sequences: one station at most, no leak, and always a way out', async () => {
  const endings = new Set();
  for (let seed = 1; seed <= 10_000; seed++) {
    endings.add(
      await runSequence(Math.imul(seed, 2_654_435_761)).catch((error) => {
        throw new Error(`Sequence ${seed}: ${error.message}`);
      }),
    );
  }
  expect([...endings]).toEqual(
    expect.arrayContaining(['playing', 'paused', 'idle', 'unavailable']),
  );
}, 120_000);
