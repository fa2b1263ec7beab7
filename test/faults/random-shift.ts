import fc from 'fast-check';

import { FACILITY, heardSoFar } from '@test/harness';

const CAREGIVERS = ['jo', 'priya', 'tomas'];

const ACTS = {
  raise: ({ server, n }) =>
    server.callSystem.raise({ typeId: 'callButton', zoneId: ['east', 'west', 'annex'][n % 3] }),
  assist: async ({ phone }) => (await phone.assist()).alarm,
  // The call system's clock is sometimes ahead.
  reset: ({ server, id, n }) =>
    server.callSystem.reset(id, { clearedAt: new Date(server.now().getTime() + (50 - n) * 170) }),
  cancel: ({ server, id }) => server.callSystem.cancel(id),
  accept: ({ phone, id }) => phone.accept(id),
  defer: ({ phone, id }) => phone.defer(id, { minutes: 5, reasonId: 'busy' }),
  note: ({ holder, id }) => holder.addNote(id, { customText: 'Checked' }),
  complete: ({ holder, id }) => holder.complete(id),
  handBack: ({ holder, id }) => holder.handBack(id),
  signOut: ({ holder }) => holder.signOut(),
  wait: ({ server, n }) => server.advance({ seconds: n * 1.37 }),
};

const MORE_OFTEN = ['raise', 'accept', 'accept', 'accept', 'reset', 'complete', 'complete', 'wait'];

const anAct = fc.record({
  name: fc.constantFrom(...Object.keys(ACTS), ...MORE_OFTEN),
  who: fc.constantFrom(...CAREGIVERS),
  n: fc.nat(300),
});

/** A series of moments. The acts within one moment race each other. */
export const aShift = fc.noBias(
  fc.array(fc.array(anAct, { minLength: 1, maxLength: 3 }), { minLength: 50, maxLength: 50 }),
);

const alarmEvents = (phone) =>
  phone.events.filter(({ name }) => name.startsWith('alarm:')).map(({ payload }) => payload);

async function hangUp(server, phone) {
  await heardSoFar(server, phone, 'alarm:update');
  phone.disconnect();
  const { user, refetches } = phone;
  return { user, refetches, events: alarmEvents(phone), finalList: await phone.alarms() };
}

/** Plays a shift against the server, and returns a record of what everyone saw. */
export async function play(server, shift) {
  // Dana is in every zone, so her socket hears each alarm's whole history.
  await server.callSystem.putUser('dana', { zoneIds: FACILITY.zones.map((zone) => zone.id) });
  const dana = await server.signIn('dana');
  const phones = {};
  const latest = new Map();

  async function perform({ name, who, n }) {
    const recent = [...latest.values()].slice(-2);
    const alarm = recent[n % recent.length];
    const phone = phones[who];
    const holder = phones[alarm?.acceptedBy] ?? phone;
    const reply = await ACTS[name]({ server, id: alarm?.id, phone, holder, n }).catch((refusal) =>
      expect(refusal.status).toBeLessThan(500),
    );
    if (reply?.revision) latest.set(reply.id, reply);
    return name === 'signOut' ? [holder.user.id] : [];
  }

  let signedOut = CAREGIVERS;
  for (const acts of [[{ name: 'raise', who: 'jo', n: 0 }], ...shift, []]) {
    for (const who of new Set(signedOut)) {
      phones[who] = { ...(await server.signIn(who, { onDuty: true })), refetches: [] };
    }
    const eventsBefore = alarmEvents(phones.jo).length;
    phones.jo.refetches.push({ eventsBefore, list: await phones.jo.alarms() });
    signedOut = (await Promise.all(acts.map(perform))).flat();
  }

  const { events } = await hangUp(server, dana);
  const ids = [...latest.keys()];
  return {
    histories: ids.map((id) => events.filter((alarm) => alarm.id === id)),
    stored: await Promise.all(ids.map(dana.alarm)),
    jo: await hangUp(server, phones.jo),
  };
}
