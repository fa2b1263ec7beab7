import { openTab, screen, shows, tap, useApp } from './support';

const { server, app } = useApp();

beforeEach(async () => {
  await app.signIn();
  await server.callSystem.raise();
});

test('Hush on the list silences the phone, and says so', async () => {
  await tap('Hush for a minute');

  expect(await screen.findByRole('button', { name: 'Hushed' })).toHaveTextContent(/^\d\ds$/);
  expect(app.device.sounder.playing).toBeNull();
});

test('Hush is on the strip of other screens too', async () => {
  await openTab('Settings');
  await shows('Apt 104 · Pendant');

  await tap('Hush for a minute');

  expect(app.device.sounder.playing).toBeNull();
});

test('an alarm that rings through a hush can be hushed as well', async () => {
  await tap('Hush for a minute');
  await server.callSystem.raise({ location: 'Apt 112' });
  await shows('Apt 112');
  expect(app.device.sounder.playing).toBe('urgent');

  await tap('Hush for a minute');

  expect(app.device.sounder.playing).toBeNull();
});
