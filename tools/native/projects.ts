/** Checks what an npm upgrade can silently break in android/ and ios/. */
import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';

import { appFolder, readAppFile } from './app';
import { nativeLibraries } from './linking';

function permissionsIn(manifest: string): string[] {
  const declarations = readAppFile(manifest).matchAll(
    /<uses-permission[^>]*android:name="([^"]+)"/g,
  );
  return Array.from(declarations, ([, permission]) => permission);
}

export function checkAndroidProject(): string[] {
  const decided = permissionsIn('android/app/src/main/AndroidManifest.xml');
  return nativeLibraries().dependencies.flatMap(({ name, path }) =>
    ['AndroidManifest.xml', 'AndroidManifestNew.xml']
      .map(file => join(path, 'android/src/main', file))
      .filter(existsSync)
      .flatMap(permissionsIn)
      .filter(permission => !decided.includes(permission))
      .map(
        permission =>
          `${name} adds ${permission}: declare or remove it in AndroidManifest.xml.`,
      ),
  );
}

export function checkIosProject(): string[] {
  const project = readAppFile('ios/Surayomi.xcodeproj/project.pbxproj');
  const info = readAppFile('ios/Surayomi/Info.plist');
  const { version } = JSON.parse(readAppFile('package.json'));
  const fonts = Array.from(
    project.matchAll(/path = "?([^";]+\.[ot]tf)/g),
    ([, path]) => path,
  );
  const versions = new Set(project.match(/(?<=MARKETING_VERSION = )[^;]+/g));
  return [
    ...fonts
      .filter(font => !existsSync(join(appFolder, 'ios', font)))
      .map(font => `${font} is missing.`),
    ...fonts
      .filter(font => !info.includes(basename(font)))
      .map(font => `Info.plist doesn't list ${basename(font)}.`),
    ...[...versions]
      .filter(other => other !== version)
      .map(
        other => `MARKETING_VERSION is ${other}, but the app is ${version}.`,
      ),
  ];
}
