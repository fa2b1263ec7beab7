import { Image } from 'expo-image';

import { PASSWORD } from '@test/harness';

import {
  acceptFromList,
  openTab,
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

const SIGN_IN = 'Sign in to start your shift';
const ENDED = /^Your sign-in has ended, and alarms have stopped/;
const WARNING = 'Your shift ends at 12:00 PM, and alarms stop';

async function askToSignOut() {
  await openTab('Settings');
  await tap('Sign out');
  await shows('Sign out?');
}

async function signOut() {
  await askToSignOut();
  await tap('Sign out');
  await shows(SIGN_IN);
}

describe('the sign-out question', () => {
  test('names the alarms that will be handed back', async () => {
    await callSystem.raise();
    await app.signIn();
    await acceptFromList('Apt 104');
    await askToSignOut();
    await shows('This alarm will be handed back: Apt 104 (Pendant)');
  });

  test('names only the zones that would be left with nobody', async () => {
    await callSystem.putUser('jo', { zoneIds: ['east', 'west'] });
    await server.signIn('priya');
    await app.signIn();
    await askToSignOut();
    await shows('Nobody else is signed in for West Wing');
  });

  test('can be answered no', async () => {
    await app.signIn();
    await askToSignOut();
    await tap('Stay signed in');
    await shows('Shift ends 12:00 PM');
  });
});

test('signing out hands a held alarm back to coworkers', async () => {
  const priya = await server.signIn('priya');
  await callSystem.raise();
  await app.signIn();
  await acceptFromList('Apt 104');
  await shows('Accepted by you');

  await signOut();

  await waitFor(async () => expect(await priya.alarms()).toMatchObject([{ status: 'open' }]));
});

test('signing out with no link says that the server was not told', async () => {
  await app.signIn();
  await app.loseLink();
  await signOut();
  await shows(/the server could not be told/);
});

test.each([
  ['signing out', signOut],
  ['signing out with no link', () => app.loseLink().then(signOut)],
  ['the end of the shift', () => app.pass({ hours: 8 })],
  ['the removal of the account', () => callSystem.deleteUser('jo')],
])('%s wipes the token, alarms, messages, drafts and photos', async (_cause, end) => {
  const dana = await server.signIn('dana');
  await dana.send((await dana.openConversation(['jo'])).id, 'A private word');
  await callSystem.raise();
  await app.signIn();
  await openTab('Messages');
  await tap(/^Dana Brooks/);
  await type('Message', 'A private draft');
  await tap('Back');
  Image.clearMemoryCache.mockClear();

  await end();

  await shows(SIGN_IN);
  expect(app.device.secrets.items.size).toBe(0);
  expect([...app.device.storage.items.values()].join()).not.toMatch(/private|Jo Reyes/);
  expect(app.services.stores.alarms.getState().ledger.size).toBe(0);
  expect(Image.clearMemoryCache).toHaveBeenCalled();
});

test("the next caregiver sees none of the last one's alarms or messages", async () => {
  const dana = await server.signIn('dana');
  await dana.send((await dana.openConversation(['jo'])).id, 'A private word');
  await callSystem.raise({ zoneId: 'east' });
  await app.signIn();
  await signOut();

  await app.submitSignIn({ username: 'tomas' });

  await shows('No active alarms in your zones');
  await openTab('Messages');
  await shows('No messages');
});

test('the end of the shift returns to sign-in, and says that alarms have stopped', async () => {
  await app.signIn();
  await server.advance({ hours: 8 });
  await shows(ENDED);
});

test('a shift ends on a phone that has no link', async () => {
  await app.signIn();
  await app.loseLink();
  await app.pass({ hours: 8 });
  await shows(ENDED);
});

describe('a quarter of an hour before the shift ends', () => {
  async function renew() {
    await tap('Renew');
    await type('Password', PASSWORD);
    await tap('Renew shift');
    await shows('Shift renewed');
  }

  beforeEach(async () => {
    await app.signIn();
    await app.pass({ hours: 7, minutes: 45 });
  });

  test('the app warns', () => shows(WARNING));

  test('the password starts a new shift', async () => {
    await renew();
    await stopsShowing(WARNING);
    await app.pass({ hours: 1 });
    await callSystem.raise();
    await shows('Apt 104');
  });

  test('a new shift keeps duty and held alarms', async () => {
    const priya = await server.signIn('priya');
    await callSystem.reset((await callSystem.raise()).id);
    await tap('On duty', { role: 'switch' });
    await screen.findByRole('switch', { checked: true });
    await shows('Device reset');
    await acceptFromList('Apt 104');
    await shows('Accepted by you');

    await renew();
    await app.pass({ minutes: 20 });

    expect(await priya.alarms()).toMatchObject([{ acceptedBy: 'jo' }]);
    expect(await priya.users()).toContainEqual(
      expect.objectContaining({ id: 'jo', presence: 'onDuty' }),
    );
  });
});
