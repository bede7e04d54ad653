import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import plist from 'plist';

export function readText(path) {
  return readFileSync(path, 'utf8');
}

/** Parses every element as an array, and drops the `android:` and `tools:` prefixes. */
export function readAndroidXml(path) {
  return new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
    isArray: (_name, _path, _isLeaf, isAttribute) => !isAttribute,
  }).parse(readText(`android/app/src/main/${path}`), true);
}

function readPlist(fileName) {
  return plist.parse(readText(`ios/Cuelight/${fileName}`));
}

export function getNames(elements = []) {
  return elements.map(element => element.name);
}

export const infoPlist = readPlist('Info.plist');
export const entitlements = readPlist('Cuelight.entitlements');
export const privacyManifest = readPlist('PrivacyInfo.xcprivacy');
export const [manifest] = readAndroidXml('AndroidManifest.xml').manifest;
export const [application] = manifest.application;
export const [mainActivity] = application.activity;
