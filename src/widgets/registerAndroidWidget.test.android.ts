import { AppRegistry, NativeModules } from 'react-native';

import { WIDGET_NAME } from './widgetName';
import { createFakeClock } from '../../dev/clock.fake';
import { createFakeKeyValueStore } from '../../dev/keyValueStore.fake';
import { FROZEN_CACHE_ITEMS } from '../storage/testing/frozenItems';

const WIDGET_INFO = { widgetName: WIDGET_NAME, widgetId: 1, width: 260, height: 130 };
const TIMELINE = {
  owlSvg: '<svg/>',
  days: [
    { date: '2027-03-08', streakText: '4-day streak', momentTitle: 'Monday' },
    { date: '2027-03-09', streakText: '4-day streak', momentTitle: 'Tuesday' },
    { date: '2027-03-10', streakText: 'Start a streak', momentTitle: 'Wednesday' },
  ],
};

// The library reads its native module on import.
const drawWidgetById = jest.fn();
NativeModules.AndroidWidget = { drawWidgetById, getWidgetInfo: async () => [WIDGET_INFO] };
const { registerAndroidWidget } = jest.requireActual('./registerAndroidWidget');

/** Starts a process on `date`. `runHeadlessTask` is Android's periodic update. */
function startProcess(date, keyValueStore = createFakeKeyValueStore()) {
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const widget = registerAndroidWidget(keyValueStore, createFakeClock(new Date(`${date}T09:00`)));
  const [, getTask] = registerTask.mock.lastCall;
  const runHeadlessTask = (overrides) =>
    getTask()({ ...WIDGET_INFO, widgetAction: 'WIDGET_UPDATE', ...overrides });
  return { widget, keyValueStore, runHeadlessTask };
}

function listPropValues(name, node = drawWidgetById.mock.lastCall[0].light) {
  return [
    node.props[name] ?? [],
    ...node.children.map((child) => listPropValues(name, child)),
  ].flat();
}

beforeEach(() => drawWidgetById.mockClear());

describe('the Android widget', () => {
  it('shows the owl, the streak and the moment after an update', async () => {
    await startProcess('2027-03-08').widget.updateTimeline(TIMELINE);

    expect(listPropValues('svgString')).toEqual(['<svg/>']);
    expect(listPropValues('text')).toEqual(['4-day streak', 'Monday']);
  });

  it("draws Wednesday's entry in a headless task after the app closed on Monday", async () => {
    const { widget, keyValueStore } = startProcess('2027-03-08');
    await widget.updateTimeline(TIMELINE);

    await startProcess('2027-03-10', keyValueStore).runHeadlessTask();

    expect(listPropValues('text')).toEqual(['Start a streak', 'Wednesday']);
  });

  it('draws the timeline that release 1.0.0 stored', async () => {
    await startProcess('2027-03-10', createFakeKeyValueStore(FROZEN_CACHE_ITEMS)).runHeadlessTask();

    expect(listPropValues('text')).toEqual(['4-day streak', 'The rings of Saturn']);
  });

  it('opens Home', async () => {
    await startProcess('2027-03-08').runHeadlessTask();

    expect(drawWidgetById.mock.lastCall[0].dark.props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'tawny://home' },
    });
  });

  it('stacks its content when it is narrow', async () => {
    await startProcess('2027-03-08').runHeadlessTask({ width: 180, height: 220 });

    expect(listPropValues('orientation')[0]).toBe('VERTICAL');
  });

  it.each([{}, { 'tawny.widgetTimeline': '{"days":' }])(
    'shows the default texts when storage holds %j',
    async (items) => {
      await startProcess('2027-03-08', createFakeKeyValueStore(items)).runHeadlessTask();

      expect(listPropValues('text')).toEqual(['Start a streak', 'Learn something new today']);
    },
  );
});
