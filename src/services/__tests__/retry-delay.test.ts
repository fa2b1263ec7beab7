import { retryDelay } from '../retry-delay';

test('the wait between attempts grows', () => {
  expect(retryDelay(3)).toBeGreaterThan(retryDelay(0));
});

test('the wait is at most two seconds, however long the server has been away', () => {
  expect(retryDelay(100_000)).toBeLessThanOrEqual(2000);
});
