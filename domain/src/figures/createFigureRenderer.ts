import { assembleSvg } from './assembleSvg';
import type { InteractiveFigure } from './figureSchema';
import { createScope, type SliderValues } from './sliders';
import { isElement, serializeNode } from './svgElement';
import { expandTemplate } from './template/expandTemplate';
import { convertApostrophes, DEFAULT_FONT_SIZE, type TextStyle } from './text';
import { ExpressionError, interpolateText, type Scope } from '../expressions';

interface FigureFrame {
  /** A complete SVG document in palette tokens, drawn over `figure.svg`. */
  overlaySvg: string;
  readouts: { label: string; text: string }[];
}

const DEFAULT_CHARACTER_WIDTH_EM = 0.62;
const UNDEFINED_READOUT_TEXT = '–';

function renderReadout(template: string, scope: Scope): string {
  try {
    return convertApostrophes(interpolateText(template, scope));
  } catch (error) {
    if (error instanceof ExpressionError) {
      return UNDEFINED_READOUT_TEXT;
    }
    throw error;
  }
}

/**
 * The lint cannot visit every combination of three sliders. Where one that it missed gives a
 * non-finite value, the frame omits that element and shows a dash for that read-out.
 */
export function createFigureRenderer(
  figure: InteractiveFigure,
): (values: SliderValues) => FigureFrame {
  const { height, definitions, overlayIdPrefix: idPrefix, characterWidths } = figure;

  function measureText(text: string, style: TextStyle = {}): number {
    const widths = characterWidths[style.font ?? 'regular'];
    let widthEm = 0;
    for (const character of text) {
      widthEm += widths?.[character] ?? DEFAULT_CHARACTER_WIDTH_EM;
    }
    return widthEm * (style.size ?? DEFAULT_FONT_SIZE);
  }

  return (values) => {
    const scope = createScope(figure, values);
    const markup = figure.overlayTemplate
      .flatMap((node) =>
        isElement(node)
          ? expandTemplate([node], scope, measureText).elements.map(serializeNode)
          : node,
      )
      .join('');
    return {
      overlaySvg: assembleSvg(markup, { height, definitions, idPrefix }),
      readouts: figure.readouts.map(({ label, template }) => ({
        label,
        text: renderReadout(template, scope),
      })),
    };
  };
}
