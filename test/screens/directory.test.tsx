import { openTab, screen, shows, tap, type, useApp, waitFor, within } from './support';

const { server, app } = useApp();

async function openDirectory() {
  await app.signIn();
  await openTab('Directory');
}

const lists = (...names) =>
  waitFor(() =>
    expect(
      screen
        .queryAllByLabelText(/, (On duty|Logged in|Offline),/)
        .map((row) => row.props.accessibilityLabel.split(',')[0]),
    ).toEqual(names),
  );

test('everyone is listed by presence and then name, web-client users too', async () => {
  await server.signIn('tomas', { onDuty: true });
  await openDirectory();
  await lists('Tomás Alves', 'Jo Reyes (you)', 'Dana Brooks', 'Priya Nair');
});

test("a coworker's dot changes as they go on duty", async () => {
  const priya = await server.signIn('priya');
  await openDirectory();
  const dot = () => within(screen.getByLabelText(/^Priya Nair/)).getByTestId(/^dot-/).props.testID;
  await waitFor(() => expect(dot()).toBe('dot-loggedIn'));

  await priya.setDuty(true);

  await waitFor(() => expect(dot()).toBe('dot-onDuty'));
});

test('someone in a dead spot stays on duty, with when they were last seen', async () => {
  const priya = await server.signIn('priya', { onDuty: true });
  await openDirectory();

  priya.disconnect();
  await shows('East Wing · last seen just now');
  await app.pass({ minutes: 6, seconds: 5 });

  expect(
    await screen.findByLabelText('Priya Nair, On duty, East Wing, last seen 6 min ago'),
  ).toBeOnTheScreen();
});

test.each([' TOMAS ', 'west', 'alves tom'])(
  'a search for "%s" finds Tomás Alves',
  async (search) => {
    await openDirectory();
    await type('Search by name or zone', search);
    await lists('Tomás Alves');
  },
);

test('a search that finds nobody says so', async () => {
  await openDirectory();
  await type('Search by name or zone', 'zebra');
  await shows('Nobody matches “zebra”');
});

test('a removed account leaves the directory', async () => {
  await openDirectory();
  await server.callSystem.deleteUser('priya');
  await lists('Jo Reyes (you)', 'Dana Brooks', 'Tomás Alves');
});

test('a tap opens the chat that there already is with that person', async () => {
  const priya = await server.signIn('priya');
  await priya.send((await priya.openConversation(['jo'])).id, 'Break at 11?');
  await openDirectory();
  await tap(/^Priya Nair/);
  await shows('Break at 11?');
});

test('a first chat cannot be started without a link, and says why', async () => {
  await openDirectory();
  await app.loseLink();
  await tap(/^Priya Nair/);
  await shows('A new chat can be started once the server answers again');
});

test('a directory that could not be loaded says so', async () => {
  await app.signIn();
  app.wifi.cut();
  await app.launch();
  await openTab('Directory');
  await shows('The directory could not be loaded');
});
