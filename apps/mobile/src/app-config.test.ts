import { spawnSync } from 'node:child_process';
import { globSync, readFileSync } from 'node:fs';
import path from 'node:path';
import english from '../locales/en.json';
import spanish from '../locales/es.json';

const EXPO_CLI = require.resolve('expo/bin/cli');
const MODULES_DIRECTORY = path.join(__dirname, '../../../node_modules');

function runNode(nodeArguments, environment) {
  return spawnSync(process.execPath, nodeArguments, {
    cwd: path.join(__dirname, '..'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    encoding: 'utf8',
  });
}

describe('the API address', () => {
  it.each(['http://wallet.example', 'http://192.168.1.20:4000'])('fails a release export if it is %s', (apiUrl) => {
    const { stderr } = runNode([EXPO_CLI, 'export', '--output-dir', 'dist/rejected'], { EXPO_PUBLIC_API_URL: apiUrl });

    expect(stderr).toContain(`EXPO_PUBLIC_API_URL=${apiUrl} must start with https://`);
  });

  it.each(['test', 'staging'])('must be HTTPS with NODE_ENV=%s', (nodeEnv) => {
    const environment = { NODE_ENV: nodeEnv, EXPO_PUBLIC_API_URL: 'http://192.168.1.20:4000' };

    expect(runNode(['--eval', 'require("./app.config.js")()'], environment).stderr).toContain(
      'must start with https://',
    );
  });

  it.each([
    { EXPO_PUBLIC_API_URL: 'http://192.168.1.20:4000' },
    { NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://wallet.example' },
    { NODE_ENV: 'production' },
    { NODE_ENV: 'development', EXPO_PUBLIC_API_URL: 'http://192.168.1.20:4000' },
  ])('is accepted with %j', (environment) => {
    expect(runNode(['--eval', 'require("./app.config.js")()'], environment).status).toBe(0);
  });
});

describe('the generated native configuration', () => {
  const LINK_SCHEMES = ['bitcoindollarwallet', 'bitcoin', 'lightning', 'lnurlp', 'lnurlw'];
  let config;
  let infoPlist;
  let manifest;

  beforeAll(() => {
    config = JSON.parse(runNode([EXPO_CLI, 'config', '--type', 'introspect', '--json']).stdout);
    infoPlist = config._internal.modResults.ios.infoPlist;
    manifest = config._internal.modResults.android.manifest.manifest;
  });

  describe('for iOS', () => {
    function getUsageTexts() {
      return Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')));
    }

    it('asks only for the needed permissions', () => {
      expect(Object.keys(getUsageTexts()).sort()).toEqual([
        'NSCameraUsageDescription',
        'NSContactsUsageDescription',
        'NSFaceIDUsageDescription',
        'NSLocationWhenInUseUsageDescription',
        'NSPhotoLibraryUsageDescription',
      ]);
    });

    it('explains each permission with the English text', () => {
      expect(getUsageTexts()).toEqual(english.ios);
    });

    it('has a Spanish translation of each explanation', () => {
      const untranslatedKeys = Object.keys(english.ios).filter(
        (key) => !spanish.ios[key] || spanish.ios[key] === english.ios[key],
      );

      expect(config.locales.es).toBe('./locales/es.json');
      expect(untranslatedKeys).toEqual([]);
    });

    it('opens the link schemes', () => {
      const schemes = infoPlist.CFBundleURLTypes.flatMap((urlType) => urlType.CFBundleURLSchemes);

      expect(schemes).toEqual([...LINK_SCHEMES, config.ios.bundleIdentifier]);
    });

    it('excludes the app’s storage from backups', () => {
      expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
    });

    it('blocks plain HTTP to the internet', () => {
      expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
    });
  });

  describe('for Android', () => {
    /** Gradle merges these into the app's manifest, so Expo's introspection does not show them. */
    function listLibraryPermissions() {
      return globSync('{*,@*/*}/android/src/main/AndroidManifest.xml', { cwd: MODULES_DIRECTORY }).flatMap((file) => {
        const xml = readFileSync(path.join(MODULES_DIRECTORY, file), 'utf8');
        return [...xml.matchAll(/<uses-permission\s[^>]*android:name="(.+?)"/g)].map(([, name]) => name);
      });
    }

    function listMergedPermissions() {
      const entries = manifest['uses-permission'].map((element) => element.$);
      const names = new Set([...listLibraryPermissions(), ...entries.map((entry) => entry['android:name'])]);
      entries
        .filter((entry) => entry['tools:node'] === 'remove')
        .forEach((entry) => names.delete(entry['android:name']));
      return [...names].map((name) => name.replace('android.permission.', '')).sort();
    }

    it('asks only for the needed permissions', () => {
      expect(listMergedPermissions()).toEqual([
        'ACCESS_COARSE_LOCATION',
        'ACCESS_FINE_LOCATION',
        'ACCESS_NETWORK_STATE',
        'CAMERA',
        // expo-screen-capture registers a screenshot callback at start, which requires this.
        'DETECT_SCREEN_CAPTURE',
        'INTERNET',
        'POST_NOTIFICATIONS',
        'READ_CONTACTS',
        'USE_BIOMETRIC',
        'USE_FINGERPRINT',
        'VIBRATE',
        // expo-image-picker does not open the camera without this on Android 9 and earlier.
        'WRITE_EXTERNAL_STORAGE',
      ]);
    });

    it('opens the link schemes', () => {
      const intentFilters = manifest.application[0].activity.flatMap((activity) => activity['intent-filter'] ?? []);
      const schemes = intentFilters.flatMap(({ data = [] }) => data.map((element) => element.$['android:scheme']));

      expect(schemes).toEqual(LINK_SCHEMES);
    });

    it('has backups off', () => {
      expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });

    it('excludes the app’s storage from a transfer to another phone', () => {
      expect(manifest.application[0].$['android:dataExtractionRules']).toBe('@xml/secure_store_data_extraction_rules');
    });

    it('does not allow plain HTTP', () => {
      expect(manifest.application[0].$).not.toHaveProperty('android:usesCleartextTraffic');
    });
  });
});
