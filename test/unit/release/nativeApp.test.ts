import { readFileSync } from 'node:fs';
import { darkPalette, lightPalette } from '../../../src/theme/palettes';
import {
  application,
  getNames,
  infoPlist,
  mainActivity,
  readAndroidXml,
  readText,
} from './nativeProjects';

const DOCUMENT_TYPES = [
  ['PDF', 'com.adobe.pdf', 'application/pdf'],
  [
    'DOCX',
    'org.openxmlformats.wordprocessingml.document',
    'application/vnd.openxmlformats-officedocument.wordprocessingml.document',
  ],
  [
    'ODT',
    'org.oasis-open.opendocument.text',
    'application/vnd.oasis.opendocument.text',
  ],
  ['RTF', 'public.rtf', 'application/rtf'],
  ['FDX', 'com.finaldraft.fdx', 'application/octet-stream'],
  ['Fountain', 'com.quoteunquoteapps.fountain', 'application/octet-stream'],
  ['text', 'public.plain-text', 'text/plain'],
  ['images', 'public.image', 'image/*'],
];

function listFilterData(action) {
  return mainActivity['intent-filter']
    .filter(filter =>
      getNames(filter.action).includes(`android.intent.action.${action}`),
    )
    .flatMap(filter => filter.data);
}

describe.each(DOCUMENT_TYPES)('opening %s', (_format, typeId, mimeType) => {
  test('iOS lists the document type', () => {
    expect(
      infoPlist.CFBundleDocumentTypes.flatMap(type => type.LSItemContentTypes),
    ).toContain(typeId);
  });

  test.each(['VIEW', 'SEND'])('Android accepts %s', action => {
    expect(listFilterData(action)).toContainEqual({ mimeType });
  });
});

test('iOS hands over a copy of an opened file, never the original', () => {
  expect(infoPlist.LSSupportsOpeningDocumentsInPlace).toBe(false);
});

test('both platforms register the cuelight scheme', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
    'cuelight',
  ]);
  expect(listFilterData('VIEW')).toContainEqual({ scheme: 'cuelight' });
});

test('both platforms let a screen choose landscape', () => {
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual([
    'UIInterfaceOrientationPortrait',
    'UIInterfaceOrientationLandscapeLeft',
    'UIInterfaceOrientationLandscapeRight',
  ]);
  expect(mainActivity).not.toHaveProperty('screenOrientation');
});

test.each(['cloud-backup', 'device-transfer'])(
  'Android excludes private data from %s',
  transport => {
    const [rules] = readAndroidXml(
      `${application.dataExtractionRules.replace('@', 'res/')}.xml`,
    )['data-extraction-rules'];
    expect(rules[transport][0].exclude.map(({ domain }) => domain)).toEqual([
      'root',
      'file',
      'database',
      'sharedpref',
      'external',
    ]);
  },
);

test('Android 11 and earlier make no backup', () => {
  expect(application.allowBackup).toBe('false');
});

test('an Android release is signed only with the configured key', () => {
  expect(
    readText('android/app/build.gradle').match(/signingConfig\b.*/g),
  ).toEqual(['signingConfig = signingConfigs.findByName("release")']);
});

test.each([
  ['values', lightPalette.page],
  ['values-night', darkPalette.page],
])("the launch background in %s is the theme's %s", (directory, color) => {
  const [resources] = readAndroidXml(`res/${directory}/colors.xml`).resources;
  expect(resources.color).toContainEqual({
    name: 'page_background',
    '#text': color,
  });
});

test('the iOS icon has no alpha channel, which the App Store rejects', () => {
  const pngColorTypeOffset = 25;
  const rgbColorType = 2;
  const icon = readFileSync(
    'ios/Cuelight/Images.xcassets/AppIcon.appiconset/AppIcon.png',
  );
  expect(icon[pngColorTypeOffset]).toBe(rgbColorType);
});
