import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const app = join(__dirname, '..');
const run = (args) =>
  execFileSync(process.execPath, args, {
    cwd: app,
    encoding: 'utf8',
    stdio: 'pipe',
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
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
    // Any of these would otherwise make the window anew, and stop the sound.
    expect(application.activity[0].$['android:configChanges'].split('|')).toEqual(
      expect.arrayContaining(['fontScale', 'density', 'locale', 'layoutDirection', 'uiMode']),
    );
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

test('the native project links the module that the sink listens with', () => {
  const platform = process.env.EXPO_OS;
  const command = [require.resolve('expo/bin/autolinking'), 'react-native-config'];
  const { dependencies } = JSON.parse(run([...command, '--platform', platform, '--json']));
  expect(dependencies['react-native-tcp-socket'].platforms[platform]).toMatchObject(
    platform === 'android'
      ? { packageInstance: 'new TcpSocketPackage()' }
      : { podspecPath: expect.stringMatching(/tcp-socket\.podspec$/) },
  );
});
