// The twelve checks by which a release is accepted.
import { readFileSync } from 'node:fs';

import {
  acceptFromList,
  findRow,
  fireEvent,
  letRowsSettle,
  openAlarm,
  openTab,
  rowSentences,
  screen,
  shows,
  stopsShowing,
  tap,
  type,
  useApp,
  waitFor,
} from './support';

const { server, app } = useApp();
const { callSystem } = server;

test('an alarm in another zone neither appears nor is pushed', async () => {
  await app.signIn();

  await callSystem.raise({ zoneId: 'west', location: 'Apt 201' });
  const ours = await callSystem.raise({ zoneId: 'east', location: 'Apt 104' });

  await shows('Apt 104');
  expect(screen.queryByText('Apt 201')).toBeNull();
  await waitFor(() => expect(app.device.pushes).toEqual([{ alarmId: ours.id, reason: 'raised' }]));
});

test('a row shows colour, image, type, location and time, above an older, lesser alarm', async () => {
  await app.signIn();
  await shows('No active alarms in your zones');
  await callSystem.putImage('mei', readFileSync('assets/images/mark.png'), 'image/png');
  await callSystem.raise({ typeId: 'callButton', priority: 5, location: 'Apt 112' });
  await app.pass({ minutes: 1 });

  const { thumbnailUrl } = await callSystem.raise({
    priority: 2,
    location: 'Apt 104',
    imageId: 'mei',
  });

  const pendant = await findRow('Apt 104');
  await pendant.findByTestId('badge');
  expect(pendant.getByTestId('photo').props.source.uri).toBe(app.wifi.url + thumbnailUrl);
  expect(pendant.getByTestId('band')).toHaveStyle({ backgroundColor: '#EA580C' });
  expect(pendant.getByText('Pendant · P2')).toBeOnTheScreen();
  expect(pendant.getByText('Jan 7, 4:01 AM')).toBeOnTheScreen();
  expect(rowSentences()).toEqual([
    expect.stringContaining('Apt 104'),
    expect.stringContaining('Apt 112'),
  ]);
});

test("a coworker's Accept shows with their name", async () => {
  const priya = await server.signIn('priya', { onDuty: true });
  const alarm = await callSystem.raise();
  await app.signIn();

  await priya.accept(alarm.id);

  await shows('Accepted by Priya Nair');
});

test('of two who accept together, one holds the alarm and the other is told who', async () => {
  const priya = await server.signIn('priya');
  const alarm = await callSystem.raise();
  await app.signIn();
  const accept = (await findRow('Apt 104')).getByRole('button', { name: 'Accept' });
  letRowsSettle();

  const hers = priya.accept(alarm.id).catch((refusal) => refusal);
  fireEvent.press(accept);

  if ((await hers).acceptedBy === 'priya') {
    await shows('Already accepted by Priya Nair');
  } else {
    expect((await hers).message).toBe('Already accepted by Jo Reyes');
    await shows('Accepted by you');
  }
});

test('a deferred alarm is open again after its five minutes', async () => {
  await callSystem.raise({ typeId: 'callButton' });
  await app.signIn();
  await openAlarm('Apt 104');

  await tap('Defer');
  await tap('5 min', { role: 'radio' });
  await tap('With another resident', { role: 'radio' });
  await tap('Defer until 4:05 AM');
  await shows('Deferred · back in 5m');

  await app.pass({ minutes: 5 });
  await shows('Open');
});

test('an alarm left for two minutes escalates to level 1, and is pushed again', async () => {
  await app.signIn();
  const alarm = await callSystem.raise();

  await app.pass({ minutes: 2 });

  await shows('Escalated · level 1');
  await waitFor(() =>
    expect(app.device.pushes).toContainEqual({ alarmId: alarm.id, reason: 'escalated' }),
  );
});

test('Complete is refused until the device is reset', async () => {
  await callSystem.raise();
  await app.signIn();
  await openAlarm('Apt 104');
  await tap('Accept');

  await tap('Complete');

  await shows('Device not yet reset at location');
  expect((await callSystem.encounters()).items).toEqual([]);
});

test('a reset at 10:00:00 and Complete at 10:04:30 report 270 seconds, with the notes', async () => {
  const alarm = await callSystem.raise();
  await app.signIn();
  await acceptFromList('Apt 104');
  await shows('Accepted by you');
  await callSystem.reset(alarm.id, { clearedAt: '2027-01-07T10:00:00Z' });
  await app.pass({ minutes: 4, seconds: 30 });

  await tap('Complete');
  await tap('Toileting', { role: 'checkbox' });
  await tap('Transfer', { role: 'checkbox' });
  await type('Note', 'Walked back to her chair.');
  await tap('Complete');

  await shows('Completed · encounter time 4m 30s');
  expect((await callSystem.encounters()).items).toMatchObject([
    {
      encounterSeconds: 270,
      notes: [
        { presetNoteIds: ['toileting', 'transfer'], customText: 'Walked back to her chair.' },
      ],
    },
  ]);
});

test('a message sent with no network turns red, and Retry sends it once', async () => {
  const priya = await server.signIn('priya');
  const conversation = await priya.openConversation(['jo']);
  await app.signIn();
  await openTab('Directory');
  await tap(/^Priya Nair/);
  await type('Message', 'She is settled now');
  await app.loseLink();

  await tap('Send');
  const bubble = await screen.findByLabelText(/She is settled now.*Not sent$/);
  expect(bubble).toHaveStyle({ backgroundColor: '#DC2626' });

  await app.regainLink();
  await tap('Retry');
  await screen.findByLabelText(/She is settled now.*, Sent$/);
  expect(await priya.messages(conversation.id)).toMatchObject([{ body: 'She is settled now' }]);
});

test('a message from 25 hours ago is gone from its conversation', async () => {
  await callSystem.putFacility({ shiftMinutes: 48 * 60 });
  const priya = await server.signIn('priya');
  const conversation = await priya.openConversation(['jo']);
  await app.signIn();
  await priya.send(conversation.id, 'The old one');
  await app.pass({ hours: 2 });
  await priya.send(conversation.id, 'The newer one');
  await screen.findByLabelText('Messages, 2 unread');

  await app.pass({ hours: 23 });
  await openTab('Messages');
  await tap(/^Priya Nair/);

  await shows('Messages are removed after 24 hours');
  await shows('The newer one');
  await stopsShowing('The old one');
});

test('the bell sends a priority-1 staff assist to a coworker on duty', async () => {
  const priya = await server.signIn('priya', { onDuty: true });
  await app.signIn();

  await tap('Staff assist');
  await type('Message', 'Need a second person to lift');
  await tap('Send');

  await shows('Staff assist sent to 1 coworker');
  await waitFor(() =>
    expect(priya.received('alarm:new')).toMatchObject([
      { sourceType: 'staffAssist', priority: 1, message: 'Need a second person to lift' },
    ]),
  );
});

test('someone who signs out shows as offline in the directory', async () => {
  const priya = await server.signIn('priya', { onDuty: true });
  await app.signIn();
  await openTab('Directory');
  await screen.findByLabelText(/^Priya Nair, On duty/);

  await priya.signOut();

  expect(await screen.findByLabelText(/^Priya Nair, Offline/)).toBeOnTheScreen();
});
