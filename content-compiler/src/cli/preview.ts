import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY, createBuildOptions } from './buildOptions';
import { runCommand, UsageError } from './runCommand';
import { loadCourses } from '../lessons/loadCourses';
import { createPanels } from '../preview/createPanels';
import { renderSheet } from '../preview/renderSheet';
import {
  createBuildContext,
  isFullySelected,
  listSelectedDiagnostics,
} from '../sources/buildContext';
import { writeOutputFile } from '../sources/files';

await runCommand(async () => {
  const { positionals } = parseArgs({ allowPositionals: true });
  if (positionals.length === 0) {
    throw new UsageError('usage: npm run content:preview -- <course id or lesson file>...');
  }
  const context = createBuildContext(createBuildOptions(positionals));
  for (const { id, directory, lessons } of await loadCourses(context)) {
    const panels = lessons.flatMap(createPanels);
    if (panels.length > 0) {
      const name = isFullySelected(context, directory) ? id : `${id}.${lessons[0]?.id}`;
      const path = join(CONTENT_DIRECTORY, 'preview', `${name}.png`);
      writeOutputFile(path, renderSheet(panels));
      console.log(path);
    }
  }
  return listSelectedDiagnostics(context);
});
