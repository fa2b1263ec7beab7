import type { Services } from '@/services';

import type { Relay } from './relay';
import type { TestServer } from './test-server';
import { eventually } from './waiting';

/** What a test does to a running app from outside it: to its Wi-Fi and to time. */
export function phoneControls(
  server: TestServer,
  phone: () => { services: Services; wifi: Relay },
) {
  const stores = () => phone().services.stores;
  const linkIs = (status) => eventually(() => expect(stores().link.getState().status).toBe(status));

  return {
    linkIs,

    async isReadyForAlarms() {
      await linkIs('current');
      await eventually(() =>
        expect(stores().readiness.getState().registration).not.toBe('pending'),
      );
    },

    async loseLink() {
      phone().wifi.cut();
      await linkIs('lost');
    },

    async regainLink() {
      phone().wifi.restore();
      await linkIs('current');
    },

    /** Lets time pass, on the server and on the phone. */
    async pass(duration) {
      const { offsetMs } = stores().clock.getState();
      const before = server.now().getTime();
      await server.advance(duration);
      stores().clock.setState({ offsetMs: offsetMs + server.now().getTime() - before });
    },
  };
}
