import assert from 'node:assert/strict';
import { test } from 'node:test';
import { SearchIndex } from '../../src/matching/search-index';

const ITEMS = [
  ['Δρόμος 89.8', 'Αθήνα', 'rock'],
  ['Rockabilly Radio', 'Βόλος', 'oldies'],
  ['Red Rock', 'Πάτρα', 'pop'],
  ['Rock FM', 'Αθήνα', 'rock'],
  ['Rock 101', 'Χανιά', 'rock'],
];
const newIndex = () => new SearchIndex(ITEMS, (item) => item);
const names = (found: string[][]) => found.map(([name]) => name);

test('the best match comes first, and equal ones keep their order', () => {
  assert.deepEqual(names(newIndex().search('rock')), [
    'Rock FM',
    'Rock 101',
    'Red Rock',
    'Δρόμος 89.8',
    'Rockabilly Radio',
  ]);
});

test('the limit keeps the best', () => {
  assert.deepEqual(names(newIndex().search('rock', 1)), ['Rock FM']);
});

test('words may match in different fields, and all must match', () => {
  assert.deepEqual(names(newIndex().search('athina dromos')), ['Δρόμος 89.8']);
  assert.deepEqual(newIndex().search('volos dromos'), []);
  assert.deepEqual(newIndex().search(' '), []);
});

test('an index is built in slices, and a search finishes what is left', () => {
  let read = 0;
  const index = new SearchIndex(ITEMS, (item) => ((read += 1), item));
  assert.equal(read, 0);
  assert.equal(index.build(2), false);
  assert.equal(read, 2);
  assert.deepEqual(names(index.search('hania')), ['Rock 101']);
  assert.equal(index.build(2), true);
  assert.equal(read, ITEMS.length);
});
