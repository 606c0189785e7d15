import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readAndroidSettings } from './androidProject';
import { findExportProblems } from './bundleRules';
import { compareSettings } from './compareSettings';
import { EXPECTED_ANDROID_SETTINGS, EXPECTED_IOS_SETTINGS } from './expectedSettings';
import { exportBundles } from './exportBundles';
import { readIosSettings } from './iosProject';
import { prebuildProjects } from './prebuildProjects';

async function checkProjects(projectDirectory: string): Promise<string[]> {
  console.log('Comparing the native projects with scripts/checkNative/expectedSettings.ts');
  prebuildProjects(projectDirectory);
  const androidSettings = await readAndroidSettings(projectDirectory);
  return [
    ...compareSettings('ios', readIosSettings(projectDirectory), EXPECTED_IOS_SETTINGS),
    ...compareSettings('android', androidSettings, EXPECTED_ANDROID_SETTINGS),
  ];
}

function checkBundles(outputDirectory: string): string[] {
  console.log('Exporting the production bundles');
  const appExport = exportBundles(outputDirectory);
  for (const { platform, format, byteCount, sourcePaths } of appExport.bundles) {
    console.log(`  ${platform}: ${byteCount} bytes of ${format}, ${sourcePaths.length} modules`);
  }
  console.log(`  fonts: ${appExport.fontNames.join(', ')}`);
  return findExportProblems(appExport);
}

async function main(): Promise<void> {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tawny-check-native-'));
  try {
    const problems = [
      ...(await checkProjects(path.join(temporaryDirectory, 'project'))),
      ...checkBundles(path.join(temporaryDirectory, 'export')),
    ];
    if (problems.length > 0) {
      console.error(['The native checks failed:', ...problems].join('\n  '));
      process.exitCode = 1;
    } else {
      console.log('The native checks passed.');
    }
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}

void main();
