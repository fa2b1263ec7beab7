import * as alarmText from '@/lib/alarm-text';

import { findRow, shows, tap, useApp } from './support';

const { server, app } = useApp();

/** A row works out its sentence once each time it renders, so those calls count its renders. */
async function watchListOf200() {
  await server.callSystem.putFacility({ escalationRules: [{ steps: [] }] });
  const alarms = [];
  for (let apt = 0; apt < 200; apt++) {
    alarms.push(await server.callSystem.raise({ location: `Apt ${apt}` }));
  }
  await app.signIn();
  await findRow('Apt 2');
  const sentences = jest.spyOn(alarmText, 'alarmSentence').mockClear();
  return { alarms, renderedRows: () => sentences.mock.calls.map(([alarm]) => alarm.location) };
}

test('when one alarm of 200 changes, only its row renders', async () => {
  const priya = await server.signIn('priya');
  const { alarms, renderedRows } = await watchListOf200();

  await priya.accept(alarms[2].id);

  await shows('Accepted by Priya Nair');
  expect(renderedRows()).toEqual(['Apt 2']);
});

test('as time passes, the ages change and no row renders', async () => {
  const { renderedRows } = await watchListOf200();

  await app.pass({ minutes: 20 });

  await (await findRow('Apt 2')).findByText('20m');
  expect(renderedRows()).toEqual([]);
});

test('a screen that crashes says that alarms may be waiting, and can be reloaded', async () => {
  await app.signIn();
  console.error.mockImplementation(() => {});
  const sentences = jest.spyOn(alarmText, 'alarmSentence').mockImplementation(() => {
    throw new Error('A fault in a row');
  });
  await server.callSystem.raise();
  await shows('Alarms may be waiting. Reload to see them.');
  sentences.mockRestore();

  await tap('Reload');

  await shows('Apt 104');
});
