import { callsFor } from '../alarm-rules';

const CALL = {
  status: 'open',
  clearedAt: null,
  audienceZoneIds: ['east', 'west'],
  sourceType: 'pendant',
  raisedBy: null,
};
const ASSIST = { sourceType: 'staffAssist', raisedBy: 'priya' };
const JO = { id: 'jo', role: 'caregiver', zoneIds: ['west'], presence: 'loggedIn' };

test.each([
  ['an open alarm, off duty', {}, {}],
  ['an escalated alarm', { status: 'escalated' }, {}],
  ["a coworker's assist, on duty", ASSIST, { presence: 'onDuty' }],
])('a caregiver is called for by %s', (_name, alarm, user) => {
  expect(callsFor({ ...CALL, ...alarm }, { ...JO, ...user })).toBe(true);
});

test.each([
  ['the alarm is accepted', { status: 'accepted' }, {}],
  ['the alarm is deferred', { status: 'deferred' }, {}],
  ['the alarm is cancelled', { status: 'cancelled' }, {}],
  ['the alarm is reset', { clearedAt: '2027-01-07T10:00:00Z' }, {}],
  ['they are in another zone', {}, { zoneIds: ['garden'] }],
  ['they are offline', {}, { presence: 'offline' }],
  ['they are a web user', {}, { role: 'webUser' }],
  ['it is an assist and they are off duty', ASSIST, {}],
  ['it is their own assist', { ...ASSIST, raisedBy: 'jo' }, { presence: 'onDuty' }],
])('a user is not called for when %s', (_name, alarm, user) => {
  expect(callsFor({ ...CALL, ...alarm }, { ...JO, ...user })).toBe(false);
});
