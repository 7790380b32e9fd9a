/** Checks that the native libraries link, and that their glue code generates. */
import { type Platform, appFolder, PLATFORMS, runScript } from './app';

interface Installed {
  name: string;
  path: string;
}

function autolinking<Result>(...args: string[]): Result {
  return JSON.parse(runScript('expo', 'bin/autolinking', [...args, '--json']));
}

/** Every installed package that has native code, and those installed twice. */
export function nativeLibraries(): Record<
  'dependencies' | 'duplicates',
  Installed[]
> {
  return autolinking('verify');
}

function linkedNames(platform: Platform): string[] {
  return Object.keys(
    autolinking<{ dependencies: object }>(
      'react-native-config',
      `--platform=${platform}`,
    ).dependencies,
  );
}

export function checkAutolinking(): string[] {
  const linked = PLATFORMS.map(linkedNames);
  return [
    ...nativeLibraries().duplicates.map(
      ({ name }) => `${name} is installed twice, and an app can link only one.`,
    ),
    ...linked
      .flat()
      .filter(name => !linked.every(names => names.includes(name)))
      .map(name => `${name} links on only one platform.`),
  ];
}

export function checkCodegen(output: string): string[] {
  runScript('react-native', 'scripts/generate-codegen-artifacts.js', [
    `--path=${appFolder}`,
    '--targetPlatform=all',
    `--outputPath=${output}`,
    '--forceOutputPath',
  ]);
  return [];
}
