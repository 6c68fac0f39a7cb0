import { FrameReader } from '@greek-radio/domain/stream/frame-reader';
import { settle, SimulatedPhone } from './simulated-phone';

/** Does `work` once for each step at which the app can be killed, and checks the next start. */
async function killAtEveryStep(prepare, work, check) {
  const phone = new SimulatedPhone();
  for (let step = 0; ; step++) {
    await (await phone.database).runAsync('DELETE FROM recordings');
    phone.files.clear();
    await phone.launch();
    await prepare(phone);
    phone.killAt = phone.steps + step;
    await work(phone);
    const { isKilled } = phone;
    const written = [...phone.files.keys()].map(phone.bytesOf).filter(({ length }) => length > 0);

    // The start that mends it is killed once too.
    phone.killAt = phone.steps + (step % 2);
    void phone.launch();
    await settle();
    phone.killAt = Infinity;
    await phone.launch();

    const rows = await phone.rows();
    expect(rows.map(({ filePath }) => filePath)).toEqual([...phone.files.keys()]);
    expect(rows.map(({ id, state }) => [id, state])).toEqual(
      phone.entries.map(({ id }) => [id, 'saved']),
    );
    check(phone, written, step);
    if (!isKilled) return step;
  }
}

async function recordSevenSeconds(phone) {
  await phone.record();
  await phone.pass(7);
  await phone.stop();
}

test('a broadcast keeps every byte that was written, with its true length', async () => {
  const steps = await killAtEveryStep(settle, recordSevenSeconds, (phone, written) => {
    expect(phone.entries).toHaveLength(written.length);
    for (const { filePath, durationSec, sizeBytes } of phone.entries) {
      const frames = new FrameReader();
      frames.push(written[0]);
      expect(phone.bytesOf(filePath).equals(written[0])).toBe(true);
      expect([durationSec, sizeBytes]).toEqual([Math.round(frames.seconds), written[0].length]);
    }
  });
  expect(steps).toBeGreaterThanOrEqual(7);
});

test('a voice message is either whole or not listed', async () => {
  async function save({ recordings, folder }) {
    const details = { kind: 'voice', title: 'Γεια', extension: 'm4a', durationSec: 9 };
    const begun = await recordings.begin(details);
    await folder.adopt('file:///cache/take.m4a', begun.filePath);
    await recordings.finish(begun, 9);
  }
  const work = (phone) => Promise.race([save(phone), settle()]);
  await killAtEveryStep(settle, work, (phone, written) =>
    expect(phone.entries).toMatchObject(written.map(() => ({ title: 'Γεια', durationSec: 9 }))),
  );
});

test('a delete either has not begun or is finished', async () => {
  const work = (phone) => Promise.race([phone.recordings.remove(phone.entries[0]), settle()]);
  await killAtEveryStep(recordSevenSeconds, work, (phone, _written, step) =>
    expect(phone.entries).toHaveLength(step === 0 ? 1 : 0),
  );
});
