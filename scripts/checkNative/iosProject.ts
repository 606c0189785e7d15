import { readFileSync } from 'node:fs';

import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { z } from 'zod';

import type { NativeSettings } from './compareSettings';

const plistSchema = z.record(z.string(), z.unknown());

function readPlist(filePath: string): Record<string, unknown> {
  return plistSchema.parse(plist.parse(readFileSync(filePath, 'utf8')));
}

export function readIosSettings(projectDirectory: string): NativeSettings {
  const infoPlist = readPlist(IOSConfig.Paths.getInfoPlistPath(projectDirectory));
  const entitlementsPaths = IOSConfig.Paths.getAllEntitlementsPaths(projectDirectory);
  const xcodeProject = IOSConfig.XcodeUtils.getPbxproj(projectDirectory);

  return {
    usageDescriptions: Object.keys(infoPlist).filter((key) => key.includes('UsageDescription')),
    entitlements: entitlementsPaths.flatMap((filePath) => Object.keys(readPlist(filePath))),
    backgroundModes: infoPlist.UIBackgroundModes ?? [],
    iphoneOrientations: infoPlist.UISupportedInterfaceOrientations,
    ipadOrientations: infoPlist['UISupportedInterfaceOrientations~ipad'],
    excludesAsyncStorageFromBackup: infoPlist.RCTAsyncStorageExcludeFromBackup,
    writesReleaseSourceMap: Boolean(xcodeProject.getBuildProperty('SOURCEMAP_FILE', 'Release')),
  };
}
