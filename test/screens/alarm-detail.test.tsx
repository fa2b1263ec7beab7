import {
  fireEvent,
  openAlarm,
  screen,
  shows,
  stopsShowing,
  tap,
  useApp,
  waitFor,
  within,
} from './support';

const { server, app } = useApp();
const { callSystem } = server;

async function openNewAlarm(request?) {
  const alarm = await callSystem.raise(request);
  await app.signIn();
  await openAlarm('Apt 104');
  return alarm;
}

const actions = () =>
  screen
    .getAllByRole('button')
    .map((button) => button.props.accessibilityLabel)
    .filter((name) => !['Back', 'Staff assist', 'Hush for a minute'].includes(name));

const offers = (...names) => waitFor(() => expect(actions()).toEqual(names));

const timerCard = () => within(screen.getByTestId('timer-card'));

test('an open alarm offers Accept', async () => {
  await openNewAlarm();
  await offers('Accept');
});

test('a deferrable alarm offers Defer beside Accept', async () => {
  await openNewAlarm({ typeId: 'callButton' });
  await offers('Defer', 'Accept');
});

test('a reset alarm no longer offers Defer', async () => {
  const alarm = await openNewAlarm({ typeId: 'callButton' });
  await callSystem.reset(alarm.id);
  await offers('Accept');
});

test('its holder is offered Hand back, Add note and Complete', async () => {
  await openNewAlarm();
  await tap('Accept');
  await offers('Hand back', 'Add note', 'Complete');
});

test('an alarm that a coworker takes while it is open offers only the way back', async () => {
  const priya = await server.signIn('priya');
  const alarm = await openNewAlarm();
  await priya.accept(alarm.id);
  await offers('Back to alarms');
});

test('an alarm that is cancelled while it is open says why', async () => {
  const alarm = await openNewAlarm();
  await callSystem.cancel(alarm.id);
  expect(await timerCard().findByText('Cancelled by the call system')).toBeOnTheScreen();
});

test('an alarm that a coworker completes while it is open shows its final time', async () => {
  const priya = await server.signIn('priya');
  const alarm = await openNewAlarm();
  await priya.accept(alarm.id);
  await callSystem.reset(alarm.id);
  await server.advance({ seconds: 95 });

  await priya.complete(alarm.id);

  await timerCard().findByText('Completed by Priya Nair');
  expect(timerCard().getByText('1m 35s')).toBeOnTheScreen();
});

test('an alarm that finished while the link was down shows as finished afterwards', async () => {
  const alarm = await openNewAlarm();
  await app.loseLink();
  await callSystem.cancel(alarm.id);
  await app.regainLink();
  expect(await timerCard().findByText('Cancelled')).toBeOnTheScreen();
});

test("an alarm that leaves the user's zones while it is open is taken off the screen", async () => {
  await openNewAlarm();
  await callSystem.putUser('jo', { zoneIds: ['west'], password: null });
  await shows('This alarm is not available');
});

test('Hand back opens the alarm again', async () => {
  await openNewAlarm();
  await tap('Accept');
  await tap('Hand back');
  expect(await timerCard().findByText('Open')).toBeOnTheScreen();
});

test('the timeline says why an alarm was taken from its holder', async () => {
  await openNewAlarm();
  await tap('Accept');
  await offers('Hand back', 'Add note', 'Complete');
  await app.pass({ minutes: 10 });
  await shows('Not reset in time after you accepted');
});

test("the timeline starts with the raise when the call system's clock is fast", async () => {
  await openNewAlarm({ raisedAt: '2027-01-07T10:00:40Z' });
  await tap('Accept');
  await waitFor(() =>
    expect(screen.getByTestId('timeline')).toHaveTextContent(/Raised.*Accepted by you/),
  );
});

test('a timeline that could not be loaded offers another try', async () => {
  await callSystem.raise();
  await app.signIn();
  jest.spyOn(app.services.api.alarms, 'get').mockRejectedValueOnce(new Error());
  fireEvent.press(await screen.findByText('Apt 104'));

  await tap('Try again');

  await shows('Raised');
});

test('its buttons are disabled while the link is lost', async () => {
  await openNewAlarm();
  await app.loseLink();
  await waitFor(() => expect(screen.getByRole('button', { name: 'Accept' })).toBeDisabled());
});

test('an escalation shows its level and the zones that it added', async () => {
  await openNewAlarm();
  await app.pass({ minutes: 2 });
  await shows('Priority 2 · level 1');
  await shows('Also sent to West Wing');
});

test('the encounter time runs from the reset, not from the call', async () => {
  const alarm = await openNewAlarm({ raisedAt: '2027-01-07T09:30:00Z' });
  await callSystem.reset(alarm.id, { clearedAt: '2027-01-07T09:56:00Z' });
  await shows('since the reset at 3:56:00 AM');
  await shows(/^4m \d+s$/);
});

test('an encounter across the end of summer time has local times and its true length', async () => {
  const beforeClocksGoBack = Date.parse('2027-11-07T01:58:00-05:00');
  await server.advance({ seconds: (beforeClocksGoBack - +server.now()) / 1000 });
  const priya = await server.signIn('priya');
  const alarm = await openNewAlarm();
  await priya.accept(alarm.id);
  await callSystem.reset(alarm.id);
  await shows('since the reset at 1:58:00 AM');

  await server.advance({ minutes: 5 });
  await priya.complete(alarm.id);

  await shows('completed at 1:03:00 AM');
  await shows('5m 0s');
});

test('the refusal to complete goes once the device is reset', async () => {
  const alarm = await openNewAlarm();
  await tap('Accept');
  await tap('Complete');
  await shows('Device not yet reset at location');

  await callSystem.reset(alarm.id);

  await stopsShowing('Device not yet reset at location');
});

test('completing returns to the list', async () => {
  const alarm = await openNewAlarm();
  await callSystem.reset(alarm.id);
  await shows('Encounter time');
  await tap('Accept');
  await tap('Complete');
  await shows('What was done');

  await tap('Complete');

  await shows('No active alarms in your zones');
});

test.each(['wing/7?a=1#b', '100%20 sure', '__proto__', 'café 😀'])(
  'an alarm with the id %s opens',
  async (id) => {
    await openNewAlarm({ id });
    await offers('Accept');
  },
);
