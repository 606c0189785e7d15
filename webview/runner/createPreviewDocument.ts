import type { DeviceProgram } from '@tawny/domain/studio';
import { transform } from 'sucrase';

import { instrumentHtml } from './instrumentHtml';
import { instrumentScript, SourceSyntaxError } from './instrumentScript';

/**
 * Blocks `eval`, whose code would have no deadline guard. The frame also inherits the runner page's
 * policy, which blocks the network.
 */
const POLICY_TAG = `<meta http-equiv="Content-Security-Policy" content="script-src 'unsafe-inline'; worker-src 'none'">`;
const DEFAULT_STYLE_TAG =
  '<style>html{font-family:system-ui,sans-serif}button,input{font-size:1rem}</style>';

function createScriptTag(script: string): string {
  return `<script>${script.replace(/<(?=\/script|!--)/gi, '\\x3C')}</script>`;
}

function compileJsx(source: string): string {
  try {
    return transform(source, { transforms: ['jsx', 'imports'], production: true }).code;
  } catch (error) {
    throw new SourceSyntaxError(error);
  }
}

function createReactMarkup(source: string): string {
  const body = instrumentScript(compileJsx(source));
  const result = `exports.default ?? (typeof App === 'undefined' ? undefined : App)`;
  const script = `renderProgram((require, exports) => {${body}\nreturn ${result};})`;
  return `<div id="root"></div>${createScriptTag(script)}`;
}

/** Everything before the learner's code is on line 1, so errors have the learner's line numbers. */
export function createPreviewDocument(program: DeviceProgram, runtimeScript: string): string {
  const { language, source, domChecks = [] } = program;
  const namedScript = JSON.stringify(`${runtimeScript}\n//# sourceURL=runtime.js`);
  return [
    DEFAULT_STYLE_TAG,
    createScriptTag(`eval(${namedScript});startPreview(${JSON.stringify(domChecks)})`),
    POLICY_TAG,
    language === 'react' ? createReactMarkup(source) : instrumentHtml(source),
  ].join('');
}
