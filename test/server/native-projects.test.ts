import { execFile } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { AndroidConfig } from 'expo/config-plugins';

import { TONE_SECONDS } from '@/device/sounder';

const ROOT = path.join(__dirname, '../..');
const MAIN = 'android/app/src/main';
const TONES = Object.keys(TONE_SECONDS);

let project;
let manifest;
let application;

const has = (file) => existsSync(path.join(project, file));
const read = (file) => readFileSync(path.join(project, file), 'utf8');
const networkConfig = (sourceSet) =>
  read(`android/app/src/${sourceSet}/res/xml/network_security_config.xml`);

beforeAll(async () => {
  project = mkdtempSync(path.join(tmpdir(), 'domelight-prebuild-'));
  for (const source of ['app.config.ts', 'package.json', 'plugins', 'assets']) {
    cpSync(path.join(ROOT, source), path.join(project, source), { recursive: true });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(project, 'node_modules'));

  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'],
    { cwd: project, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' } },
  );

  const file = path.join(project, MAIN, 'AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file));
  [application] = manifest.application;
});

afterAll(() => rmSync(project, { recursive: true }));

describe('the Android project', () => {
  const service = () =>
    application.service.find(({ $ }) => $['android:name'].endsWith('.RNBackgroundActionsTask'));

  test('gives the standby service a type with no time limit, and says what it is for', () => {
    expect(service().$['android:foregroundServiceType']).toBe('specialUse');
    expect(service().property[0].$).toEqual({
      'android:name': 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE',
      'android:value': expect.stringContaining('emergency calls'),
    });
  });

  test('keeps the standby service when the app is swiped away', () => {
    expect(service().$['android:stopWithTask']).toBe('false');
  });

  test('asks for the permissions that ringing and unlocking need, and no others', () => {
    const asked = manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

    expect(asked.sort()).toEqual([
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test.each(TONES)('holds the %s tone', (tone) => {
    expect(has(`${MAIN}/res/raw/${tone}.wav`)).toBe(true);
  });

  test('holds the notification icon', () => {
    expect(has(`${MAIN}/res/drawable-xxhdpi/notification_icon.png`)).toBe(true);
  });

  test('is left out of backups', () => {
    expect(application.$['android:allowBackup']).toBe('false');
  });

  test('speaks HTTPS only when released', () => {
    expect(application.$['android:networkSecurityConfig']).toBe('@xml/network_security_config');
    expect(networkConfig('main')).toContain('cleartextTrafficPermitted="false"');
  });

  test('trusts a CA installed on the phone', () => {
    expect(networkConfig('main')).toContain('<certificates src="user" />');
  });

  test.each(['debug', 'debugOptimized'])('lets a %s build reach Metro over HTTP', (sourceSet) => {
    expect(networkConfig(sourceSet)).toContain('cleartextTrafficPermitted="true"');
  });
});

describe('the iOS project', () => {
  const infoPlist = () => read('ios/Domelight/Info.plist');

  test.each(TONES)('bundles the %s tone', (tone) => {
    expect(has(`ios/Domelight/${tone}.wav`)).toBe(true);
    expect(read('ios/Domelight.xcodeproj/project.pbxproj')).toContain(`${tone}.wav in Resources`);
  });

  test.each(['NSLocalNetworkUsageDescription', 'NSFaceIDUsageDescription'])(
    'gives its own reason in %s',
    (key) => {
      expect(infoPlist()).toMatch(new RegExp(`<key>${key}</key>\\s*<string>Domelight `));
    },
  );

  test('keeps App Transport Security on', () => {
    expect(infoPlist()).toMatch(/<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
  });

  test('claims no background mode', () => {
    expect(infoPlist()).not.toContain('UIBackgroundModes');
  });

  test("is entitled to time-sensitive notifications, and not to Apple's push service", () => {
    const keys = read('ios/Domelight/Domelight.entitlements').match(/(?<=<key>)[^<]+/g);
    expect(keys).toEqual(['com.apple.developer.usernotifications.time-sensitive']);
  });
});
