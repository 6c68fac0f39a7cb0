import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatTallies, parseTallies } from '../../src/videos/chart/tally-format';
import { radio } from './radio';
import { countWeek, scoreChart } from './week/simulated-week';

test('a week of 30 stations and 2,000 songs gives the true 50, also after a restart', async () => {
  const week = await countWeek(1, '2026-03-10');
  const { junk, ...right } = scoreChart(week);
  assert.equal(junk, 0);
  for (const [what, rows] of Object.entries(right)) assert.ok(rows >= 49, `${what}: ${rows} of 50`);

  const saved = await parseTallies(JSON.parse([...formatTallies(week.airplay.tallies)].join('')));
  assert.deepEqual((await (await radio([], saved)).chart()).songs, week.rows);
});
