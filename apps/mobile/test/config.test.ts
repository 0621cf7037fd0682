import { spawnSync } from 'node:child_process';
import { Platform } from 'react-native';

function expo(command, env = {}) {
  return spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...command.split(' ')], {
    encoding: 'utf8',
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
  });
}

const nativeFiles = {
  ios({ infoPlist }) {
    expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toBeDefined();
    expect(
      Object.keys(infoPlist)
        .filter((key) => key.endsWith('UsageDescription'))
        .sort(),
    ).toEqual(['NSLocationWhenInUseUsageDescription', 'NSMotionUsageDescription']);
  },
  android({ manifest: { manifest } }) {
    const asked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');
    expect(asked.map(({ $ }) => $['android:name']).sort()).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.INTERNET',
    ]);
  },
};

test('the native project declares what the store needs, and asks for no more', () => {
  const { stdout } = expo('config --type introspect --json');
  nativeFiles[Platform.OS](JSON.parse(stdout)._internal.modResults[Platform.OS]);
});

test('a release fails to build without an HTTPS server', () => {
  const builds = [
    expo(`export --platform ${Platform.OS}`),
    // What Xcode and Gradle run.
    expo(`export:embed --platform ${Platform.OS} --dev false --bundle-output dist/bundle.js`, {
      EXPO_PUBLIC_API_URL: 'http://api.example.com',
    }),
  ];
  for (const { status, stderr } of builds) {
    expect(stderr).toContain('A release build needs EXPO_PUBLIC_API_URL');
    expect(status).toBe(1);
  }
});
