import { readSettings } from '../settings';

const REQUIRED = {
  DATABASE_URL: 'postgres://localhost/domelight',
  CALL_SYSTEM_KEY: 'k'.repeat(32),
};

test('the server listens on loopback, for no web origin, unless told otherwise', () => {
  expect(readSettings(REQUIRED)).toMatchObject({ host: '127.0.0.1', port: 4000, corsOrigins: [] });
});

test('a blank setting takes its default', () => {
  expect(readSettings({ ...REQUIRED, PORT: '', HOST: ' ' })).toEqual(readSettings(REQUIRED));
});

test('origins may be typed with spaces, capitals and trailing slashes', () => {
  const CORS_ORIGINS = ' https://Calls.Example.org/ , http://localhost:3000,';

  expect(readSettings({ ...REQUIRED, CORS_ORIGINS }).corsOrigins).toEqual([
    'https://calls.example.org',
    'http://localhost:3000',
  ]);
});

test.each([
  ['DATABASE_URL is required', { DATABASE_URL: undefined }],
  ['DATABASE_URL must look like postgres://', { DATABASE_URL: 'localhost:5432' }],
  ['CALL_SYSTEM_KEY must be at least 32 characters', { CALL_SYSTEM_KEY: 'secret' }],
  ['PORT must be a number', { PORT: 'http' }],
  ['PORT must be at most 65535', { PORT: '70000' }],
  ['CORS_ORIGINS[0] must be an origin', { CORS_ORIGINS: '*' }],
  ['LOG_LEVEL must be one of', { LOG_LEVEL: 'loud' }],
])('settings are refused with "%s"', (message, settings) => {
  expect(() => readSettings({ ...REQUIRED, ...settings })).toThrow(message);
});
