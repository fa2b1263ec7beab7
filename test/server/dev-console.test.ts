import { alarmFrom } from '@dev/call-system/alarm-from';
import { callSystemApi } from '@dev/call-system/api';
import { loadFacility } from '@dev/call-system/load-facility';
import { startConsole } from '@dev/console/start';
import { RESIDENTS } from '@dev/sample/sources';
import { CALL_SYSTEM_KEY, useTestServer } from '@test/harness';
import { requester } from '@test/harness/http';

const server = useTestServer();
let standIn: Awaited<ReturnType<typeof startConsole>>;

const request = requester(() => standIn.url);
const raiseWithNoKey = () => callSystemApi(standIn.url).raise(alarmFrom(RESIDENTS.edith));
const uploadSvg = () =>
  request('PUT', `/setup/pictures/${RESIDENTS.edith.id}`, '<svg></svg>', {
    headers: { 'content-type': 'image/svg+xml' },
  });

beforeEach(async () => {
  await loadFacility(callSystemApi(server.url, CALL_SYSTEM_KEY));
  standIn = await startConsole({
    port: 0,
    serverUrl: server.url,
    key: CALL_SYSTEM_KEY,
    previewUrl: 'about:blank',
  });
});

afterEach(() => standIn.stop());

describe('the console', () => {
  it('raises an alarm for a page that holds no key', async () => {
    const { alarm } = await raiseWithNoKey();

    expect(alarm).toMatchObject({ residentName: 'Edith Marsh', status: 'open' });
  });

  it('gives the next alarm of a recoloured type its new colour', async () => {
    await request('PUT', '/setup/colors/pendant', { colorHex: '#ffffff' });

    expect((await raiseWithNoKey()).alarm.typeColorHex).toBe('#FFFFFF');
  });

  it("passes on the server's reason for refusing a picture", async () => {
    await expect(uploadSvg()).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('SVG'),
    });
  });

  it('keeps the old picture when the server refuses a new one', async () => {
    const before = await request('GET', '/setup');

    await expect(uploadSvg()).rejects.toThrow();

    expect(await request('GET', '/setup')).toEqual(before);
  });
});
