import { parseArgs } from 'node:util';

import { createBuildOptions } from './buildOptions';
import { runCommand } from './runCommand';
import { compileContent } from '../packs/compileContent';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  const { summaryLines, diagnostics } = await compileContent(createBuildOptions(positionals));
  console.log(summaryLines.join('\n'));
  if (diagnostics.length === 0) {
    console.log('No problems.');
  }
  return diagnostics;
});
