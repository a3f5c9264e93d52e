import { execSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const { ios, android } = config._internal.modResults;

test('Android asks only for contacts, internet and vibration, and has no backup', () => {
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
});

test('iOS explains only contacts, in English and Korean', () => {
  const explanationIn = (language) =>
    JSON.parse(readFileSync(config.locales[language], 'utf8')).ios
      .NSContactsUsageDescription;

  expect(
    Object.keys(ios.infoPlist).filter((key) =>
      key.endsWith('UsageDescription'),
    ),
  ).toEqual(['NSContactsUsageDescription']);
  expect(ios.infoPlist.NSContactsUsageDescription).toBe(explanationIn('en'));
  for (const use of ['names of the contacts', 'adds contacts', 'phone numbers'])
    expect(explanationIn('en')).toContain(use);
  for (const use of ['연락처의 이름', '연락처를 추가', '전화번호'])
    expect(explanationIn('ko')).toContain(use);
});

test('iOS has a scene, without which a build from Xcode 27 crashes at launch', () => {
  expect(
    ios.infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication,
  ).toEqual([
    expect.objectContaining({ UISceneDelegateClassName: expect.any(String) }),
  ]);
});

test('autolinking finds the ContactRows module, and its class where it is said to be', () => {
  const { modules } = JSON.parse(
    execSync('npx expo-modules-autolinking resolve --platform android --json'),
  );
  const [{ sourceDir, modules: classes }] = modules.find(
    ({ packageName }) => packageName === 'contact-rows',
  ).projects;
  const path = classes[0].classifier.split('.');
  const source = readFileSync(
    `${sourceDir}/src/main/java/${path.join('/')}.kt`,
    'utf8',
  );
  expect(source).toContain(`class ${path.pop()} : Module()`);
  expect(source).toContain(`package ${path.join('.')}\n`);
  expect(source).toContain('Name("ContactRows")');
});

test('both phones keep the light look in dark mode', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Light');
  expect(
    android.strings.resources.string.find(
      ({ $ }) => $.name === 'expo_system_ui_user_interface_style',
    )?._,
  ).toBe('light');
});

test('the app has its own name, ids, icons and splash', () => {
  const [, splash] = config.plugins.find(
    ([name]) => name === 'expo-splash-screen',
  );
  const { foregroundImage, monochromeImage } = config.android.adaptiveIcon;

  expect(ios.infoPlist.CFBundleDisplayName).toBe('Contact Name Formatter');
  expect(config.ios.bundleIdentifier).toBe('app.contactnameformatter');
  expect(config.android.package).toBe('app.contactnameformatter');
  expect(
    [config.icon, foregroundImage, monochromeImage, splash.image].filter(
      existsSync,
    ),
  ).toHaveLength(4);
});
