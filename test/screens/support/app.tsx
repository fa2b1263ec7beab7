import '@/translations';

import { cleanupAsync, configure, render, screen } from '@testing-library/react-native';
import { requireContext } from 'expo-router/build/testing-library/context-stubs';
import { toast } from 'sonner-native';

import { Root } from '@/root';
import { type Services, startServices } from '@/services';
import { createFakeDevice } from '@test/fakes/fake-device';
import { PASSWORD, type Relay, startRelay, useTestServer } from '@test/harness';
import { phoneControls } from '@test/harness/phone-controls';

import { tap, type } from './queries';
import { loadStyles } from './styles';

// The limit is only there to end a test that has failed.
configure({ asyncUtilTimeout: 30_000 });

const realDateNow = Date.now;

/** Gives each test a real server, and the whole app on a fake phone. A console warning fails it. */
export function useApp() {
  const server = useTestServer();
  const routes = requireContext(`${process.cwd()}/src/app`);
  const complaints = [];

  const app = {
    device: createFakeDevice(),
    services: null as Services,
    /** The phone's way to the server. */
    wifi: null as Relay,
    ...phoneControls(server, () => app),

    /** Starts the app, after killing any launch before it. */
    async launch() {
      await app.kill();
      app.services = startServices(app.device);
      await app.openScreens();
    },

    /** Mounts the screens anew over services that are running, as after a swipe away. */
    async openScreens() {
      await cleanupAsync();
      render(<Root services={app.services} routes={routes} />);
      await screen.findAllByRole('heading');
    },

    async kill() {
      await cleanupAsync();
      app.services?.stop();
    },

    /** Fills in the form that is showing and sends it. */
    async submitSignIn({ address = app.wifi.url, username = 'jo', password = PASSWORD } = {}) {
      await type('Username', username);
      await type('Password', password);
      if (screen.queryByLabelText('Server address')) await type('Server address', address);
      await tap('Sign in');
    },

    /** Launches the app and signs in, up to a list that is known to be current. */
    async signIn(username = 'jo') {
      await app.launch();
      await app.submitSignIn({ username });
      await app.isReadyForAlarms();
    },

    /** Keeps the phone behind the server, as if every event were still on its way. */
    stopHearingEvents() {
      for (const event of ['alarm:new', 'alarm:update', 'push'] as const) {
        app.services.connection.liveSocket().off(event);
      }
    },
  };

  beforeEach(async () => {
    // The server's events arrive when they will, as on a phone, and not inside act().
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
    for (const level of ['warn', 'error'] as const) {
      jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
    }
    loadStyles();
    app.wifi = await startRelay(server.url);
    app.device = createFakeDevice();
  });

  afterEach(async () => {
    toast.dismiss();
    await app.kill();
    await app.wifi.close();
    Date.now = realDateNow;
    performance.now = jest.fn(Date.now);
    expect(complaints.splice(0)).toEqual([]);
  });

  return { server, app };
}
