import { Appearance } from 'react-native';

import { openTab, screen, shows, tap, type, useApp, waitFor } from './support';
import { version } from '../../package.json';

const { server, app } = useApp();

async function openSettings() {
  await app.signIn();
  await openTab('Settings');
}

test('it says who is signed in and when the shift ends', async () => {
  await openSettings();
  await shows('Jo Reyes');
  await shows('Shift ends 12:00 PM');
});

test('it gives the versions of the app and the server', async () => {
  await openSettings();
  await waitFor(() => expect(screen.getAllByText(version).length).toBe(2));
});

test('the chosen appearance is applied at the next launch too', async () => {
  await openSettings();
  await tap(/^Appearance/);
  await tap('Dark', { role: 'radio' });
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  await app.launch();

  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('changing the server', () => {
  async function switchTo(address) {
    await tap(/^Server address/);
    await type('Server address', address);
    await tap('Sign out and switch');
  }

  test('signs out, and offers the new address', async () => {
    await openSettings();
    await switchTo(server.url);
    await shows('Sign in to start your shift');
    await shows(server.url);
  });

  test('to an address that is wrong leaves the sign-in as it is', async () => {
    await openSettings();
    await switchTo(`${server.url}/typo`);
    await shows(/it is not Domelight/);
    await app.linkIs('current');
  });

  test('to the same address is refused', async () => {
    await openSettings();
    await switchTo(`${app.wifi.url}/`);
    await shows('Server address is the one in use');
  });
});
