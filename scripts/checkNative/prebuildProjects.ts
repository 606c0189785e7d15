import { cpSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import { runCommand } from './runCommand';

const PREBUILD_INPUTS = ['package.json', 'app.config.ts', 'plugins', 'assets'];

/** Generates ios/ and android/ in a copy of the project, because prebuild edits package.json. */
export function prebuildProjects(projectDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(input, path.join(projectDirectory, input), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));

  const templatePath = path.resolve('node_modules/expo/template.tgz');
  // react-native-android-widget's plugin writes its files relative to the working directory.
  runCommand('expo', ['prebuild', '--no-install', '--template', templatePath], {
    workingDirectory: projectDirectory,
  });
}
