import { spawnSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import { infoPlist, readText } from './projectFiles';

const fonts = readdirSync('assets/fonts').filter(file => file.endsWith('.ttf'));

describe('the iOS project', () => {
  test('keeps its documents out of backups', () => {
    expect(readText('ios/Chicory/AppDelegate.swift')).toContain(
      'isExcludedFromBackup = true',
    );
  });

  test('forbids plain HTTP, on the local network too', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test.each(['', 'http://api.chicory.example'])(
    'stops a release build whose API address is "%s"',
    address => {
      const build = spawnSync('ios/scripts/bundle-javascript.sh', {
        encoding: 'utf8',
        env: {
          SRCROOT: 'ios',
          CONFIGURATION: 'Release',
          EXPO_PUBLIC_API_URL: address,
        },
      });

      expect(build).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('EXPO_PUBLIC_API_URL'),
      });
    },
  );

  test('explains each permission in use, and asks for no other', () => {
    const usages = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usages)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('video visits'),
      NSFaceIDUsageDescription: expect.stringContaining('unlock'),
      NSLocalNetworkUsageDescription: expect.stringContaining('video visit'),
      NSMicrophoneUsageDescription: expect.stringContaining('consent'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('message'),
    });
  });

  test('runs in the background for audio alone', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('opens on the single sign-on redirect', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      'chicory',
    ]);
  });

  test('registers the text fonts and the icon font', () => {
    expect(infoPlist.UIAppFonts).toEqual([...fonts, 'MaterialDesignIcons.ttf']);
  });

  test.each([...fonts, 'PrivacyInfo.xcprivacy'])('ships %s', file => {
    expect(readText('ios/Chicory.xcodeproj/project.pbxproj')).toContain(
      `/* ${file} in Resources */,`,
    );
  });
});
