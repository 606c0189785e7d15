import { pathToFileURL } from 'node:url';

import { getOutputText } from '@tawny/domain/studio';
import { describe, expect } from 'vitest';

import { createCanaryFile, startLoopbackListener } from '../../backend/src/testing/canaries';
import { extendWithRunner, setUpBrowser } from '../testing/setUpRunner';

const it = extendWithRunner(await setUpBrowser());
/**
 * With "Preload pages" on, the Chromium browser connects to the host of a navigation before it
 * applies the content security policy. Android's WebView never does that.
 */
const itWithoutPreloading = extendWithRunner(
  await setUpBrowser({ net: { network_prediction_options: 2 } }),
);

/** The page can report its load before the navigation replaces it. */
function runUntilNavigated(runner, script) {
  return new Promise((resolve) => {
    runner.startRun({ language: 'html', source: `<script>${script}</script>` }, ({ status }) => {
      if (status === 'navigated') resolve();
    });
  });
}

describe('isolation', () => {
  const createRequestScript = (url) =>
    `const request = new XMLHttpRequest(); request.open('GET', '${url}', false); request.send();`;

  it.for([
    ['javascript', createRequestScript],
    ['html', (url) => `<script>${createRequestScript(url)}</script>`],
    [
      'python',
      (url) =>
        `import pyodide_js\npyodide_js.runPython.constructor("${createRequestScript(url)}")()`,
    ],
  ])('keeps %s from a loopback listener', async ([language, createSource], { runner }) => {
    const listener = await startLoopbackListener();

    const run = await runner.startRun({
      language,
      source: createSource(`http://127.0.0.1:${listener.port}`),
    });

    expect(getOutputText(run, 'stderr')).toContain('NetworkError');
    expect(listener.connectionCount).toBe(0);
  });

  it('loads no image, script, style sheet or frame in a preview', async ({ runner }) => {
    const listener = await startLoopbackListener();
    const url = `http://127.0.0.1:${listener.port}`;
    const source = `<img src="${url}"><script src="${url}"></script><link rel="stylesheet" href="${url}"><iframe src="${url}"></iframe>`;

    const run = await runner.startRun({ language: 'html', source });

    expect([run.status, listener.connectionCount]).toEqual(['success', 0]);
  });

  it.for([
    '<link rel="preconnect" href="URL">',
    '<meta http-equiv="refresh" content="0; url=URL">',
    `<script>document.head.innerHTML += '<link rel="preconnect" href="URL">'</script>`,
    `<script>document.write('<iframe src="URL"></iframe>')</script>`,
    '<template id="hint"><link rel="preconnect" href="URL"></template><script>hint.after(hint.content)</script>',
    `<script>document.head.append(Object.assign(document.createElement('LINK'), { rel: 'preconnect', href: 'URL' }))</script>`,
    `<script>document.head.append(Object.assign(document.createElementNS(document.head.namespaceURI, 'iframe'), { src: 'URL' }))</script>`,
  ])('opens no speculative connection for %s', async (template, { runner }) => {
    const listener = await startLoopbackListener();
    const source = template.replace('URL', `http://127.0.0.1:${listener.port}`);

    const run = await runner.startRun({ language: 'html', source });

    expect([run.status, listener.connectionCount]).toEqual(['success', 0]);
  });

  itWithoutPreloading(
    'opens no connection when a script navigates the preview',
    async ({ runner }) => {
      const listener = await startLoopbackListener();

      await runUntilNavigated(runner, `location = 'http://127.0.0.1:${listener.port}'`);

      expect(listener.connectionCount).toBe(0);
    },
  );

  it('removes a preview that reloads itself', async ({ runner }) => {
    const page = await runner.getPage();

    await runUntilNavigated(runner, 'location.reload()');

    expect(await page.locator('iframe').count()).toBe(0);
  });

  it('hides a local file', async ({ runner }) => {
    const canaryPath = createCanaryFile();

    const run = await runner.startRun({
      language: 'javascript',
      source: createRequestScript(pathToFileURL(canaryPath)),
    });

    expect(getOutputText(run, 'stderr')).toContain('NetworkError');
  });

  it.for(['parent.document', 'localStorage', 'top.location = "about:blank"'])(
    'denies a preview %s',
    async (expression, { runner }) => {
      const run = await runner.startRun({
        language: 'html',
        source: `<script>${expression}</script>`,
      });

      expect(getOutputText(run, 'stderr')).toContain('SecurityError');
    },
  );

  it('ignores a command that a preview posts to the runner page', async ({ runner }) => {
    const message = JSON.stringify({ type: 'clear' });

    const run = await runner.startRun({
      language: 'html',
      source: `<script>parent.postMessage('${message}', '*')</script>`,
    });

    expect(run.status).toBe('success');
  });
});
