import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { z } from 'zod';

import type { NativeSettings } from './compareSettings';

const plistSchema = z.record(z.string(), z.unknown());

function readPlist(filePath: string): Record<string, unknown> {
  return plistSchema.parse(plist.parse(readFileSync(filePath, 'utf8')));
}

/** Returns the source directory of each app extension target of the Xcode project. */
function listExtensionDirectories(projectDirectory: string): string[] {
  const { getNativeTargets, isTargetOfType, TargetType } = IOSConfig.Target;
  return getNativeTargets(IOSConfig.XcodeUtils.getPbxproj(projectDirectory))
    .filter(([, target]) => isTargetOfType(target, TargetType.EXTENSION))
    .map(([, { name }]) => path.join(projectDirectory, 'ios', IOSConfig.XcodeUtils.unquote(name)));
}

function listWidgetKinds(extensionDirectory: string): string[] {
  return readdirSync(extensionDirectory)
    .filter((fileName) => fileName.endsWith('.swift'))
    .map((fileName) => readFileSync(path.join(extensionDirectory, fileName), 'utf8'))
    .flatMap((source) => /struct (\w+): Widget \{/.exec(source)?.[1] ?? []);
}

export function readIosSettings(projectDirectory: string): NativeSettings {
  const infoPlist = readPlist(IOSConfig.Paths.getInfoPlistPath(projectDirectory));
  const entitlementsPaths = IOSConfig.Paths.getAllEntitlementsPaths(projectDirectory);
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);
  const extensionDirectories = listExtensionDirectories(projectDirectory);

  return {
    usageDescriptions: Object.keys(infoPlist).filter((key) => key.includes('UsageDescription')),
    entitlements: entitlementsPaths.flatMap((filePath) => Object.keys(readPlist(filePath))),
    extensionPoints: extensionDirectories.map(
      (directory) =>
        plistSchema.parse(readPlist(path.join(directory, 'Info.plist')).NSExtension)
          .NSExtensionPointIdentifier,
    ),
    widgetKinds: extensionDirectories.flatMap(listWidgetKinds),
    backgroundModes: infoPlist.UIBackgroundModes ?? [],
    iphoneOrientations: infoPlist.UISupportedInterfaceOrientations,
    ipadOrientations: infoPlist['UISupportedInterfaceOrientations~ipad'],
    excludesAsyncStorageFromBackup: infoPlist.RCTAsyncStorageExcludeFromBackup,
    writesReleaseSourceMap: Boolean(xcodeProject.getBuildProperty('SOURCEMAP_FILE', 'Release')),
  };
}
