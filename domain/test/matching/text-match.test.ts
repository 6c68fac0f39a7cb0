import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { SearchIndex } from '../../src/matching/search-index';
import { matchScore, prepareQuery, prepareText } from '../../src/matching/text-match';
import moreCases from '../cases/song-match-more.json';
import cases from '../cases/song-match.json';

const score = (query: string, text: string): number =>
  matchScore(prepareQuery(query), prepareText(text));
const wrongAnswers = (labelled: typeof cases): string[] =>
  labelled
    .filter(({ query, text, match }) => score(query, text) > 0 !== match)
    .map(({ query }) => query);

test('every model-labelled case is answered rightly', () => {
  assert.deepEqual(wrongAnswers(cases), []);
});

test('of the further cases, only "y" for ψ and "p" for ρ are missed', () => {
  assert.deepEqual(wrongAnswers(moreCases), ['yuxh', 'kapdia']);
});

test('the index agrees with the plain match on every case', () => {
  for (const { query, text } of [...cases, ...moreCases]) {
    const found = new SearchIndex([text], (item) => [item]).search(query);
    assert.equal(found.length > 0, score(query, text) > 0, `${query} in ${text}`);
  }
});

test('a whole word beats a start, and the same spelling beats the same sound', () => {
  const scores = ['Ρόδος', 'FM Ρόδος', 'Rodos', 'Ροδόσταμο', 'Rodostamo'].map((text) =>
    score('ροδος', text),
  );
  assert.deepEqual(
    scores,
    [...new Set(scores)].sort((a, b) => b - a),
  );
  assert.ok(!scores.includes(0));
});

test('a query with no letters or digits matches nothing', () => {
  for (const query of ['', '  ', '-', '.*', '♥']) assert.equal(score(query, 'A - B .* ♥'), 0);
});

test('other alphabets match by their letters', () => {
  assert.ok(score('европа', 'Европа Плюс'));
  assert.equal(score('европа', 'Ретро FM'), 0);
});

test('any text finds itself', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 12 }), (text) => {
      fc.pre(prepareQuery(text).terms.length > 0);
      return score(text, text) > 0;
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('spellings with very many readings, and huge input, still get an answer', () => {
  for (const letters of ['s', 'ou', 'ei', 'gk', 'x', 'αι']) {
    const word = letters.repeat(55 / letters.length);
    assert.equal(score(`${word}z`, `${word}l `.repeat(10)), 0);
  }
  assert.equal(score('b '.repeat(100_000), 'a'.repeat(1_000_000)), 0);
});
