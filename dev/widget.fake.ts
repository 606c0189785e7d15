import type { HomeWidget } from '../src/services/AppServices';
import type { WidgetTimeline } from '../src/utils/widget/widgetTimeline';

interface FakeWidget extends HomeWidget {
  timelines: WidgetTimeline[];
}

export function createFakeWidget(): FakeWidget {
  const timelines: WidgetTimeline[] = [];
  return {
    timelines,
    updateTimeline: async (timeline) => {
      timelines.push(timeline);
    },
  };
}
