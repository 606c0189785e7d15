import { getGreeting } from './getGreeting';

describe('getGreeting', () => {
  it.each([
    [0, 'Hello, night owl'],
    [4, 'Hello, night owl'],
    [5, 'Good morning'],
    [11, 'Good morning'],
    [12, 'Good afternoon'],
    [17, 'Good afternoon'],
    [18, 'Good evening'],
  ])('at local hour %i returns "%s"', (hour, expected) => {
    expect(getGreeting(new Date(2027, 2, 10, hour, 30))).toBe(expected);
  });
});
