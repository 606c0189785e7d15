import React from 'react';
import ReactDom from 'react-dom';
import ReactDomClient from 'react-dom/client';

import { startPreview } from '../html/startPreview';

const MODULES: Record<string, unknown> = {
  react: React,
  'react-dom': ReactDom,
  'react-dom/client': ReactDomClient,
};

/** Evaluates the learner's module, and returns its default export or its `App`. */
type EvaluateModule = (
  requireModule: (name: string) => unknown,
  moduleExports: object,
) => React.ComponentType | undefined;

/** React only warns about an effect that sets state on every render, and then renders for ever. */
function throwOnRenderLoop(): void {
  const logError = console.error;
  console.error = (...values: unknown[]) => {
    const [message] = values;
    if (typeof message === 'string' && message.startsWith('Maximum update depth exceeded')) {
      throw new Error(message);
    }
    logError(...values);
  };
}

function renderProgram(evaluateModule: EvaluateModule): void {
  const importedNames = new Set<string>();

  function requireModule(name: string): unknown {
    if (!Object.hasOwn(MODULES, name)) {
      throw new Error(`"${name}" can’t be imported here. You can import from "react".`);
    }
    importedNames.add(name);
    return MODULES[name];
  }

  throwOnRenderLoop();
  const App = evaluateModule(requireModule, {});
  const container = document.getElementById('root');
  const createsOwnRoot = importedNames.has('react-dom/client');
  if (createsOwnRoot || !container) return;
  if (!App) {
    throw new Error('Write a component called App, so that there is something to show.');
  }
  let hasFailed = false;
  // The default handler adds advice about error boundaries, which would bury the error.
  const root = ReactDomClient.createRoot(container, {
    onUncaughtError(error) {
      hasFailed = true;
      reportError(error);
    },
  });
  ReactDom.flushSync(() => root.render(React.createElement(App)));
  if (!hasFailed && !container.hasChildNodes()) {
    console.warn('App shows nothing yet. Does it return its tags?');
  }
}

// The document from createPreviewDocument calls the functions, and compiled JSX refers to React.
Object.assign(window, { startPreview, renderProgram, React });
