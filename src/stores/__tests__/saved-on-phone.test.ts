import { createStoresAndApi } from '..';
import released from './storage-1.0.0.json';

const holding = (items) => ({
  getItem: (key) => items[key] ?? null,
  setItem() {},
  removeItem() {},
});

function openReleasedStorage() {
  const items = Object.entries(released).map(([key, value]) => [key, JSON.stringify(value)]);
  const device = {
    secrets: holding({ token: 'abc' }),
    storage: holding(Object.fromEntries(items)),
  };
  return createStoresAndApi(device).stores;
}

test.each(Object.keys(released))('the %s that release 1.0.0 saved opens whole', (name) => {
  expect(openReleasedStorage()[name].getState()).toMatchObject(released[name].state);
});

test('the token that release 1.0.0 saved is found', () => {
  expect(openReleasedStorage().session.getState().token).toBe('abc');
});

test('the refusal of a token that is no longer in use ends nothing', () => {
  const { session } = openReleasedStorage();
  session.getState().refuse('an earlier token');
  expect(session.getState().token).toBe('abc');
});
