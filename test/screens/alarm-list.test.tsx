import { getCalendars } from 'expo-localization';
import { AccessibilityInfo } from 'react-native';

import {
  acceptFromList,
  findRow,
  fireEvent,
  letRowsSettle,
  openTab,
  row,
  rowSentences,
  screen,
  shows,
  stopsShowing,
  tap,
  useApp,
  waitFor,
} from './support';

const { server, app } = useApp();
const { callSystem } = server;

const listedLocations = () => rowSentences().map((sentence) => sentence.split(', ')[1]);

test('rows are in order of priority, then age', async () => {
  await callSystem.raise({ location: 'Newer', raisedAt: '2027-01-07T09:59:00Z' });
  await callSystem.raise({ location: 'Older', raisedAt: '2027-01-07T09:58:00Z' });
  await app.signIn();
  await callSystem.raise({ location: 'Urgent', priority: 1 });
  await waitFor(() => expect(listedLocations()).toEqual(['Urgent', 'Older', 'Newer']));
});

test("a row's age runs", async () => {
  await callSystem.raise();
  await app.signIn();
  await app.pass({ minutes: 25 });
  await shows('25m');
});

test("ages are right when the phone's clock is ten minutes fast", async () => {
  const startedAt = Date.now();
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => +server.now() + 600_000 + realNow() - startedAt);
  await callSystem.raise({ raisedAt: '2027-01-07T09:45:00Z' });

  await app.signIn();

  await shows('15m');
});

test("setting the phone's clock in mid-shift changes no age", async () => {
  await app.signIn();
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + 9 * 3600_000);

  await callSystem.raise({ raisedAt: '2027-01-07T09:45:00Z' });

  await shows('15m');
});

test("times follow the phone's 24-hour habit", async () => {
  getCalendars.mockReturnValue([{ uses24hourClock: true }]);
  await callSystem.raise({ raisedAt: '2027-01-07T03:30:00Z' });
  await app.signIn();
  await shows('Jan 6, 21:30');
});

test('Accept takes one tap, and a coworker hears who is going', async () => {
  const priya = await server.signIn('priya');
  await callSystem.raise();
  await app.signIn();

  await acceptFromList('Apt 104');

  await waitFor(() =>
    expect(priya.received('alarm:update')).toMatchObject([{ acceptedByName: 'Jo Reyes' }]),
  );
});

test('an Accept that comes second names who came first', async () => {
  const priya = await server.signIn('priya');
  const alarm = await callSystem.raise();
  await app.signIn();
  app.stopHearingEvents();
  await priya.accept(alarm.id);

  await acceptFromList('Apt 104');

  await shows('Already accepted by Priya Nair');
});

test('a tap on a row that has just moved accepts nothing', async () => {
  await callSystem.raise({ location: 'Apt 104' });
  await app.signIn();
  await findRow('Apt 104');
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 1000);
  await callSystem.raise({ location: 'Apt 112', priority: 1 });
  await findRow('Apt 112');

  fireEvent.press(row('Apt 104').getByRole('button', { name: 'Accept' }));

  expect(row('Apt 104').getByRole('button', { name: 'Accept' })).not.toBeBusy();
});

test('a row that has not moved takes a tap just after another is added below it', async () => {
  await callSystem.raise({ location: 'Apt 104' });
  await app.signIn();
  await findRow('Apt 104');
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 1000);
  await callSystem.raise({ location: 'Apt 112', priority: 9 });
  await findRow('Apt 112');

  fireEvent.press(row('Apt 104').getByRole('button', { name: 'Accept' }));

  await shows('Accepted by you');
});

test('a tap just after a banner has moved the list accepts nothing', async () => {
  await callSystem.raise();
  await app.signIn();
  await findRow('Apt 104');
  jest.spyOn(performance, 'now').mockReturnValue(performance.now() + 1000);
  fireEvent(screen.getByTestId('alarm-list-frame'), 'layout', {
    nativeEvent: { layout: { y: 40 } },
  });

  fireEvent.press(row('Apt 104').getByRole('button', { name: 'Accept' }));

  expect(row('Apt 104').getByRole('button', { name: 'Accept' })).not.toBeBusy();
});

test('a cancelled alarm leaves the list', async () => {
  const alarm = await callSystem.raise();
  await app.signIn();
  await shows('Apt 104');
  await callSystem.cancel(alarm.id);
  await shows('No active alarms in your zones');
});

test('an alarm that was reset unanswered waits at the foot of the list', async () => {
  const urgent = await callSystem.raise({ location: 'Apt 104', priority: 1 });
  await callSystem.raise({ location: 'Apt 112', priority: 9 });
  await app.signIn();

  await callSystem.reset(urgent.id);

  await shows('Reset, not yet documented');
  expect(listedLocations()).toEqual(['Apt 112', 'Apt 104']);
});

test('going on duty is seen by coworkers', async () => {
  const priya = await server.signIn('priya');
  await app.signIn();

  await tap('On duty', { role: 'switch' });

  await screen.findByRole('switch', { checked: true });
  expect(await priya.users()).toContainEqual(
    expect.objectContaining({ id: 'jo', presence: 'onDuty' }),
  );
});

test('until the user is on duty, the list says that staff assist will not ring', async () => {
  await app.signIn();
  await shows('Off duty: staff assist will not ring you');
  await tap('On duty', { role: 'switch' });
  await stopsShowing('Off duty: staff assist will not ring you');
});

test('a caregiver with no zones is told so, in place of the empty state', async () => {
  await callSystem.putUser('jo', { zoneIds: [] });
  await app.signIn();
  await shows('You have no zones');
  expect(screen.queryByText('No active alarms in your zones')).toBeNull();
});

test('a change of zones changes the list', async () => {
  await callSystem.raise({ zoneId: 'east', location: 'Apt 104' });
  await callSystem.raise({ zoneId: 'west', location: 'Apt 201' });
  await app.signIn();

  await callSystem.putUser('jo', { zoneIds: ['west'], password: null });

  await waitFor(() => expect(listedLocations()).toEqual(['Apt 201']));
});

test('a web-client user sees alarms without an Accept', async () => {
  await callSystem.putUser('dana', { zoneIds: ['east'] });
  await callSystem.raise();
  await app.signIn('dana');
  expect((await findRow('Apt 104')).queryByRole('button')).toBeNull();
});

test('the strip on another screen leads to the alarm', async () => {
  await app.signIn();
  await openTab('Directory');
  await callSystem.raise();

  await tap(/Apt 104 · Pendant/);

  await shows('Timeline');
});

describe('a screen reader', () => {
  test('hears a row as one sentence', async () => {
    await callSystem.raise();
    await app.signIn();
    await findRow('Apt 104');
    expect(rowSentences()).toEqual([
      'Pendant, Apt 104, Mei Tanaka, Priority 2, Open, raised at 4:00 AM',
    ]);
  });

  test('hears a new alarm announced', async () => {
    await app.signIn();
    await callSystem.raise({ location: 'Apt 112' });
    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
        expect.stringMatching(/^New alarm: Pendant, Apt 112/),
        { priority: 'high' },
      ),
    );
  });

  test('can accept from the row', async () => {
    await callSystem.raise();
    await app.signIn();
    const listed = await screen.findByTestId('alarm-row');
    letRowsSettle();

    fireEvent(listed, 'accessibilityAction', { nativeEvent: { actionName: 'Accept' } });

    await shows('Accepted by you');
  });
});
