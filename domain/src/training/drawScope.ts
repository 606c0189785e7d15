import { isSeparated } from './isSeparated';
import type { NumericTemplate, TemplateVariable } from './templateSchema';
import { TrainingTemplateError } from './TrainingTemplateError';
import { evaluateExpression, evaluateNumber, type Scope } from '../expressions';
import { removeFloatError } from '../math';
import { pickItem, type Random } from '../random';

const MAX_DRAW_COUNT = 1000;

function drawVariable(variable: TemplateVariable, scope: Scope, random: Random): Scope {
  switch (variable.kind) {
    case 'range': {
      const { name, min, max, step } = variable;
      const stepCount = Math.floor(removeFloatError((max - min) / step));
      return { [name]: removeFloatError(min + step * random.drawInteger(0, stepCount)) };
    }
    case 'choice':
      return pickItem(variable.options, random);
    case 'derived': {
      const value = evaluateExpression(variable.expression, scope);
      return { [variable.name]: typeof value === 'number' ? removeFloatError(value) : value };
    }
  }
}

function hasSeparatedValues(template: NumericTemplate, scope: Scope): boolean {
  if (template.taskType !== 'sort') return true;
  const values = template.items.map(([, expression]) => evaluateNumber(expression, scope));
  return values.every((value, index) =>
    values.slice(0, index).every((other) => isSeparated(value, other, template.separation)),
  );
}

/** Draws the template's variables until they satisfy its constraints. */
export function drawScope(template: NumericTemplate, random: Random): Scope {
  for (let drawIndex = 0; drawIndex < MAX_DRAW_COUNT; drawIndex += 1) {
    const scope: Scope = {};
    for (const variable of template.variables) {
      Object.assign(scope, drawVariable(variable, scope, random));
    }
    const isAllowed = template.constraints.every((source) => evaluateExpression(source, scope));
    if (isAllowed && hasSeparatedValues(template, scope)) return scope;
  }
  throw new TrainingTemplateError(
    template.id,
    `no draw in ${MAX_DRAW_COUNT} satisfies the constraints`,
  );
}
