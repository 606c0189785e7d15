import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { CONTENT_DIRECTORY, createBuildOptions } from './buildOptions';
import { runCommand, UsageError } from './runCommand';
import { renderHubSheets } from '../hub/previewHub';
import { loadCourses } from '../lessons/loadCourses';
import { createPanels } from '../preview/createPanels';
import { paginatePanels, renderSheet } from '../preview/renderSheet';
import {
  createBuildContext,
  isFullySelected,
  listSelectedDiagnostics,
} from '../sources/buildContext';
import { writeOutputFile } from '../sources/files';

await runCommand(async () => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { pages: { type: 'boolean' } },
  });
  if (positionals.length === 0) {
    throw new UsageError(
      'usage: npm run content:preview -- <course id or content file>... [--pages]',
    );
  }
  const context = createBuildContext(createBuildOptions(positionals));
  for (const { id, directory, lessons } of await loadCourses(context)) {
    const panels = lessons.flatMap(createPanels);
    const name = isFullySelected(context, directory) ? id : `${id}.${lessons[0]?.id}`;
    const sheets = values.pages ? paginatePanels(panels) : [panels];
    for (const [index, sheet] of sheets.filter(({ length }) => length > 0).entries()) {
      const pageSuffix = values.pages ? `.${index + 1}` : '';
      const path = join(CONTENT_DIRECTORY, 'preview', `${name}${pageSuffix}.png`);
      writeOutputFile(path, await renderSheet(sheet));
      console.log(path);
    }
  }
  for (const [name, png] of await renderHubSheets(context)) {
    const path = join(CONTENT_DIRECTORY, 'preview', `${name}.png`);
    writeOutputFile(path, png);
    console.log(path);
  }
  return listSelectedDiagnostics(context);
});
