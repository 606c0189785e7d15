import type { DeviceProgram } from '@tawny/domain/studio';
import { transform } from 'sucrase';

import { createDataUrl } from '../runtimes/html/errorDetails';
import { instrumentDocument } from '../runtimes/html/instrumentHtml';
import { instrumentScript, SourceSyntaxError } from '../runtimes/script/instrumentScript';

/**
 * Blocks `eval`, whose code would have no deadline guard, and turns on the Trusted Types policy of
 * `instrumentInsertedCode`. The frame also inherits the runner page's policy, which blocks the
 * network.
 */
const POLICY_TAG = `<meta http-equiv="Content-Security-Policy" content="script-src 'unsafe-inline' data:; worker-src 'none'; require-trusted-types-for 'script'; trusted-types default">`;
const DEFAULT_STYLE_TAG =
  '<style>html{font-family:system-ui,sans-serif}button,input{font-size:1rem}</style>';

function createScriptTag(script: string): string {
  return `<script>${script.replace(/<(?=\/script|!--)/gi, '\\x3C')}</script>`;
}

/** WebKit also keeps the error details of a blob that the frame creates, and its URL is short. */
function createRuntimeTag(runtimeScript: string): string {
  const blob = `new Blob([${JSON.stringify(runtimeScript)}], { type: 'text/javascript' })`;
  return createScriptTag(
    `document.write('<script src="' + URL.createObjectURL(${blob}) + '"></script>')`,
  );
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
  return `<div id="root"></div><script src="${createDataUrl(script)}"></script>`;
}

/** Everything before the learner's code is on line 1, so errors have the learner's line numbers. */
export function createPreviewDocument(program: DeviceProgram, runtimeScript: string): string {
  const { language, source, domChecks = [] } = program;
  return [
    DEFAULT_STYLE_TAG,
    createRuntimeTag(runtimeScript),
    createScriptTag(`startPreview(${JSON.stringify(domChecks)})`),
    POLICY_TAG,
    language === 'react' ? createReactMarkup(source) : instrumentDocument(source),
  ].join('');
}
