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

test.each([
  '2027-01-07T04:00:00.0000007-06:00',
  '2027-01-07 04:00:00-06:00',
  '2027-01-07T15:30:00+0530',
  '2027-01-07T11:00:00 01:00',
  ' 2027-01-07t10:00:00z ',
])('the time "%s" is read in UTC', (spelling) => {
  expect(givenInstant.parse(spelling)).toBe('2027-01-07T10:00:00.000Z');
});

test.each(['2027-01-07T10:00:00', '2027-01-07 10:00', '2027-01-07'])(
  'the time "%s" is refused for having no offset',
  (spelling) => {
    expect(givenInstant.safeParse(spelling).error.issues[0].message).toContain('offset');
  },
);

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
