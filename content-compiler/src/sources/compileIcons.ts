import type { IconTable } from '@tawny/domain/content';

import type { SourceNode } from './SourceNode';
import { resolveIcon } from '../icons';

/** Resolves `iconNames`, and reports each unknown one at `node`. */
export async function compileIcons(node: SourceNode, iconNames: string[]): Promise<IconTable> {
  const icons: IconTable = {};
  for (const iconName of iconNames) {
    const icon = await node.captureProblems(() => resolveIcon(iconName));
    if (icon) {
      icons[iconName] = icon;
    }
  }
  return icons;
}
