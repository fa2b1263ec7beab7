import { setAppState } from '@test/fakes/fake-app-state';
import { netInfo, reportNetwork } from '@test/fakes/fake-network';

import {
  act,
  findRow,
  pullToRefresh,
  openAlarm,
  openTab,
  screen,
  shows,
  stopsShowing,
  useApp,
  waitFor,
} from './support';

const { server, app } = useApp();
const { callSystem } = server;

const DISCONNECTED = 'Disconnected – alarms may be missing';
const CALL_SYSTEM_SILENT = 'Call system not responding – alarms may be missing';
const CALM = 'No active alarms in your zones';

test('a lost link shows the banner, keeps the rows and disables the actions', async () => {
  await callSystem.raise();
  await app.signIn();

  app.wifi.cut();

  await shows(DISCONNECTED);
  expect((await findRow('Apt 104')).getByRole('button', { name: 'Accept' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Staff assist' })).toBeDisabled();
  expect(screen.getByRole('switch')).toBeDisabled();
});

test('a link whose packets just vanish shows the banner', async () => {
  await app.signIn();
  app.wifi.freeze();
  await shows(DISCONNECTED);
});

test('Wi-Fi going off shows the banner without waiting for a ping', async () => {
  await app.signIn();
  app.wifi.freeze();
  act(() => reportNetwork(false));
  expect(screen.getByText(DISCONNECTED)).toBeOnTheScreen();
});

test('a phone that wrongly reports no network connects all the same', async () => {
  await app.signIn();
  act(() => reportNetwork(false));
  await stopsShowing(DISCONNECTED);
});

test('the phone probes no address on the internet to judge its network', () => {
  const [[{ reachabilityShouldRun }]] = netInfo.configure.mock.calls;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each(['Messages', 'Directory', 'Settings'])('the banner shows on %s', async (tab) => {
  await app.signIn();
  await openTab(tab);
  app.wifi.cut();
  await shows(DISCONNECTED);
});

test("the banner shows on an alarm's detail", async () => {
  await callSystem.raise();
  await app.signIn();
  await openAlarm('Apt 104');
  app.wifi.cut();
  await shows(DISCONNECTED);
});

test('an empty list is not called calm while the link is lost', async () => {
  await app.signIn();
  await app.loseLink();
  await shows('Alarms cannot be checked');
  expect(screen.queryByText(CALM)).toBeNull();
});

test('a launch with no link stays signed in, and says that it is disconnected', async () => {
  await app.signIn();
  app.wifi.cut();
  await app.launch();
  await shows(DISCONNECTED);
});

test('what was raised and cancelled in a dead spot is right on return', async () => {
  const cancelled = await callSystem.raise({ location: 'Apt 104' });
  await app.signIn();
  await app.loseLink();
  await callSystem.raise({ location: 'Apt 112' });
  await callSystem.cancel(cancelled.id);

  await app.regainLink();

  await shows('Apt 112');
  expect(screen.queryByText('Apt 104')).toBeNull();
});

test('the phone comes back by itself after the server has been down for ten minutes', async () => {
  await app.signIn();
  await server.stop();
  await shows(DISCONNECTED);
  await app.pass({ minutes: 10 });

  await server.start();

  await shows(CALM);
});

describe('when the socket reconnects but the refetch fails', () => {
  async function reconnectWithFailingList() {
    await app.signIn();
    await app.loseLink();
    const list = jest.spyOn(app.services.api.alarms, 'list').mockRejectedValue(new Error());
    app.wifi.restore();
    await waitFor(() => expect(list.mock.calls.length).toBeGreaterThan(1));
    return list;
  }

  test('the banner stays', async () => {
    await reconnectWithFailingList();
    expect(screen.getByText(DISCONNECTED)).toBeOnTheScreen();
  });

  test('it is tried until it succeeds', async () => {
    const list = await reconnectWithFailingList();
    list.mockRestore();
    await shows(CALM);
  });
});

test('pulling the list down fetches it again', async () => {
  await app.signIn();
  app.stopHearingEvents();
  await callSystem.raise();
  await pullToRefresh();
  await shows('Apt 104');
});

test('returning to the app fetches the list again', async () => {
  await app.signIn();
  act(() => setAppState('background'));
  app.stopHearingEvents();
  await callSystem.raise();
  act(() => setAppState('active'));
  await shows('Apt 104');
});

describe('a silent call system', () => {
  async function letItFallSilent() {
    await callSystem.putFacility({ callSystemSilenceSeconds: 90 });
    await app.signIn();
    await app.pass({ seconds: 120 });
    await shows(CALL_SYSTEM_SILENT);
  }

  test('is not called calm', async () => {
    await letItFallSilent();
    expect(screen.queryByText(CALM)).toBeNull();
  });

  test('loses its banner at the next heartbeat', async () => {
    await letItFallSilent();
    await callSystem.heartbeat();
    await stopsShowing(CALL_SYSTEM_SILENT);
  });
});
