import { defineFigureKind } from '../../toolkit';
import { mapSchema } from './mapSource';

export const mapKind = defineFigureKind(mapSchema, async (source) => {
  const { renderMap } = await import('./renderMap');
  return renderMap(source);
});
