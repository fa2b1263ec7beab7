const listeners = new Set<(state: { isConnected: boolean }) => void>();

export const netInfo = {
  configure: jest.fn(),
  addEventListener(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** What the phone's radio reports. Whether packets pass is up to the test's relay. */
export const reportNetwork = (isConnected: boolean) =>
  listeners.forEach((listener) => listener({ isConnected }));
