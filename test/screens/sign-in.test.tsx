import { createServer } from 'node:http';

import { PASSWORD } from '@test/harness';

import { field, screen, shows, tap, type, useApp } from './support';

const { server, app } = useApp();

/** Something else that answers at an address, with the same reply to everything. */
async function signInAtImpostor(status, body) {
  const impostor = createServer((_request, response) => response.writeHead(status).end(body));
  await new Promise((resolve) => impostor.listen(0, '127.0.0.1', resolve).unref());
  await app.launch();
  await app.submitSignIn({ address: `http://127.0.0.1:${impostor.address().port}` });
}

test('signing in opens the alarm list under the names of the zones', async () => {
  await server.callSystem.putUser('jo', { zoneIds: ['garden', 'east'] });
  await app.signIn();
  await shows('East Wing · Garden');
});

test('a wrong password is named', async () => {
  await app.launch();
  await app.submitSignIn({ password: 'not this' });
  await shows('Wrong username or password');
});

test('an unreachable server is named, with the certificate as a possible cause', async () => {
  app.wifi.cut();
  await app.launch();
  await app.submitSignIn();
  await shows(/^Server unreachable\..*certificate/);
});

test('a server that is too old is named', async () => {
  await signInAtImpostor(200, '{"version":"0.9.0"}');
  await shows(/^Server version too old/);
});

test('an address at which a website answers is not taken for the server', async () => {
  await signInAtImpostor(200, '<html>Welcome to Maple Court</html>');
  await shows(/it is not Domelight/);
});

test('a failed sign-in keeps what was typed', async () => {
  app.wifi.cut();
  await app.launch();
  await app.submitSignIn();
  await shows(/^Server unreachable/);
  expect(field('Username')).toHaveDisplayValue('jo');
  expect(field('Password')).toHaveDisplayValue(PASSWORD);
});

test('each empty field says so beside itself', async () => {
  await app.launch();
  await tap('Sign in');
  await shows('Server address is required');
  await shows('Username is required');
  await shows('Password is required');
});

test('case and spaces in the username and address do not matter', async () => {
  await app.launch();
  await app.submitSignIn({ username: ' JO ', address: ` ${app.wifi.url.toUpperCase()}/ ` });
  await shows('No active alarms in your zones');
});

test('the released app refuses an http:// address', async () => {
  app.device.allowsHttp = false;
  await app.launch();
  await app.submitSignIn();
  await shows('Server address must use HTTPS, not http://');
});

test('the password can be shown', async () => {
  await app.launch();
  await type('Password', PASSWORD);
  await tap('Show password');
  expect(field('Password').props.secureTextEntry).toBe(false);
});

test('the address is asked for once, and can then be changed', async () => {
  await app.signIn();
  await app.services.account.signOut();
  await app.launch();
  expect(screen.queryByLabelText('Server address')).toBeNull();

  await tap(/^Change the server address/);

  expect(field('Server address')).toHaveDisplayValue(app.wifi.url);
});

test('a later launch goes straight to the alarms', async () => {
  await app.signIn();
  await server.callSystem.raise();
  await app.launch();
  await shows('Apt 104');
});

test('the token is kept in the keychain and nowhere else', async () => {
  await app.signIn();
  const { token } = app.services.stores.session.getState();
  expect([...app.device.secrets.items.values()]).toEqual([token]);
  expect([...app.device.storage.items.values()].join()).not.toContain(token);
});
