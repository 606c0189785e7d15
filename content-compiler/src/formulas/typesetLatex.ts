import { MathJaxMhchemFontExtension } from '@mathjax/mathjax-mhchem-font-extension/js/svg.js';
import { liteAdaptor } from '@mathjax/src/js/adaptors/liteAdaptor.js';
import { RegisterHTMLHandler } from '@mathjax/src/js/handlers/html.js';
import '@mathjax/src/js/input/tex/ams/AmsConfiguration.js';
import '@mathjax/src/js/input/tex/base/BaseConfiguration.js';
import '@mathjax/src/js/input/tex/boldsymbol/BoldsymbolConfiguration.js';
import '@mathjax/src/js/input/tex/braket/BraketConfiguration.js';
import '@mathjax/src/js/input/tex/cancel/CancelConfiguration.js';
import '@mathjax/src/js/input/tex/gensymb/GensymbConfiguration.js';
import '@mathjax/src/js/input/tex/mhchem/MhchemConfiguration.js';
import '@mathjax/src/js/input/tex/textmacros/TextMacrosConfiguration.js';
import { TeX } from '@mathjax/src/js/input/tex.js';
import { mathjax } from '@mathjax/src/js/mathjax.js';
import { SVG } from '@mathjax/src/js/output/svg.js';

import { SourceError } from '../sources/SourceError';
import '@mathjax/src/js/util/asyncLoad/esm.js';

const adaptor = liteAdaptor();
RegisterHTMLHandler(adaptor);

const inputJax = new TeX({
  packages: ['base', 'ams', 'boldsymbol', 'braket', 'cancel', 'gensymb', 'mhchem', 'textmacros'],
  formatError: (_jax: unknown, { message }: Error) => {
    throw new SourceError(`invalid LaTeX: ${message}`);
  },
});
// A constant localID gives a glyph the same id in every formula.
const outputJax = new SVG({
  fontCache: 'local',
  localID: 'glyph',
  useXlink: false,
  linebreaks: { inline: false },
});
outputJax.addExtension(MathJaxMhchemFontExtension);
const mathDocument = mathjax.document('', { InputJax: inputJax, OutputJax: outputJax });

/** Returns a container element around an SVG document whose `<defs>` hold the glyph paths. */
export async function typesetLatex(latex: string): Promise<string> {
  const container = await mathDocument.convertPromise(latex, { display: true });
  return adaptor.serializeXML(container);
}
