import { UsageLog } from '@/core/usage/usage-log';
import { openUserDatabase } from '@/core/platform/storage/user-database';
import { setNetwork } from '../support/fake-netinfo';
import { eventually, lockPhone, sleep, unlockPhone } from '../support/phone';
import { startServers } from '../support/servers';
import { startServices } from '../support/start-services';

async function start() {
  const { standins } = await startServers({
    stations: { a: { title: 'A - B' }, b: {} },
    env: { WATCH_MAX_KBPS: '0' },
  });
  const app = await startServices();
  const log = new UsageLog(openUserDatabase());
  return {
    ...app,
    standins,
    session: () => app.sessionMeter.store.getState().session,
    isNoticeShown: () => app.mobileDataNotice.store.getState().isShown,
    async play(id) {
      app.tap(id);
      await eventually(() => expect(app.phase()).toBe('playing'));
    },
    /** What another run of the app would find. */
    async saved(network, kind = 'stream') {
      const totals = await log.totals('2027-01-01');
      return totals.find((total) => total.network === network && total.kind === kind)?.allTime ?? 0;
    },
  };
}

test('a handover while locked counts as mobile, is saved with no timer, and is told on unlocking', async () => {
  const app = await start();
  await app.play('a');
  lockPhone();
  setNetwork('cellular');
  await eventually(async () => expect(await app.saved('cellular')).toBeGreaterThan(0));
  const onWifi = await app.saved('wifi');
  expect(app.isNoticeShown()).toBe(false);

  unlockPhone();
  expect(app.isNoticeShown()).toBe(true);
  await sleep(1000);
  app.playback.pause();
  await app.usageCounter.save();
  expect(await app.saved('wifi')).toBe(onWifi);
});

test('the notice needs listening, cellular and the setting, and comes once in a run', async () => {
  const app = await start();
  setNetwork('cellular');
  expect(app.isNoticeShown()).toBe(false);
  app.settings.set('mobileDataWarning', false);
  await app.play('a');
  expect(app.isNoticeShown()).toBe(false);
  app.settings.set('mobileDataWarning', true);
  expect(app.isNoticeShown()).toBe(true);

  setNetwork('wifi');
  expect(app.isNoticeShown()).toBe(false);
  setNetwork('cellular');
  await app.play('b');
  expect(app.isNoticeShown()).toBe(false);
});

test('a session outlasts a pause, which downloads nothing, and ends with its station', async () => {
  const app = await start();
  await app.play('a');
  await eventually(() => expect(app.titles.store.getState().track).toBeTruthy());
  app.traffic.emit('recording', 1000);
  app.playback.pause();
  await eventually(() => expect(app.standins.a.requests.some(({ open }) => open)).toBe(false));
  const paused = app.session();
  expect(paused).toMatchObject({ stationId: 'a', listId: 'top', state: 'paused' });
  await sleep(1500);
  expect(app.session()).toEqual(paused);
  const kinds = ['stream', 'title', 'recording'];
  const [stream, title, recording] = await Promise.all(
    kinds.map((kind) => app.saved('wifi', kind)),
  );
  expect([stream + title + recording, recording]).toEqual([paused.bytes, 1000]);

  app.playback.resume();
  expect(app.session()).toEqual({ ...paused, state: 'buffering' });
  app.playback.next();
  expect(app.session()).toMatchObject({ stationId: 'b', bytes: 0 });
  app.playback.stop();
  expect(app.session()).toBeUndefined();
});
