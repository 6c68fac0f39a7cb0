import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { parseIcyMetadata } from '../../src/stream/icy-metadata';
import cases from '../cases/title-noise.json';

describe('model-labelled noisy blocks', () => {
  for (const { kind, preview, metadataHex, station, country, artist, title, text } of cases) {
    test(`${kind}: ${JSON.stringify(preview)}`, () => {
      const song = artist && { artist, title, rawTitle: `${artist} - ${title}` };
      assert.deepEqual(
        parseIcyMetadata(Buffer.from(metadataHex, 'hex'), { name: station, country }),
        song ?? (text ? { rawTitle: text } : null),
      );
    });
  }
});
