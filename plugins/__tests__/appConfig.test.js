import { execFileSync } from 'node:child_process';
import colors from '@/constants/colors.json';
import packageJson from '@/package.json';

/** The native configuration after every plugin has run, without generating the native projects. */
const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
);
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

const findResource = (resources, name) => resources.find((resource) => resource.$.name === name);

it('has the version of package.json', () => {
  expect(config.version).toBe(packageJson.version);
});

describe('iOS', () => {
  it('has no entitlements', () => {
    expect(ios.entitlements).toEqual({});
  });

  it('asks only for Face ID, in neutral words', () => {
    expect(
      Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription')),
    ).toEqual([['NSFaceIDUsageDescription', 'Morrow uses Face ID to unlock your diary.']]);
  });
});

describe('Android', () => {
  it('declares only permissions that the app uses', () => {
    const permissionNames = manifest['uses-permission']
      .filter((permission) => permission.$['tools:node'] !== 'remove')
      .map((permission) => permission.$['android:name']);

    expect(permissionNames.sort()).toEqual([
      'android.permission.INTERNET',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
      'android.permission.VIBRATE',
    ]);
  });

  it('leaves DETECT_SCREEN_CAPTURE, which expo-screen-capture needs at launch on Android 14', () => {
    expect(config.android.blockedPermissions).not.toContain(
      'android.permission.DETECT_SCREEN_CAPTURE',
    );
  });

  it('disables cloud backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  // Android 12 ignores allowBackup in a device transfer. These rules include only shared preferences.
  it('keeps the database out of a device transfer', () => {
    expect(manifest.application[0].$['android:dataExtractionRules']).toBe(
      '@xml/secure_store_data_extraction_rules',
    );
  });

  it('uses colorAccent in the app theme', () => {
    const appTheme = findResource(android.styles.resources.style, 'AppTheme');

    expect(findResource(appTheme.item, 'colorAccent')._).toBe('@color/colorAccent');
  });

  it.each([
    ['colors', 'colorAccent', colors.light.primary],
    ['colors', 'colorPrimary', colors.light.primary],
    ['colors', 'notification_icon_color', colors.light.primary],
    ['colors', 'splashscreen_background', colors.light.background],
    ['colorsNight', 'colorAccent', colors.dark.primary],
    ['colorsNight', 'splashscreen_background', colors.dark.background],
  ])('matches the colour token in %s/%s', (fileName, colorName, expected) => {
    expect(findResource(android[fileName].resources.color, colorName)._).toBe(expected);
  });
});
