import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY, createBuildOptions } from './buildOptions';
import { runCommand } from './runCommand';
import { compileContent } from '../packs/compileContent';
import { writePacks } from '../packs/writePacks';

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'keep-going': { type: 'boolean' } } });
  const content = await compileContent(createBuildOptions([]));
  if (content.diagnostics.length === 0 || values['keep-going']) {
    const writtenNames = writePacks(content, join(CONTENT_DIRECTORY, 'dist'));
    console.log(
      `Packs in content/dist: ${content.packs.length}; files written: ${writtenNames.length}`,
    );
  } else {
    console.log('Nothing was written. --keep-going writes what compiles.');
  }
  return content.diagnostics;
});
