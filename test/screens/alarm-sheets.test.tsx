import { BackHandler } from 'react-native';

import { act, field, openAlarm, screen, shows, stopsShowing, tap, type, useApp } from './support';

const { server, app } = useApp();
const { callSystem } = server;

const button = (name) => screen.getByRole('button', { name });

describe('Defer', () => {
  async function openDefer() {
    const alarm = await callSystem.raise({ typeId: 'callButton' });
    await app.signIn();
    await openAlarm('Apt 104');
    await tap('Defer');
    return alarm;
  }

  test('needs a reason', async () => {
    await openDefer();
    await tap(/^Defer until/);
    await shows('Other reason is required when no listed reason is chosen');
  });

  test('records the length and both kinds of reason', async () => {
    await openDefer();
    await tap('10 min', { role: 'radio' });
    await tap('With another resident', { role: 'radio' });
    await type('Other reason', 'In the shower room');

    await tap(/^Defer until/);

    await shows('Until 4:10 AM · With another resident · In the shower room');
  });

  test('drops a length that the facility withdraws', async () => {
    await openDefer();
    await callSystem.putFacility({ deferOptions: [{ minutes: 20 }] });
    await shows('Defer until 4:20 AM');
  });

  test('says so when a coworker takes the alarm meanwhile', async () => {
    const priya = await server.signIn('priya');
    const alarm = await openDefer();

    await priya.accept(alarm.id);

    await shows('Already accepted by Priya Nair');
    expect(button(/^Defer until/)).toBeDisabled();
  });
});

describe('notes', () => {
  async function openAsHolder(sheet) {
    const alarm = await callSystem.raise();
    await callSystem.reset(alarm.id);
    await app.signIn();
    await openAlarm('Apt 104');
    await tap('Accept');
    await tap(sheet);
    await shows('What was done');
    return alarm;
  }

  test('a note shows in the timeline', async () => {
    await openAsHolder('Add note');
    await type('Note', "O'Neil said <b>dizzy</b> & {{tired}} $t(tabs.alarms)");
    await tap('Save note');
    await shows('Note by you');
    await shows("O'Neil said <b>dizzy</b> & {{tired}} $t(tabs.alarms)");
  });

  test('an empty note is refused', async () => {
    await openAsHolder('Add note');
    await type('Note', '   ');
    await tap('Save note');
    await shows('Note is required when no activity is chosen');
  });

  test('a note of 501 characters is refused, and kept whole', async () => {
    await openAsHolder('Complete');
    await type('Note', 'x'.repeat(501));

    await tap('Complete');

    await shows('Note must be at most 500 characters');
    expect(field('Note')).toHaveDisplayValue('x'.repeat(501));
  });

  test("Android's Back closes the sheet and stays on the alarm", async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await openAsHolder('Add note');
    const [, pressBack] = listen.mock.lastCall;

    act(() => expect(pressBack()).toBe(true));

    await stopsShowing('What was done');
    await shows('Timeline');
  });

  test('a note begun before a restart is there in Complete', async () => {
    await openAsHolder('Add note');
    await tap('Transfer', { role: 'checkbox' });
    await type('Note', 'Dizzy on standing');

    await app.launch();
    await tap('Complete');

    expect(await screen.findByDisplayValue('Dizzy on standing')).toBeOnTheScreen();
    expect(screen.getByRole('checkbox', { name: 'Transfer' })).toBeChecked();
  });

  test('a choice that the facility withdraws does not block Complete', async () => {
    await openAsHolder('Complete');
    await tap('Transfer', { role: 'checkbox' });
    await callSystem.putFacility({ presetNotes: [] });
    await stopsShowing('Transfer');

    await tap('Complete');

    await shows(/^Completed · encounter time/);
  });

  test('what was typed stays when the alarm is cancelled meanwhile', async () => {
    const alarm = await openAsHolder('Complete');
    await type('Note', 'Dizzy on standing');

    await callSystem.cancel(alarm.id);

    await shows('This alarm has been cancelled');
    expect(field('Note')).toHaveDisplayValue('Dizzy on standing');
  });

  test('a saved note does not linger as a draft', async () => {
    await openAsHolder('Add note');
    await type('Note', 'Dizzy on standing');
    await tap('Save note');
    await shows('Note saved');

    await tap('Complete');

    expect(field('Note')).toHaveDisplayValue('');
  });
});
