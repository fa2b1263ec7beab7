import { FACILITY, heardSoFar, START_TIME, useTestServer } from '@test/harness';

const server = useTestServer();
const { callSystem } = server;

describe('the configuration', () => {
  test("reaches a phone with the server's time", async () => {
    const jo = await server.signIn('jo');

    expect(await jo.config()).toEqual({
      facilityName: 'Maple Court',
      serverTime: START_TIME,
      callSystemOnline: true,
      zones: FACILITY.zones,
      presetNotes: FACILITY.presetNotes,
      deferReasons: FACILITY.deferReasons,
      deferOptions: FACILITY.deferOptions,
    });
  });

  test('is replaced whole, and phones are told to refetch', async () => {
    const jo = await server.signIn('jo');
    await callSystem.request('PUT', '/facility', { name: 'Oak', zones: [{ id: 'a', name: 'A' }] });

    expect(await heardSoFar(server, jo, 'config')).toHaveLength(1);
    expect(await jo.config()).toMatchObject({
      facilityName: 'Oak',
      zones: [{ id: 'a', name: 'A', locations: [] }],
      presetNotes: [],
    });
  });

  test('stays as it was when a new one has a fault, which is named', async () => {
    const jo = await server.signIn('jo');
    const alarmTypes = [FACILITY.alarmTypes[0], { ...FACILITY.alarmTypes[1], colorHex: 'blue' }];

    await expect(callSystem.putFacility({ name: 'Oak', alarmTypes })).rejects.toMatchObject({
      status: 400,
      message: 'alarmTypes[1].colorHex must be a hex colour, such as #EA580C',
    });
    expect((await jo.config()).facilityName).toBe('Maple Court');
  });
});

describe('the call system', () => {
  let jo, id;
  beforeEach(async () => {
    await callSystem.putFacility({ callSystemSilenceSeconds: 90 });
    ({ id } = await callSystem.raise());
    jo = await server.signIn('jo');
  });

  test('is reported to every phone, once, when it falls silent', async () => {
    await server.advance({ seconds: 90 });
    await server.advance({ seconds: 90 });

    expect(await heardSoFar(server, jo, 'config')).toHaveLength(1);
    expect((await jo.config()).callSystemOnline).toBe(false);
  });

  test.each([
    ['heartbeat', () => callSystem.heartbeat()],
    ['raise', () => callSystem.raise()],
    ['reset', () => callSystem.reset(id)],
    ['cancel', () => callSystem.cancel(id)],
  ])('is kept online by a %s', async (_name, send) => {
    await server.advance({ seconds: 89 });
    await send();
    await server.advance({ seconds: 89 });

    expect((await jo.config()).callSystemOnline).toBe(true);
    expect(await heardSoFar(server, jo, 'config')).toEqual([]);
  });

  test('is reported again when it returns', async () => {
    await server.advance({ seconds: 90 });
    await callSystem.heartbeat();

    expect(await heardSoFar(server, jo, 'config')).toHaveLength(2);
    expect((await jo.config()).callSystemOnline).toBe(true);
  });
});
