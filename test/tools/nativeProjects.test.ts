import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { version } from '../../app/package.json';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '../../app');
const XCODE_PROJECT = 'ios/Katori.xcodeproj/project.pbxproj';

/** Returns the first group of every match of `pattern` in a file under app/. */
function findMatches(relativePath: string, pattern: RegExp) {
  const contents = readFileSync(path.join(APP_DIRECTORY, relativePath), 'utf8');
  return [...contents.matchAll(pattern)].map(match => match[1]!);
}

const fontFileNames = readdirSync(path.join(APP_DIRECTORY, 'assets/fonts')).filter(name =>
  name.endsWith('.ttf'),
);

test('the Xcode project copies every font and the sound into the app', () => {
  const resourceNames = findMatches(XCODE_PROJECT, /(\S+) in Resources \*\/,/g);
  expect(resourceNames).toEqual(expect.arrayContaining([...fontFileNames, 'streak.wav']));
});

test('every file that the Xcode project references exists', () => {
  const filePaths = findMatches(XCODE_PROJECT, /path = "?((?:Katori|\.\.)\/[^";]+)/g);
  expect(filePaths.length).toBeGreaterThan(fontFileNames.length);
  expect(
    filePaths.filter(filePath => !existsSync(path.join(APP_DIRECTORY, 'ios', filePath))),
  ).toEqual([]);
});

test('Info.plist registers every font', () => {
  expect(findMatches('ios/Katori/Info.plist', />(\S+\.ttf)</g).sort()).toEqual([
    ...fontFileNames,
    'MaterialDesignIcons.ttf',
  ]);
});

test('both native projects have the version of the app package', () => {
  expect(findMatches('android/app/build.gradle', /versionName "(.+)"/g)).toEqual([version]);
  expect(findMatches(XCODE_PROJECT, /MARKETING_VERSION = (.+);/g)).toEqual([version, version]);
});

test('Android Studio and gradlew use the same Gradle version', () => {
  const getDistributionUrls = (directory: string) =>
    findMatches(`${directory}/gradle/wrapper/gradle-wrapper.properties`, /distributionUrl=(.+)/g);
  expect(getDistributionUrls('android')).toEqual(
    getDistributionUrls('../node_modules/@react-native/gradle-plugin'),
  );
});
