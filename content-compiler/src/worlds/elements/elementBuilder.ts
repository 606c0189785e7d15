import { ELEMENT_PACK, type ElementColoring, type ElementPack } from '@tawny/domain/elements';
import { attachUnit, formatExact } from '@tawny/domain/expressions';
import { scaleLinear } from 'd3-scale';
import { z } from 'zod';

import {
  countShellElectrons,
  type ElementRecord,
  getTablePosition,
  readElementRecords,
} from './elementData';
import type { SourceNode } from '../../sources/SourceNode';
import { limitCharacters, limitWords, numberSchema, textSchema } from '../../sources/sourceSchemas';
import { hexColorSchema } from '../artwork/pictureSchema';
import { createSceneBuilder } from '../createSceneBuilder';

const SIGNIFICANT_DIGIT_COUNT = 4;
const LEGEND_TICK_COUNT = 5;
const UNMEASURED_VALUES = { meltingPoint: null, boilingPoint: null, density: null };

const propertySchema = z.strictObject({
  name: limitCharacters(20),
  field: z.enum([
    'atomicMass',
    'density',
    'meltingPoint',
    'boilingPoint',
    'electronegativity',
    'ionizationEnergy',
  ]),
  unit: z.string().default(''),
});

const sourceSchema = z.strictObject({
  families: z.record(z.string(), hexColorSchema),
  gradient: z.array(hexColorSchema).min(2),
  properties: z.array(propertySchema),
  corrections: z.record(
    z.string(),
    z
      .strictObject({
        name: textSchema,
        atomicMass: numberSchema,
        meltingPoint: numberSchema,
        density: numberSchema,
        ionizationEnergy: numberSchema,
      })
      .partial(),
  ),
  unmeasured: z.array(z.string()),
  notes: z.record(z.string(), limitWords(25)),
});

type Property = z.infer<typeof propertySchema>;

function getValue(record: ElementRecord, { field }: Property): number | null {
  const canMelt = record.meltingPoint !== 0 && record.meltingPoint !== record.boilingPoint;
  return field === 'meltingPoint' && !canMelt ? null : record[field];
}

function formatValue(value: number | null, { unit }: Property): string {
  return value === null
    ? '–'
    : attachUnit(formatExact(Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT))), unit);
}

function createColoring(
  records: ElementRecord[],
  property: Property,
  gradient: string[],
): ElementColoring {
  const values = records.map((record) => getValue(record, property));
  const knownValues = values.filter((value) => value !== null);
  const getStop = scaleLinear(
    [0, gradient.length - 1],
    [Math.min(...knownValues), Math.max(...knownValues)],
  );
  const getColor = scaleLinear(
    gradient.map((_, index) => getStop(index)),
    gradient,
  );
  return {
    name: property.name,
    colors: values.map((value) => (value === null ? null : getColor(value))),
    legend: getColor
      .ticks(LEGEND_TICK_COUNT)
      .map((tick) => ({ label: formatValue(tick, property), color: getColor(tick) })),
  };
}

function compileElements(root: SourceNode): ElementPack | undefined {
  const source = root.parseValue(sourceSchema);
  if (!source) {
    return undefined;
  }
  const { families, gradient, properties, corrections, unmeasured, notes } = source;
  const records = readElementRecords().map((record) => ({
    ...record,
    ...corrections[record.symbol],
    ...(unmeasured.includes(record.symbol) && UNMEASURED_VALUES),
  }));
  for (const { symbol } of records.filter((record) => !(record.symbol in notes))) {
    root.getChild('notes').reportProblem(`expected a note for ${symbol}`);
  }
  const elements = records.map((record) => ({
    ...record,
    ...getTablePosition(record),
    family: record.groupBlock,
    note: notes[record.symbol] ?? '',
    shells: countShellElectrons(record, records),
    facts: Object.fromEntries(
      properties.map((property) => [
        property.name,
        formatValue(getValue(record, property), property),
      ]),
    ),
  }));
  const familyColoring = {
    name: 'Family',
    colors: records.map(({ groupBlock }) => families[groupBlock] ?? null),
    legend: Object.entries(families).map(([label, color]) => ({ label, color })),
  };
  return {
    elements,
    colorings: [
      familyColoring,
      ...properties.map((property) => createColoring(records, property, gradient)),
    ],
  };
}

export const elementBuilder = createSceneBuilder({
  file: 'scenes/elements.yaml',
  descriptor: ELEMENT_PACK,
  compileScene: compileElements,
});
