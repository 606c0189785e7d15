import { createRunnerClient } from './runnerClient';

const PREVIEW = { language: 'html', source: '<p>Hello</p>' };

function createClient(language = 'html') {
  const page = {
    language,
    sendCommand: jest.fn(),
    readAssetText: jest.fn(),
    remountPage: jest.fn(),
    terminateRenderer: jest.fn(),
  };
  const client = createRunnerClient(page);
  const sendEvent = (event, runId = 1) => client.handleMessage({ type: 'runEvent', runId, event });
  return { client, page, sendEvent };
}

function startPreview() {
  const { client, page, sendEvent } = createClient();
  const statuses = [];
  client.handleMessage({ type: 'ready' });
  void client.startRun(PREVIEW, ({ status }) => statuses.push(status));
  sendEvent({ type: 'started' });
  return { client, page, sendEvent, statuses };
}

describe('createRunnerClient', () => {
  it('sends a run that was started before the page was ready', () => {
    const { client, page } = createClient();
    void client.startRun(PREVIEW);

    client.handleMessage({ type: 'ready' });

    expect(page.sendCommand.mock.calls).toEqual([[{ type: 'run', runId: 1, program: PREVIEW }]]);
  });

  it('replaces a page that freezes after its preview has loaded', () => {
    const { page, sendEvent, statuses } = startPreview();
    sendEvent({ type: 'finished', result: { status: 'success' } });

    jest.advanceTimersByTime(10_000);

    expect(statuses.at(-1)).toBe('timeout');
    expect(page.remountPage).toHaveBeenCalledTimes(1);
  });

  it('terminates the renderer of a frozen preview', () => {
    const { page } = startPreview();

    jest.advanceTimersByTime(10_000);

    expect(page.terminateRenderer).toHaveBeenCalledTimes(1);
  });

  it.each([
    [1, 0],
    [2, 1],
  ])(
    'removes a live preview after %i unanswered pings with %i terminations',
    (pingCount, expectedCallCount) => {
      const { client, page, sendEvent } = startPreview();
      sendEvent({ type: 'finished', result: { status: 'success' } });
      jest.advanceTimersByTime(pingCount * 1000);

      client.stopRun();

      expect(page.terminateRenderer).toHaveBeenCalledTimes(expectedCallCount);
    },
  );

  it('keeps the renderer when it stops a worker', () => {
    const { client, page } = createClient('python');
    void client.startRun({ language: 'python', source: 'while True: pass' });

    client.stopRun();

    expect(page.terminateRenderer).not.toHaveBeenCalled();
  });

  it('keeps the next run when the termination ends the replacement page', () => {
    const { client, page } = startPreview();
    void client.startRun(PREVIEW);

    client.handleCrash();
    client.handleMessage({ type: 'ready' });

    expect(page.sendCommand).toHaveBeenLastCalledWith({ type: 'run', runId: 2, program: PREVIEW });
  });

  it('keeps a page that answers pings', () => {
    const { client, page } = startPreview();
    page.sendCommand.mockImplementation(() => client.handleMessage({ type: 'pong' }));

    jest.advanceTimersByTime(60_000);

    expect(page.remountPage).not.toHaveBeenCalled();
  });

  it.each([
    ['handleCrash', 'outOfMemory'],
    ['stopRun', 'stopped'],
  ])('replaces the page on %s', (methodName, expectedStatus) => {
    const { client, page, statuses } = startPreview();

    client[methodName]();

    expect(statuses.at(-1)).toBe(expectedStatus);
    expect(page.remountPage).toHaveBeenCalledTimes(1);
  });

  it('does not attribute the crash of an idle preview to its memory use', () => {
    const { client, sendEvent, statuses } = startPreview();
    sendEvent({ type: 'finished', result: { status: 'success' } });

    client.handleCrash();

    expect(statuses.at(-1)).toBe('crashed');
  });

  it('ignores an event of another run', () => {
    const { sendEvent, statuses } = startPreview();

    sendEvent({ type: 'finished', result: { status: 'error' } }, 0);

    expect(statuses.at(-1)).toBe('running');
  });
});
