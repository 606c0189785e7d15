import { buildWorld } from '@tawny/domain/testing';
import { fireEventAsync, screen } from '@testing-library/react-native';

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
