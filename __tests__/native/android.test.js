import { existsSync, readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { manifest, readText, readXml } from './projectFiles';

const RESOURCES = 'android/app/src/main/res';

const { application } = manifest;
const shortName = ({ name }) => name.replace('android.permission.', '');
const granted = manifest['uses-permission']
  .filter(({ node }) => node !== 'remove')
  .map(shortName);

describe('the Android project', () => {
  test('turns backups off', () => {
    expect(application.allowBackup).toBe('false');
  });

  test.each(['cloud-backup', 'device-transfer'])(
    'keeps every kind of storage out of a %s',
    heading => {
      const file = application.dataExtractionRules.replace('@', '');
      const rules = readXml(`${RESOURCES}/${file}.xml`)[
        'data-extraction-rules'
      ];

      expect(rules[heading].exclude).toEqual(
        expect.arrayContaining(
          ['root', 'file', 'database', 'sharedpref', 'external'].map(
            domain => ({ domain, path: '.' }),
          ),
        ),
      );
    },
  );

  test('asks for no access to shared storage, location or contacts', () => {
    expect(granted.join()).not.toMatch(/STORAGE|READ_MEDIA|LOCATION|CONTACTS/);
  });

  test('keeps or removes, by name, each permission that a library brings', () => {
    const brought = Object.keys(dependencies)
      .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter(existsSync)
      .flatMap(path => readXml(path).manifest['uses-permission'] ?? [])
      .map(shortName);

    expect(brought).toContain('READ_EXTERNAL_STORAGE');
    expect(manifest['uses-permission'].map(shortName)).toEqual(
      expect.arrayContaining(brought),
    );
  });

  test('may hold the microphone in the background', () => {
    expect(granted).toEqual(
      expect.arrayContaining([
        'RECORD_AUDIO',
        'FOREGROUND_SERVICE',
        'FOREGROUND_SERVICE_MICROPHONE',
        'POST_NOTIFICATIONS',
      ]),
    );
  });

  test.each([
    ['the scribe', 'expo.modules.audio.service.AudioRecordingService'],
    ['a video visit', 'app.notifee.core.ForegroundService'],
  ])('has a private microphone service for %s', (feature, name) => {
    expect(application.service).toContainEqual(
      expect.objectContaining({
        name,
        exported: 'false',
        foregroundServiceType: 'microphone',
      }),
    );
  });

  test('opens on the single sign-on redirect', () => {
    const links = application.activity['intent-filter'].map(({ data }) => data);

    expect(links).toContainEqual({ scheme: 'chicory', host: 'sign-in' });
  });

  test('leaves plain HTTP to debug builds', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
  });

  test('signs a release with the upload key alone', () => {
    const keys = readText('android/app/build.gradle').match(
      /signingConfigs\.\w+/g,
    );

    expect(keys).toEqual(['signingConfigs.upload']);
  });

  test.each(['mdpi', 'hdpi', 'xhdpi', 'xxhdpi', 'xxxhdpi'])(
    'has a notification icon for %s screens',
    density => {
      expect(readdirSync(`${RESOURCES}/drawable-${density}`)).toContain(
        'ic_notification.png',
      );
    },
  );
});
