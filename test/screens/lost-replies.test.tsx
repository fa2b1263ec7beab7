// What the sheets do when a request, or its reply, never arrives.
import { RequestError } from '@/api/request-error';

import {
  acceptFromList,
  act,
  closeSheet,
  field,
  fireEvent,
  openAlarm,
  screen,
  shows,
  tap,
  type,
  useApp,
  waitFor,
} from './support';

const { server, app } = useApp();
const { callSystem } = server;

async function holdResetAlarm() {
  await callSystem.reset((await callSystem.raise()).id);
  await app.signIn();
  await acceptFromList('Apt 104');
  await shows('Accepted by you');
}

/** The next such request reaches the server, and the phone gives up waiting for its reply. */
function loseReplyTo(request) {
  const { alarms } = app.services.api;
  const send = alarms[request];
  jest.spyOn(alarms, request).mockImplementationOnce(async (...input) => {
    await send(...input);
    throw new RequestError('unreachable');
  });
}

/** Sends a note, and closes its sheet before learning that it arrived. */
async function saveNoteUnawares() {
  await holdResetAlarm();
  await openAlarm('Apt 104');
  await tap('Add note');
  await type('Note', 'Gave paracetamol');
  app.wifi.dropReplies();
  await tap('Save note');
  await screen.findByRole('button', { busy: true });
  closeSheet();
  await app.linkIs('lost');
  await app.regainLink();
  await shows('Note by you');
}

test('an action is refused, not queued, while the link is lost', async () => {
  const { id } = await callSystem.raise();
  await app.signIn();
  await app.loseLink();
  app.wifi.restore();
  await expect(app.services.alarmActions.accept(id)).rejects.toMatchObject({ code: 'offline' });
});

test("a sheet's button is disabled while the link is lost", async () => {
  await holdResetAlarm();
  await tap('Complete');
  await app.loseLink();
  await shows(/^Disconnected\. What you entered is kept/);
  expect(screen.getByRole('button', { name: 'Complete' })).toBeDisabled();
});

test('an Accept that timed out is fetched, and shown if it happened', async () => {
  await callSystem.raise();
  await app.signIn();
  app.stopHearingEvents();
  loseReplyTo('accept');
  await acceptFromList('Apt 104');
  await shows('Accepted by you');
});

test('a dead spot in mid-Complete sends nothing until Complete is pressed again', async () => {
  await holdResetAlarm();
  await tap('Complete');
  await type('Note', 'Dizzy on standing');
  app.wifi.freeze();
  await tap('Complete');
  await shows(/^Disconnected\. What you entered is kept/);
  await app.regainLink();
  expect((await callSystem.encounters()).items).toEqual([]);

  await tap('Complete');

  await shows(/^Completed · encounter time/);
  expect((await callSystem.encounters()).items).toMatchObject([
    { notes: [{ customText: 'Dizzy on standing' }] },
  ]);
});

test('a Complete whose reply is lost is shown as done once the link is back', async () => {
  await holdResetAlarm();
  await tap('Complete');
  await shows('What was done');
  app.wifi.dropReplies();
  await tap('Complete');
  await app.linkIs('lost');

  await app.regainLink();

  await shows(/^Completed · encounter time/);
});

test('a note that is sent again after a timeout is stored once', async () => {
  const priya = await server.signIn('priya');
  await holdResetAlarm();
  await openAlarm('Apt 104');
  await tap('Add note');
  await type('Note', 'Gave paracetamol');
  jest.spyOn(app.services.api.alarms, 'get').mockRejectedValue(new RequestError('unreachable'));
  loseReplyTo('addNote');
  await tap('Save note');
  await shows(/^The server did not answer/);

  await tap('Save note');

  await shows('Note saved');
  const [{ id }] = await priya.alarms();
  expect((await priya.alarm(id)).notes).toHaveLength(1);
});

test('a note that did arrive is not offered again in Complete', async () => {
  await saveNoteUnawares();
  await tap('Complete');
  await waitFor(() => expect(field('Note')).toHaveDisplayValue(''));
});

describe('a staff assist', () => {
  async function sendAndCloseSheet() {
    await tap('Send');
    await screen.findByRole('button', { busy: true });
    closeSheet();
  }

  beforeEach(async () => {
    await app.signIn();
    await tap('Staff assist');
  });

  test('that fails after its sheet was closed says so', async () => {
    app.wifi.freeze();
    await sendAndCloseSheet();
    app.wifi.cut();
    await shows(/^The server did not answer/);
  });

  test('that rang nobody says so after its sheet was closed', async () => {
    const { alarms } = app.services.api;
    const send = alarms.assist;
    let letThrough;
    const held = new Promise((resolve) => (letThrough = resolve));
    jest.spyOn(alarms, 'assist').mockImplementation((request) => held.then(() => send(request)));
    await sendAndCloseSheet();

    letThrough();

    await shows(/^Your staff assist rang nobody/);
  });

  test('that is tapped twice is sent once', async () => {
    const assist = jest.spyOn(app.services.api.alarms, 'assist');
    const send = screen.getByRole('button', { name: 'Send' });

    await act(async () => {
      fireEvent.press(send);
      fireEvent.press(send);
    });

    await shows('Your staff assist rang nobody');
    expect(assist).toHaveBeenCalledTimes(1);
  });

  test('is not taken for a repeat of one that is already over', async () => {
    const priya = await server.signIn('priya', { onDuty: true });
    app.wifi.dropReplies();
    await tap('Send');
    await waitFor(() => expect(priya.received('alarm:new')).toHaveLength(1));
    await app.loseLink();
    await callSystem.cancel(priya.received('alarm:new')[0].id);
    await app.regainLink();

    await tap('Send');

    await shows('Staff assist sent to 1 coworker');
  });
});
