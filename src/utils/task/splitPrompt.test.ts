import { splitPrompt } from './splitPrompt';

describe('splitPrompt', () => {
  it.each([
    ['A ball falls. It takes 1.5 s. ', 'How far does it fall?'],
    ['A ball falls. ', 'How far does it fall? Ignore the air.'],
    ['Four balls fall. ', 'Put them in order.'],
    ['', 'How far does a ball fall in 1.5 s?'],
    ['', 'Who wrote *Mrs. Dalloway*?'],
  ])('separates "%s" from "%s"', (premise, question) => {
    expect(splitPrompt(premise + question)).toEqual([premise, question]);
  });
});
