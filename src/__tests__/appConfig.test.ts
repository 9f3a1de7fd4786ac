import { execFileSync } from 'node:child_process';

import en from '../../locales/en.json';
import es from '../../locales/es.json';

const { android, ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], { encoding: 'utf8' }),
)._internal.modResults;

it('declares only the Android permissions in use', () => {
  const permissionNames = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  expect(permissionNames.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
  ]);
});

it('keeps the Android activity when the system font size changes', () => {
  const [activity] = android.manifest.manifest.application[0].activity;

  expect(activity.$['android:configChanges'].split('|')).toContain('fontScale');
});

it('explains each iOS permission in English and Spanish', () => {
  // expo-dev-client adds the local network description for development builds.
  const descriptions = Object.entries(ios.infoPlist).filter(
    ([key]) => key.endsWith('UsageDescription') && key !== 'NSLocalNetworkUsageDescription',
  );

  expect(Object.fromEntries(descriptions)).toEqual(en.ios);
  expect(Object.keys(es.ios)).toEqual(Object.keys(en.ios));
});

it('requests no iOS entitlement or background mode', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});

it("uses the app's own Android backup rules", () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});
