// A real encoding of a signal whose every tenth of a second is numbered, and a real decoder.
import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { decodeSignal, encodeSignal } from '../../../bench/networks/signal-codec';
import { makeSignal, readChords, READINGS_PER_CHORD } from '../../../bench/networks/time-signal';
import { SimulatedPhone } from '../recordings/simulated-phone';

/** Each chord follows the last, and lasts as long as it should. */
async function expectUnbroken(bytes) {
  // A decoder needs its first frames to settle.
  const chords = readChords(await decodeSignal(bytes)).slice(25, -5);
  const lateness = chords.map((chord, n) => n - (chord - chords[0]) * READINGS_PER_CHORD);
  expect(chords.length).toBeGreaterThan(130 * 50);
  expect(Math.max(...lateness) - Math.min(...lateness)).toBeLessThanOrEqual(READINGS_PER_CHORD);
}

test.each(['mp3', 'aac'])(
  '%s decodes with no repeat and no hole across 100 drops, as heard and as recorded',
  async (codec) => {
    const signal = makeSignal(150);
    const frames = new FrameReader().push(
      await encodeSignal(signal, { codec, kbps: 64, hertz: 44_100, channels: 1 }),
    );
    let firstIndex;
    const audio = {
      seconds: frames[0].seconds,
      frame: (index) => Buffer.from(frames[index - (firstIndex ??= index)].bytes),
    };
    const phone = await new SimulatedPhone({ audio }).launch();
    await phone.record();
    for (let drop = 0; drop < 100; drop++) {
      phone.radio.network.cut(drop % 2 ? 'closed' : 'reset');
      await phone.pass(1.2 + (drop % 4) / 10);
    }
    await phone.stop();

    expect([phone.radio.urls.length, phone.radio.gapSeconds]).toEqual([101, expect.closeTo(0)]);
    await expectUnbroken(Buffer.concat(phone.radio.player.heard.map(({ bytes }) => bytes)));
    await expectUnbroken(phone.bytesOf(phone.entries[0].filePath));
  },
);
