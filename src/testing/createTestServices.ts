import { hash } from 'node:crypto';

import {
  buildCataloguePack,
  buildCourse,
  buildCoursePack,
  buildLesson,
} from '@tawny/domain/testing';

import { createFakeApiTransport } from '../../dev/apiTransport.fake';
import { createFakeAudio } from '../../dev/audio.fake';
import { createFakeBundledContent } from '../../dev/bundledContent.fake';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeHaptics } from '../../dev/haptics.fake';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { createFakeLocationSensor, createFakeMotionSensor } from '../../dev/sensors.fake';
import { createFakeSharing } from '../../dev/sharing.fake';
import { createFakeTokenStore } from '../../dev/tokenStore.fake';
import { createFakeWebViewHost } from '../../dev/webViewHost.fake';
import { createFakeWidget } from '../../dev/widget.fake';
import { serializeState } from '../storage/storeFormat';
import { STORE_DEFINITIONS } from '../storage/stores';

/** 19:00 local time. */
export const NOW = new Date(2027, 2, 10, 19);

const DEFAULT_PACKS = {
  catalogue: buildCataloguePack(),
  'course-motion': buildCoursePack({
    lessons: buildCourse().lessonIds.map((id, index) =>
      buildLesson({ id, title: `Lesson ${index + 1}` }),
    ),
  }),
};

function serializeStores(statesByName) {
  return Object.fromEntries(
    Object.entries(statesByName).map(([name, state]) => {
      const definition = STORE_DEFINITIONS[name];
      return [definition.key, serializeState(definition, { ...definition.initialState, ...state })];
    }),
  );
}

/**
 * Fake services for a learner who has finished onboarding. `packs` adds or replaces packs by id,
 * `stores` presets stored state by store name, and any other option replaces that service.
 */
export function createTestServices({ packs = {}, stores = {}, ...overrides } = {}) {
  const settings = { isOnboarded: true, ...stores.settings };
  return {
    apiTransport: createFakeApiTransport(),
    appVersion: '1.0.0',
    audio: createFakeAudio(),
    bundledContent: createFakeBundledContent({ ...DEFAULT_PACKS, ...packs }),
    clock: createFakeClock(NOW),
    findOnDeviceModel: () => undefined,
    haptics: createFakeHaptics(),
    hasher: { calculateSha256: async (text) => hash('sha256', text) },
    keyValueStore: createFakeKeyValueStore(serializeStores({ ...stores, settings })),
    locale: { getLanguageTag: () => 'en-GB' },
    locationSensor: createFakeLocationSensor(),
    motionSensor: createFakeMotionSensor(),
    setNativeColorScheme: () => undefined,
    sharing: createFakeSharing(),
    tokenStore: createFakeTokenStore(createFakeKeyValueStore()),
    webViewHost: createFakeWebViewHost(),
    widget: createFakeWidget(),
    ...overrides,
  };
}
