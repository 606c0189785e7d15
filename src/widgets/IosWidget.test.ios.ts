import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { IosWidget } from './IosWidget';
import { WIDGET_COLORS } from '../theme';
import { DEFAULT_WIDGET_TEXTS } from '../utils/widget/widgetTimeline';

const BUILD_TIMEOUT_MS = 240_000;
const PROPS = {
  owlImageUri: 'file:///owl.png',
  streakText: '4-day streak',
  momentTitle: 'Saturn floats',
};
const extensionContext = createContext({});

/** Builds the extension's JavaScript runtime with the script and settings of an Xcode debug build. */
function loadExtensionRuntime() {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'tawny-widget-'));
  const bundlePath = path.join(outputDirectory, 'ExpoWidgets.bundle');
  const scriptPath = path.resolve('node_modules/expo-widgets/scripts/build-bundle.mjs');
  try {
    execFileSync(process.execPath, [scriptPath, process.cwd(), '--bundle-output', bundlePath], {
      env: { ...process.env, NODE_ENV: 'production', CONFIGURATION: 'Debug' },
      stdio: 'pipe',
    });
    runInContext(readFileSync(bundlePath, 'utf8'), extensionContext);
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
  runInContext(`__expoWidgetLayout = (${IosWidget})`, extensionContext);
}

function flattenTree(node) {
  return [
    node,
    ...[node.props.children ?? []]
      .flat()
      .filter((child) => child.type)
      .flatMap(flattenTree),
  ];
}

function renderNodes(props, environment = {}) {
  return flattenTree(
    JSON.parse(JSON.stringify(extensionContext.__expoWidgetRender(props, environment))),
  );
}

function listTexts(nodes) {
  return nodes.filter(({ type }) => type === 'TextView').map(({ props }) => props.text);
}

beforeAll(loadExtensionRuntime, BUILD_TIMEOUT_MS);

describe.each(['systemSmall', 'systemMedium'])('IosWidget in the family %s', (widgetFamily) => {
  it('shows the owl, the streak and the moment', () => {
    const nodes = renderNodes(PROPS, { widgetFamily });

    expect(nodes.find(({ type }) => type === 'ImageView').props.uiImage).toBe('file:///owl.png');
    expect(listTexts(nodes)).toEqual(['4-day streak', 'Saturn floats']);
  });

  it('opens Home', () => {
    const [root] = renderNodes(PROPS, { widgetFamily });

    expect(root.props.modifiers).toContainEqual({ $type: 'widgetURL', url: 'tawny://home' });
  });

  it('shows the default texts before the first timeline', () => {
    expect(listTexts(renderNodes({}, { widgetFamily }))).toEqual(
      Object.values(DEFAULT_WIDGET_TEXTS),
    );
  });

  it.each(['light', 'dark'])("uses the theme's %s colours", (colorScheme) => {
    const [root] = renderNodes(PROPS, { widgetFamily, colorScheme });

    expect(new Set(JSON.stringify(root).match(/#\w{6}/g))).toEqual(
      new Set(Object.values(WIDGET_COLORS[colorScheme])),
    );
  });
});
