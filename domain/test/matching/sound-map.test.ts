import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { Likeness, likeness } from '../../src/matching/likeness';
import { READING_RULES } from '../../src/matching/reading-rules';
import { SoundMap } from '../../src/matching/sound-map';
import { Spelling } from '../../src/matching/spelling';

/** Every two spellings that some rule reads alike. */
const alike = READING_RULES.flatMap(([ours, sounds]) =>
  READING_RULES.filter(([, others]) => sounds & others).flatMap(([theirs]) =>
    ours.split(' ').flatMap((one) => theirs.split(' ').map((other) => [one, other])),
  ),
);

test('its short cut loses no spelling that the reading rules allow', () => {
  let matches = 0;
  const parts = fc.array(fc.constantFrom(...alike, [' ', '']), { minLength: 1, maxLength: 5 });
  const agrees = fc.property(parts, (pairs) => {
    const [one = '', other = ''] = [0, 1].map((side) => pairs.map((pair) => pair[side]).join(''));
    const map = new SoundMap<true>();
    map.add(one, true);
    const soundsAlike = likeness(new Spelling(other), new Spelling(one)) >= Likeness.soundsAlike;
    if (soundsAlike) matches += 1;
    return (map.get(other) ?? false) === soundsAlike;
  });
  fc.assert(agrees, { seed: 1, numRuns: 20_000 });
  assert.ok(matches > 2000);
});
