import '@/translations';

import { serverAddressSchema } from '../server-address';

const read = (typed) => serverAddressSchema(false).safeParse(typed);

test.each([
  ['calls.example.org', 'https://calls.example.org'],
  [' Care.Example.org:8443/calls/ ', 'https://care.example.org:8443/calls'],
  ['HTTPS://CALLS.EXAMPLE.ORG//', 'https://calls.example.org'],
  ['calls. example. org', 'https://calls.example.org'],
  ['calls.example.org:443/?from=mail#top', 'https://calls.example.org'],
  ['nursecall:8443', 'https://nursecall:8443'],
  ['[::1]:8443', 'https://[::1]:8443'],
])('"%s" is read as %s', (typed, address) => {
  expect(read(typed).data).toBe(address);
});

test.each([
  ['  ', 'is required'],
  ['HTTP://calls.example.org', 'must use HTTPS, not http://'],
  ['ftp://calls.example.org', 'should look like calls.example.org'],
  ['jo@example.org', 'should look like calls.example.org'],
  ['calls.example.org:port', 'should look like calls.example.org'],
])('"%s" is refused: the address %s', (typed, message) => {
  expect(read(typed).error.issues).toMatchObject([{ message }]);
});
