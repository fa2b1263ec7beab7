import { facilityRequestSchema } from '../call-system';
import { color, givenInstant } from '../call-system-fields';

const EAST = { id: 'east', name: 'East Wing' };

test.each([
  ['ea580c', '#EA580C'],
  ['#E50', '#EE5500'],
  [' #ea580C ', '#EA580C'],
  ['0xEA580C', '#EA580C'],
])('the colour "%s" is read as %s', (spelling, expected) => {
  expect(color.parse(spelling)).toBe(expected);
});

test.each(['orange', '#EA58', '#FFEA580C', ''])('"%s" is not a colour', (spelling) => {
  expect(color.safeParse(spelling).success).toBe(false);
});

test('a time with an offset and seven decimals is read in UTC', () => {
  expect(givenInstant.parse('2027-01-07T04:00:00.1234567-06:00')).toBe('2027-01-07T10:00:00.123Z');
});

test('a facility takes the default durations', () => {
  const facility = facilityRequestSchema.parse({ name: 'Oak', zones: [EAST], shiftMinutes: null });

  expect(facility).toMatchObject({
    shiftMinutes: 480,
    arrivalMinutes: 10,
    documentationMinutes: 60,
    callSystemSilenceSeconds: 90,
  });
});

test.each([
  ['no zones', { zones: [] }, ['zones']],
  ['a repeated id', { zones: [EAST, EAST] }, ['zones', 1, 'id']],
  ['a duration of 0', { arrivalMinutes: 0 }, ['arrivalMinutes']],
  ['part of a minute', { deferOptions: [{ minutes: 1.5 }] }, ['deferOptions', 0, 'minutes']],
])('a facility with %s is refused at that field', (_name, fields, path) => {
  const { error } = facilityRequestSchema.safeParse({ name: 'Oak', zones: [EAST], ...fields });

  expect(error.issues).toMatchObject([{ path }]);
});
