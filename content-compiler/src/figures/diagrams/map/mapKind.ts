import { mapSchema } from './mapSource';
import { defineFigureKind } from '../../toolkit';

export const mapKind = defineFigureKind(mapSchema, async (source) => {
  const { renderMap } = await import('./renderMap');
  return renderMap(source);
});
