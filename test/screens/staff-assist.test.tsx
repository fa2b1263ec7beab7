import {
  acceptFromList,
  findRow,
  openAlarm,
  screen,
  shows,
  stopsShowing,
  tap,
  type,
  useApp,
} from './support';

const { server, app } = useApp();
const { callSystem } = server;

test('the sheet says how many coworkers it will ring', async () => {
  await server.signIn('priya', { onDuty: true });
  await server.signIn('tomas', { onDuty: true });
  await app.signIn();
  await tap('Staff assist');
  await shows('Rings 1 coworker on duty in your zones');
});

test('the sender is told plainly when it rang nobody', async () => {
  await server.signIn('priya', { onDuty: false });
  await app.signIn();
  await tap('Staff assist');
  await tap('Send');
  await shows('Your staff assist rang nobody');
});

test('its place starts as that of the alarm last accepted', async () => {
  await callSystem.raise({ location: 'Apt 104', priority: 1 });
  await callSystem.raise({ location: 'Apt 112', priority: 2 });
  await app.signIn();
  await acceptFromList('Apt 112');
  await shows('Accepted by you');
  await app.pass({ seconds: 5 });
  await acceptFromList('Apt 104');
  await (await findRow('Apt 104')).findByText('Accepted by you');

  await tap('Staff assist');

  expect(await screen.findByLabelText('Where, Apt 104')).toBeOnTheScreen();
});

test('its place starts as that of the alarm on screen', async () => {
  await callSystem.raise({ location: 'Apt 112' });
  await app.signIn();
  await openAlarm('Apt 112');
  await tap('Staff assist');
  expect(await screen.findByLabelText('Where, Apt 112')).toBeOnTheScreen();
});

test.each([
  ['a listed place can be found', 'DINING', /^Dining room/, 'Dining room'],
  ['any other place can be typed', ' Car park ', 'Use “Car park”', 'Car park'],
])('%s', async (_name, typed, option, location) => {
  const priya = await server.signIn('priya', { onDuty: true });
  await app.signIn();
  await tap('Staff assist');
  await tap('Where');
  await type('Search, or type a place', typed);
  await tap(option);

  await tap('Send');

  await shows('Staff assist sent to 1 coworker');
  expect(await priya.alarms()).toMatchObject([{ location }]);
});

test("a coworker's assist names its sender and quotes the message", async () => {
  const priya = await server.signIn('priya');
  await app.signIn();

  await priya.assist({ location: 'Apt 112', message: 'Need a lift' });

  const assist = await findRow('Apt 112');
  expect(assist.getByText('From Priya Nair')).toBeOnTheScreen();
  expect(assist.getByText('“Need a lift”')).toBeOnTheScreen();
});

test('an assist can be completed as soon as it is accepted', async () => {
  const priya = await server.signIn('priya');
  await priya.assist({ location: 'Apt 112' });
  await app.signIn();
  await acceptFromList('Apt 112');
  expect(await screen.findByRole('button', { name: 'Complete' })).toBeEnabled();
});

describe('its sender', () => {
  async function sendAssist() {
    const priya = await server.signIn('priya', { onDuty: true });
    await app.signIn();
    await tap('Staff assist');
    await tap('Send');
    await shows('From you');
    return priya;
  }

  test('cannot accept it', async () => {
    await sendAssist();
    expect(screen.queryByRole('button', { name: 'Accept' })).toBeNull();
  });

  test('sees who is coming', async () => {
    const priya = await sendAssist();
    const [assist] = await priya.alarms();
    await priya.accept(assist.id);
    await shows('Accepted by Priya Nair');
  });

  test('can cancel it', async () => {
    const priya = await sendAssist();
    await openAlarm('Location not given');
    await tap('Cancel staff assist');
    await shows('Cancelled');
    expect(await priya.alarms()).toEqual([]);
  });
});

test('an assist whose reply is lost closes its sheet once the link is back', async () => {
  await server.signIn('priya', { onDuty: true });
  await app.signIn();
  await tap('Staff assist');
  app.wifi.dropReplies();
  await tap('Send');
  await app.linkIs('lost');

  await app.regainLink();

  await stopsShowing('Where');
  expect(screen.getAllByText('From you')).toHaveLength(1);
});
