import '@/translations';

import { ageText, countdownText, durationText, secondsBetween } from '../duration-text';

test.each([
  [0, '0s'],
  [59, '59s'],
  [270, '4m 30s'],
  [1501, '25m 1s'],
  [3900, '1h 5m'],
])('%i seconds read as %s', (seconds, text) => {
  expect(durationText(seconds)).toBe(text);
});

test('an age drops its seconds at ten minutes', () => {
  expect([599, 600].map(ageText)).toEqual(['9m 59s', '10m']);
});

test('a countdown rounds its minutes up, then counts seconds', () => {
  expect([241, 60, 59].map(countdownText)).toEqual(['5m', '1m', '59s']);
});

test('no time has passed since a moment in the future', () => {
  expect(secondsBetween('2027-01-07T10:00:05Z', '2027-01-07T10:00:00Z')).toBe(0);
});
