import { buildWorld } from '@tawny/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { advanceTime } from './advanceTime';
import { createTestServices } from './createTestServices';
import { renderApp } from './renderApp';

/** Jest runs no layout, and a stage renders only once it has a size. The event bubbles up to it. */
export async function layOutStage(layout = { width: 390, height: 600 }) {
  const aboutButton = await screen.findByRole('button', { name: 'About this world' });
  await fireEventAsync(aboutButton, 'layout', { nativeEvent: { layout } });
}

/** Opens a world of `kind` by its deep link. `options` are those of `createTestServices`. */
export function renderWorld(kind, { packs = {}, size, ...options } = {}) {
  const worlds = [buildWorld({ id: kind, kind })];
  const services = createTestServices({ packs: { worlds: { worlds }, ...packs }, ...options });
  return renderApp({ services, path: `worlds/${kind}`, size });
}

/** Returns what screen readers are told between the start of `action` and the scene settling. */
export async function recordAnnouncements(action) {
  await settleScene();
  AccessibilityInfo.announceForAccessibility.mockClear();
  await action();
  await settleScene();
  return AccessibilityInfo.announceForAccessibility.mock.calls.flat();
}

/** React renders only between the steps, and a sampled read-out needs several renders. */
async function settleScene() {
  for (let stepIndex = 0; stepIndex < 8; stepIndex += 1) {
    await advanceTime(250);
  }
}
