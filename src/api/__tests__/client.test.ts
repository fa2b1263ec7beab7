import { createClient } from '../client';

const jo = { address: 'https://calls.example.org', token: 'token-of-jo', userId: 'jo' };

const answering = (data) => ({ adapter: async () => ({ data }) });
const refusing = (data) => ({
  adapter: () => Promise.reject({ isAxiosError: true, response: { data } }),
});

test('a reply that comes after the next caregiver has signed in is dropped', async () => {
  let signedIn = jo;
  const reply = createClient(() => signedIn, jest.fn())(answering(['an alarm']));
  signedIn = { ...jo, token: 'token-of-priya', userId: 'priya' };
  await expect(reply).rejects.toMatchObject({ code: 'offline' });
});

test("the server's 401 reports the token that it refused", async () => {
  const onUnauthorized = jest.fn();
  const client = createClient(() => jo, onUnauthorized);
  await expect(client(refusing({ code: 'unauthorized', message: 'Ended' }))).rejects.toThrow(
    'Ended',
  );
  expect(onUnauthorized).toHaveBeenCalledWith('token-of-jo');
});

test("a proxy's error page signs nobody out", async () => {
  const onUnauthorized = jest.fn();
  const client = createClient(() => jo, onUnauthorized);
  await expect(client(refusing('<h1>401</h1>'))).rejects.toMatchObject({ code: 'unreachable' });
  expect(onUnauthorized).not.toHaveBeenCalled();
});
