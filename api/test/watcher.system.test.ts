import { test } from 'node:test';
import { startIcecast } from '@greek-radio/standin/icecast';
import { eventually, stationAt } from './support/test-backend';
import { watching } from './support/watching';

test('reads a real Icecast server, also after its restart', async (t) => {
  const icecast = await startIcecast();
  t.after(() => icecast.close());
  await icecast.setTitle('Μητροπάνος - Ρόζα');
  const stations = [stationAt('mp3', icecast.mp3Url), stationAt('aac', icecast.aacUrl)];
  const backend = await watching(t, stations, { othersEveryMs: 1000 });
  const shows = (title: string) =>
    eventually(async () => (await backend.nowPlaying('ids=mp3'))?.title === title);

  await eventually(async () => (await backend.ask('playing=roza')).length === 2);
  await icecast.setTitle("Ρόκκος - Σ' αγαπώ");
  await shows("Σ' αγαπώ");

  await icecast.stop();
  await icecast.start();
  await icecast.setTitle('Καρράς - Γιατί; Πες μου');
  await shows('Γιατί; Πες μου');
});
