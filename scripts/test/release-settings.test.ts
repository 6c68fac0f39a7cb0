import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { describe, it } from 'node:test';

const { transformer } = createRequire(import.meta.url)('../../app/metro.config.js');

function bundle(platform, dev, apiUrl, teamEmail) {
  Object.assign(process.env, { EXPO_PUBLIC_API_URL: apiUrl, EXPO_PUBLIC_TEAM_EMAIL: teamEmail });
  return transformer.getTransformOptions([], { platform, dev });
}

describe("a build's settings", () => {
  for (const platform of ['android', 'ios']) {
    it(`stop a release for ${platform}, which names each that is missing or wrong`, async () => {
      for (const address of ['', ' ', 'team']) {
        await assert.rejects(
          bundle(platform, false, 'https://radio.example', address),
          ({ message }) => /EXPO_PUBLIC_TEAM_EMAIL/.test(message) && !/API_URL/.test(message),
        );
      }
      await assert.rejects(bundle(platform, false, 'radio.example', ''), /API_URL.*TEAM_EMAIL/s);
      await bundle(platform, false, 'https://radio.example', 'team@ράδιο.ελ');
    });
  }

  it('are not needed in development, or by the demo', async () => {
    await assert.doesNotReject(bundle('android', true, '', ''));
    await assert.doesNotReject(bundle('web', false, '', ''));
  });
});
