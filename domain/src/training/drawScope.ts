import { isSeparated } from './isSeparated';
import { TemplateError } from './TemplateError';
import type { NumericTemplate, TemplateVariable } from './templateSchema';
import { evaluateExpression, evaluateNumber, type Scope } from '../expressions';
import { pickItem, type Random } from '../random';

const MAX_DRAW_COUNT = 1000;
const RELIABLE_DIGIT_COUNT = 12;

/** Makes 0.1 + 0.2 equal 0.3 in constraints. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(RELIABLE_DIGIT_COUNT));
}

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

function hasClearOrder(template: NumericTemplate, scope: Scope): boolean {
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
    if (isAllowed && hasClearOrder(template, scope)) return scope;
  }
  throw new TemplateError(template.id, `no draw in ${MAX_DRAW_COUNT} satisfies the constraints`);
}
