import union from 'lodash/union';
import { packages } from '../../../package-lock.json';
import {
  PLATFORMS,
  listNativeLibraries,
} from '../../../scripts/release/nativeLibraries';
import { LIBRARY_REQUIREMENTS } from './libraryRequirements';
import {
  application,
  entitlements,
  getNames,
  infoPlist,
  manifest,
  privacyManifest,
  readText,
} from './nativeProjects';

function listCases(requirementKind) {
  return Object.entries(LIBRARY_REQUIREMENTS).flatMap(
    ([library, requirements]) =>
      (requirements[requirementKind] ?? []).map(value => [library, value]),
  );
}

test('LIBRARY_REQUIREMENTS lists exactly the native dependencies', () => {
  expect(Object.keys(LIBRARY_REQUIREMENTS).sort()).toEqual(
    union(...PLATFORMS.map(listNativeLibraries)).sort(),
  );
});

describe('iOS', () => {
  test.each(listCases('infoKeys'))('%s has %s', (_library, key) => {
    expect(infoPlist[key]).toBeTruthy();
  });

  test.each(listCases('entitlements'))('%s has %s', (_library, key) => {
    expect(entitlements[key]).toBeTruthy();
  });

  test.each(listCases('backgroundModes'))(
    '%s has background mode %s',
    (_library, mode) => {
      expect(infoPlist.UIBackgroundModes).toContain(mode);
    },
  );

  test.each(listCases('privacyCategories'))(
    '%s has a declared reason for %s',
    (_library, category) => {
      expect(privacyManifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: expect.arrayContaining([
          expect.any(String),
        ]),
      });
    },
  );
});

describe('Android', () => {
  test.each(listCases('permissions'))('%s has %s', (_library, permission) => {
    const declaredPermissions = manifest['uses-permission'].filter(
      ({ node }) => node !== 'remove',
    );
    expect(getNames(declaredPermissions)).toContain(
      `android.permission.${permission}`,
    );
  });

  test.each(listCases('queriedActions'))(
    '%s can query %s',
    (_library, action) => {
      const intents = manifest.queries[0].intent;
      expect(intents.flatMap(intent => getNames(intent.action))).toContain(
        action,
      );
    },
  );

  test.each(listCases('playbackServices'))(
    '%s runs %s as mediaPlayback',
    (_library, name) => {
      expect(application.service).toContainEqual(
        expect.objectContaining({
          name,
          exported: 'false',
          foregroundServiceType: expect.stringContaining('mediaPlayback'),
        }),
      );
    },
  );

  test.each(listCases('androidSettings'))(
    '%s has %j',
    (_library, [path, setting]) => {
      expect(readText(`android/${path}`)).toContain(setting);
    },
  );
});

describe('advertising', () => {
  test('no ad or attribution SDK is installed', () => {
    const sdkPattern =
      /admob|mobile-ads|applovin|ironsource|unity-ads|fbsdk|fbads|appsflyer|react-native-adjust|idfa|advertising|tracking-transparency/;
    expect(Object.keys(packages).filter(path => sdkPattern.test(path))).toEqual(
      [],
    );
  });

  test.each([
    'ios/Podfile',
    'android/build.gradle',
    'android/gradle.properties',
  ])("%s leaves react-native-video's ad SDK off", path => {
    expect(readText(path)).not.toMatch(/UseGoogleIMA|useExoplayerIMA/);
  });

  test('the Android manifest removes the advertising id permission', () => {
    expect(manifest['uses-permission']).toContainEqual({
      name: 'com.google.android.gms.permission.AD_ID',
      node: 'remove',
    });
  });

  test('iOS declares no tracking', () => {
    expect(privacyManifest.NSPrivacyTracking).toBe(false);
    expect(infoPlist).not.toHaveProperty('NSUserTrackingUsageDescription');
    expect(infoPlist).not.toHaveProperty('SKAdNetworkItems');
  });
});
