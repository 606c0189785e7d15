import { barChartSchema, createCategories, getSeriesFill } from './barChart';
import { canFitColumns, layOutColumns } from './barColumns';
import { layOutRows } from './barRows';
import { appendLegend } from './legend';
import { defineFigureKind } from '../toolkit';

/** More categories than this form a histogram or a time series, which reads better as columns. */
const MAX_ROW_COUNT = 11;

export const barKind = defineFigureKind(barChartSchema, (chart) => {
  const categories = createCategories(chart);
  const prefersColumns =
    chart.xTitle !== undefined || categories.length > MAX_ROW_COUNT || canFitColumns(categories);
  const layOutBars = (chart.horizontal ?? !prefersColumns) ? layOutRows : layOutColumns;
  return appendLegend(
    layOutBars(chart, categories),
    chart.series.map((label, index) => ({
      label,
      color: getSeriesFill(chart, index),
      symbol: 'square',
    })),
  );
});
