import { describeTopicFailure } from './describeTopicFailure';

const NOW = new Date(2027, 2, 10, 19);

describe('describeTopicFailure', () => {
  it.each([
    [new Date(2027, 2, 10, 21, 30), 'ask again today at 21:30.'],
    [new Date(2027, 2, 11, 0, 0, 1), 'ask again tomorrow.'],
    [new Date(2027, 2, 11, 14, 5), 'ask again tomorrow at 14:05.'],
    [new Date(2027, 2, 10), 'You can ask for this topic now.'],
  ])('describes a limit that ends at %s', (retryTime, expectedText) => {
    const failure = { failureCode: 'rate_limited', retryAt: retryTime.getTime() };

    expect(describeTopicFailure(failure, NOW, 'en-GB')).toContain(expectedText);
  });
});
