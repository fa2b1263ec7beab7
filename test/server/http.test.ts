import { CALL_SYSTEM_KEY, useTestServer } from '@test/harness';

import { version } from '../../package.json';

const WEB_CLIENT = 'https://calls.example.org';

const server = useTestServer({ corsOrigins: [WEB_CLIENT] });

async function post(path, body, contentType = 'application/json') {
  const response = await fetch(`${server.url}/call-system${path}`, {
    method: 'POST',
    body,
    headers: { authorization: `bearer ${CALL_SYSTEM_KEY}`, 'content-type': contentType },
  });
  return { httpStatus: response.status, ...(await response.json()) };
}

const preflight = (origin) =>
  fetch(`${server.url}/duty`, {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'authorization',
    },
  });

test('the version needs no token', async () => {
  expect(await server.request('GET', '/version')).toEqual({ version });
});

test('health needs no token', async () => {
  expect(await server.request('GET', '/health')).toEqual({ status: 'ok' });
});

test('an unknown path is not found, in the usual shape', async () => {
  await expect(server.request('GET', '/nowhere')).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('a path that cannot be decoded is invalid, in the usual shape', async () => {
  expect(await post('/alarms/%E0%A4%A/reset')).toMatchObject({ httpStatus: 400, code: 'invalid' });
});

describe('a body', () => {
  test('that is empty means {}', async () => {
    const { id } = await server.callSystem.raise();

    expect(await post(`/alarms/${id}/reset`, '')).toMatchObject({ httpStatus: 200, warnings: [] });
  });

  test('is read as JSON under any content type', async () => {
    const reply = await post('/alarms', '{"id":"a1"}', 'application/x-www-form-urlencoded');

    expect(reply.alarm.id).toBe('a1');
  });

  test('may start with a byte-order mark', async () => {
    expect((await post('/alarms', '\uFEFF{"id":"a1"}')).alarm.id).toBe('a1');
  });

  test('has its unknown fields ignored', async () => {
    const body = '{"id":"a1","status":"completed","__proto__":{"priority":9}}';

    expect((await post('/alarms', body)).alarm).toMatchObject({ status: 'open', priority: 2 });
  });

  test('that is not UTF-8 is refused as such', async () => {
    const body = Buffer.from('{"username":"tomás","password":"x"}', 'latin1');

    await expect(server.request('POST', '/auth/login', body)).rejects.toThrow('utf-8');
  });

  test('that is not UTF-8 still raises its alarm', async () => {
    const body = Buffer.from('{"id":"a1","location":"Café"}', 'latin1');

    expect((await post('/alarms', body)).alarm.location).toBe('Caf\uFFFD');
  });

  test('that is not JSON is refused as such', async () => {
    expect(await post('/alarms', 'id=a1')).toMatchObject({
      httpStatus: 400,
      message: expect.stringContaining('not valid JSON'),
    });
  });
});

describe('a browser', () => {
  test("on the web client's origin may use every method, with a token", async () => {
    const { headers } = await preflight(WEB_CLIENT);

    expect(headers.get('access-control-allow-origin')).toBe(WEB_CLIENT);
    expect(headers.get('access-control-allow-methods')).toBe('GET, POST, PUT, DELETE');
    expect(headers.get('access-control-allow-headers')).toBe('authorization');
  });

  test("on the web client's origin may read replies, errors included", async () => {
    const { headers } = await fetch(`${server.url}/images/1`, { headers: { origin: WEB_CLIENT } });

    expect(headers.get('access-control-allow-origin')).toBe(WEB_CLIENT);
    expect(headers.get('cross-origin-resource-policy')).toBe('cross-origin');
  });

  test('on any other origin is not let in', async () => {
    const { headers } = await preflight('https://elsewhere.example.org');

    expect(headers.get('access-control-allow-origin')).toBeNull();
  });
});
