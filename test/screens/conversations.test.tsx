import { openTab, screen, shows, tap, type, useApp, waitFor } from './support';

const { server, app } = useApp();

async function write(username, body, memberIds = ['jo']) {
  const sender = await server.signIn(username);
  await sender.send((await sender.openConversation(memberIds)).id, body);
}

const tabSays = async (name) => expect(await screen.findByLabelText(name)).toBeOnTheScreen();

test('with no messages, the list says what to do', async () => {
  await app.signIn();
  await openTab('Messages');
  await shows('Tap New to write to a coworker or the charge nurse.');
});

test('a conversation shows its last message, time and unread count', async () => {
  await app.signIn();
  await openTab('Messages');

  await write('dana', 'Pharmacy is here');
  await write('dana', 'At the desk');

  expect(
    await screen.findByLabelText('Dana Brooks, 2 unread, At the desk, 4:00 AM'),
  ).toBeOnTheScreen();
});

test('the tab counts the unread messages of all conversations', async () => {
  await app.signIn();
  await write('dana', 'One');
  await write('priya', 'Two');
  await tabSays('Messages, 2 unread');
});

test('a conversation that was read is still read after a restart', async () => {
  await write('dana', 'One');
  await write('priya', 'Two');
  await app.signIn();
  await openTab('Messages');
  await tap(/^Dana Brooks/);
  await screen.findByTestId('bubble');

  await app.launch();
  await app.linkIs('current');

  await tabSays('Messages, 1 unread');
});

test('messages are on the phone after a restart with no link', async () => {
  await write('dana', 'Pharmacy is here');
  await app.signIn();
  await tabSays('Messages, 1 unread');
  app.wifi.cut();

  await app.launch();
  await openTab('Messages');

  await shows('Pharmacy is here');
});

test('messages sent while the link was down arrive when it is back', async () => {
  await app.signIn();
  await app.loseLink();
  await write('dana', 'Pharmacy is here');
  await app.regainLink();
  await tabSays('Messages, 1 unread');
});

test('a group is named for its members, and its last message for the sender', async () => {
  await write('dana', 'Family at noon', ['jo', 'priya']);
  await app.signIn();
  await openTab('Messages');
  await shows('Dana, Priya');
  await shows('Dana: Family at noon');
});

test('New starts a group with everyone chosen', async () => {
  const [dana, tomas] = [await server.signIn('dana'), await server.signIn('tomas')];
  await app.signIn();
  await openTab('Messages');
  await tap('New');
  await tap(/^Dana Brooks/, { role: 'checkbox' });
  await tap(/^Tomás Alves/, { role: 'checkbox' });
  await tap('Start group chat with 2');

  await type('Message', 'Hello both');
  await tap('Send');

  await waitFor(() => {
    expect(dana.received('message')).toMatchObject([{ body: 'Hello both' }]);
    expect(tomas.received('message')).toMatchObject([{ body: 'Hello both' }]);
  });
});

test("a conversation leaves the list and the phone's storage with its last message", async () => {
  await server.callSystem.putFacility({ shiftMinutes: 48 * 60 });
  await write('dana', 'Pharmacy is here');
  await app.signIn();
  await openTab('Messages');
  await shows('Pharmacy is here');

  await app.pass({ hours: 24 });

  await shows('No messages');
  expect(app.device.storage.getItem('chat')).not.toContain('dana');
});
