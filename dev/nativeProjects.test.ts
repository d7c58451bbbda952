import { readdirSync, readFileSync } from 'node:fs';

import { version } from '../package.json';

const xcodeProject = readFileSync('ios/Loomplan.xcodeproj/project.pbxproj', 'utf8');
const infoPlist = readFileSync('ios/Loomplan/Info.plist', 'utf8');
const fontFileNames = readdirSync('assets/fonts').filter((fileName) => fileName.endsWith('.ttf'));

function listPermissionKeys(source) {
  return source.match(/NS\w+UsageDescription/g).sort();
}

it.each(fontFileNames)('links %s on iOS', (fileName) => {
  expect(xcodeProject).toContain(`${fileName} in Resources`);
  expect(infoPlist).toContain(`<string>${fileName}</string>`);
});

it.each(['en', 'de'])('has every iOS permission text in language %s', (language) => {
  const strings = readFileSync(`ios/Loomplan/${language}.lproj/InfoPlist.strings`, 'utf8');

  expect(listPermissionKeys(strings)).toEqual(listPermissionKeys(infoPlist));
});

it('has the version of package.json on iOS', () => {
  expect(new Set(xcodeProject.match(/(?<=MARKETING_VERSION = )[^;]+/g))).toEqual(
    new Set([version]),
  );
});

it('has the version of package.json on Android', () => {
  expect(readFileSync('android/app/build.gradle', 'utf8')).toContain(`versionName "${version}"`);
});
