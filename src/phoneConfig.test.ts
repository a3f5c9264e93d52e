import { execSync } from 'node:child_process';

test('the phone builds ask only for contacts, internet and vibration, with no backup or Face ID', () => {
  const { ios, android } = JSON.parse(
    execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
  )._internal.modResults;
  const { application, 'uses-permission': permissions } =
    android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').pop());

  expect(asked.sort()).toEqual([
    'INTERNET',
    'READ_CONTACTS',
    'VIBRATE',
    'WRITE_CONTACTS',
  ]);
  expect(application[0].$['android:allowBackup']).toBe('false');
  expect(ios.infoPlist.NSContactsUsageDescription).toContain(
    'names of the contacts',
  );
  expect(ios.infoPlist.NSFaceIDUsageDescription).toBeUndefined();
});
