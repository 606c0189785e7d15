import { DEFAULT_OWL_APPEARANCE } from '@tawny/domain/companion';
import { formatLocalDate } from '@tawny/domain/progress';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import type { WidgetInfo, WidgetRepresentation } from 'react-native-android-widget';

import { AndroidWidget } from './AndroidWidget';
import { WIDGET_NAME } from './widgetName';
import type { Clock, HomeWidget, KeyValueStore } from '../services/AppServices';
import { renderOwlSvg } from '../utils/owl/renderOwlSvg';
import { DEFAULT_WIDGET_TEXTS, widgetTimelineSchema } from '../utils/widget/widgetTimeline';
import type { WidgetTimeline } from '../utils/widget/widgetTimeline';

const TIMELINE_KEY = 'tawny.widgetTimeline';

/** A widget can be added before the first launch, when no timeline is stored. */
async function readTimeline(keyValueStore: KeyValueStore): Promise<WidgetTimeline> {
  try {
    return widgetTimelineSchema.parse(
      JSON.parse((await keyValueStore.getItem(TIMELINE_KEY)) ?? ''),
    );
  } catch {
    return { owlSvg: renderOwlSvg(DEFAULT_OWL_APPEARANCE), days: [] };
  }
}

/** Android has no timeline API: a periodic headless task draws the current day of the stored one. */
export function registerAndroidWidget(keyValueStore: KeyValueStore, clock: Clock): HomeWidget {
  function renderTimeline(
    { owlSvg, days }: WidgetTimeline,
    size: WidgetInfo,
  ): WidgetRepresentation {
    const today = formatLocalDate(clock.getNow());
    const texts = days.findLast(({ date }) => date <= today) ?? days[0] ?? DEFAULT_WIDGET_TEXTS;
    return {
      light: <AndroidWidget {...texts} owlSvg={owlSvg} size={size} scheme="light" />,
      dark: <AndroidWidget {...texts} owlSvg={owlSvg} size={size} scheme="dark" />,
    };
  }

  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    renderWidget(renderTimeline(await readTimeline(keyValueStore), widgetInfo));
  });

  return {
    async updateTimeline(timeline) {
      await keyValueStore.setItem(TIMELINE_KEY, JSON.stringify(timeline));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderTimeline(timeline, widgetInfo),
      });
    },
  };
}
