import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const app = join(__dirname, '..');
const run = (args, env) =>
  execFileSync(process.execPath, args, {
    cwd: app,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
const generated = () =>
  JSON.parse(run([require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json']))
    ._internal.modResults;

const EXPECTATIONS = {
  android({
    android: {
      manifest: { manifest },
    },
  }) {
    const granted = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(granted.sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    const [application] = manifest.application;
    expect(application.$['android:usesCleartextTraffic']).toBe('true');
    expect(application.service.map(({ $ }) => $['android:foregroundServiceType'])).toEqual([
      'mediaPlayback',
    ]);
  },
  ios({ ios: { infoPlist } }) {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
    // Any other key beside it would make iOS ignore this one.
    expect(infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: true });
    // The local-network text is the development client's, which a release build strips.
    expect(
      Object.keys(infoPlist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key)),
    ).toEqual(['NSMicrophoneUsageDescription']);
  },
};

test('the native project has background audio, plain http and no needless permission', () => {
  EXPECTATIONS[process.env.EXPO_OS](generated());
});

test("a release build fails without the backend's address", () => {
  const build = `require('./metro.config').transformer.getTransformOptions([], { dev: false, platform: '${process.env.EXPO_OS}' })`;
  expect(() => run(['-e', build])).toThrow('needs EXPO_PUBLIC_API_URL');
  expect(() => run(['-e', build], { EXPO_PUBLIC_API_URL: 'https://radio.example' })).not.toThrow();
});
