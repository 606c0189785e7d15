import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';
import { z } from 'zod';

import type { NativeSettings } from './compareSettings';
import { runCommand } from './runCommand';

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;

const { getMainActivityOrThrow, getMainApplicationOrThrow, readAndroidManifestAsync } =
  AndroidConfig.Manifest;

/** The manifests of a library that Gradle can merge into a release build. */
const LIBRARY_MANIFEST_PATHS = [
  'src/main/AndroidManifest.xml',
  'src/main/AndroidManifestNew.xml',
  'src/release/AndroidManifest.xml',
];

const WIDGET_UPDATE_ACTION = 'android.appwidget.action.APPWIDGET_UPDATE';
const IOS_WIDGET_PACKAGES = ['expo-widgets', '@expo/ui'];

const gradleProjectSchema = z.object({ sourceDir: z.string() });
const expoModulesSchema = z.object({
  modules: z
    .array(z.object({ packageName: z.string(), projects: z.array(gradleProjectSchema) }))
    .nonempty(),
});
const reactNativeModulesSchema = z.object({
  dependencies: z.record(
    z.string(),
    z.object({ platforms: z.object({ android: gradleProjectSchema }) }),
  ),
});

type ExpoModule = z.infer<typeof expoModulesSchema>['modules'][number];

function queryAutolinking<Result>(command: string, schema: z.ZodType<Result>): Result {
  const output = runCommand('expo-modules-autolinking', [command, '--platform=android', '--json']);
  return schema.parse(JSON.parse(output));
}

function readLibraryManifests(expoModules: ExpoModule[]): Promise<AndroidManifest[]> {
  const { dependencies } = queryAutolinking('react-native-config', reactNativeModulesSchema);
  const gradleProjects = [
    ...expoModules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const manifestPaths = gradleProjects
    .flatMap(({ sourceDir }) => LIBRARY_MANIFEST_PATHS.map((file) => path.join(sourceDir, file)))
    .filter(existsSync);
  return Promise.all(manifestPaths.map(readAndroidManifestAsync));
}

function listPermissions({ manifest }: AndroidManifest): { name: string; isRemoved: boolean }[] {
  const elements = [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []];
  return elements.flat().map(({ $: attributes }) => ({
    name: attributes['android:name'],
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

/** Follows Gradle's manifest merger: the union of all permissions, less those the app removes. */
export function mergePermissions(
  appManifest: AndroidManifest,
  libraryManifests: AndroidManifest[],
): string[] {
  const removedNames = listPermissions(appManifest)
    .filter(({ isRemoved }) => isRemoved)
    .map(({ name }) => name);
  const names = [appManifest, ...libraryManifests]
    .flatMap(listPermissions)
    .filter(({ name, isRemoved }) => !isRemoved && !removedNames.includes(name))
    .map(({ name }) => name);
  return [...new Set(names)];
}

function listWidgetReceivers(manifest: AndroidManifest): string[] {
  return (getMainApplicationOrThrow(manifest).receiver ?? [])
    .filter((receiver) =>
      (receiver['intent-filter'] ?? [])
        .flatMap(({ action }) => action ?? [])
        .some((action) => action.$['android:name'] === WIDGET_UPDATE_ACTION),
    )
    .map((receiver) => receiver.$['android:name']);
}

export async function readAndroidSettings(projectDirectory: string): Promise<NativeSettings> {
  const mainDirectory = path.join(projectDirectory, 'android/app/src/main');
  const manifest = await readAndroidManifestAsync(path.join(mainDirectory, 'AndroidManifest.xml'));
  const application = getMainApplicationOrThrow(manifest).$;
  const properties = readFileSync(path.join(projectDirectory, 'android/gradle.properties'), 'utf8');
  const expoModules = queryAutolinking('resolve', expoModulesSchema).modules;

  return {
    permissions: mergePermissions(manifest, await readLibraryManifests(expoModules)),
    screenOrientation:
      getMainActivityOrThrow(manifest).$['android:screenOrientation'] ?? 'unspecified',
    allowBackup: application['android:allowBackup'],
    fullBackupContent: application['android:fullBackupContent'],
    dataExtractionRules: application['android:dataExtractionRules'],
    asyncStorageSizeMb: /^AsyncStorage_db_size_in_MB=(\d+)$/m.exec(properties)?.[1],
    widgetReceivers: listWidgetReceivers(manifest),
    iosWidgetPackages: expoModules
      .map(({ packageName }) => packageName)
      .filter((packageName) => IOS_WIDGET_PACKAGES.includes(packageName)),
  };
}
