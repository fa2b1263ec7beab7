import '@/translations';

import { startServices } from '@/services';
import { setAppState } from '@test/fakes/fake-app-state';
import { createFakeDevice } from '@test/fakes/fake-device';
import { PASSWORD, startRelay, useTestServer } from '@test/harness';
import { phoneControls } from '@test/harness/phone-controls';
import { eventually } from '@test/harness/waiting';

/** Gives each test a real server, and a phone that runs its services with no screen mounted. */
export function usePocket() {
  const server = useTestServer();

  const phone = {
    device: createFakeDevice(),
    services: null,
    /** The phone's way to the server. */
    wifi: null,
    ...phoneControls(server, () => phone),

    /** Starts the app, after killing any launch before it. */
    launch() {
      phone.services?.stop();
      phone.services = startServices(phone.device);
    },

    async signIn(username = 'jo') {
      await phone.services.account.signIn(phone.wifi.url, { username, password: PASSWORD });
      await phone.isReadyForAlarms();
    },

    /** Resolves to the alarm once the phone knows of this change to it. */
    async hears(change) {
      const alarm = await change;
      const known = () => phone.services.stores.alarms.getState().ledger.get(alarm.id)?.alarm;
      await eventually(() => expect(known()?.revision).toBeGreaterThanOrEqual(alarm.revision));
      return alarm;
    },

    /** The titles of the notifications that are showing. */
    titles: () => [...phone.device.notifier.shown.values()].map((notice) => notice.title),
  };

  beforeEach(async () => {
    setAppState('background');
    phone.wifi = await startRelay(server.url);
    phone.device = createFakeDevice();
    phone.services = startServices(phone.device);
  });

  afterEach(async () => {
    phone.services.stop();
    await phone.wifi.close();
  });

  const raise = (request?) => phone.hears(server.callSystem.raise(request));
  return { server, phone, pass: phone.pass, raise };
}
