import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';

// Pods and build output are in none of these.
const SOURCE_DIRECTORIES = [
  'android/app/src',
  'ios/Hourgrove',
  'ios/Hourgrove.xcodeproj/xcshareddata',
  'ios/HourgroveWatch',
  'ios/HourgroveWidget',
  'ios/Shared',
];

export const ANDROID_MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';
export const KOTLIN_DIRECTORY = 'android/app/src/main/java/app/hourgrove';

const xmlParser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: name => ['uses-permission', 'service', 'exclude'].includes(name),
});

export const listNativeFiles = (...extensions) =>
  SOURCE_DIRECTORIES.flatMap(directory =>
    readdirSync(directory, { recursive: true }).map(name =>
      path.join(directory, name),
    ),
  ).filter(filePath => extensions.includes(path.extname(filePath)));

export const readText = filePath => readFileSync(filePath, 'utf8');

export const readPlist = filePath => parsePlist(readText(filePath));

/** Attributes become properties, without their namespace prefix. */
export const parseXml = text => xmlParser.parse(text);

export const readXml = filePath => parseXml(readText(filePath));
