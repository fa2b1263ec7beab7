import { activeAlarms, emptyLedger, withAlarm, withList } from '../alarm-ledger';

const open = {
  id: 'a',
  revision: 1,
  status: 'open',
  priority: 2,
  raisedAt: '2027-01-07T10:00:00Z',
};
const accepted = { ...open, revision: 2, status: 'accepted' };
const completed = { ...open, revision: 3, status: 'completed' };

const knowing = (...alarms) => alarms.reduce(withAlarm, emptyLedger);

test('a late event does not undo a newer one', () => {
  expect(activeAlarms(knowing(accepted, open))).toEqual([accepted]);
});

test('a slow refetch does not undo a newer event', () => {
  const whenAsked = knowing(open);
  expect(activeAlarms(withList(withAlarm(whenAsked, accepted), whenAsked, [open]))).toEqual([
    accepted,
  ]);
});

test('a slow refetch does not bring back a finished alarm', () => {
  const whenAsked = knowing(open);
  expect(activeAlarms(withList(withAlarm(whenAsked, completed), whenAsked, [open]))).toEqual([]);
});

test('a slow refetch does not drop an alarm raised since it left', () => {
  expect(activeAlarms(withList(knowing(open), emptyLedger, []))).toEqual([open]);
});

test('an alarm missing from a refetch is removed', () => {
  const ledger = knowing(open);
  expect(activeAlarms(withList(ledger, ledger, []))).toEqual([]);
});

test('an alarm that was removed returns when a later refetch lists it', () => {
  const ledger = knowing(open);
  const removed = withList(ledger, ledger, []);
  expect(activeAlarms(withList(removed, removed, [open]))).toEqual([open]);
});

test('a refetch keeps the same object for an unchanged alarm, so its row does not render', () => {
  const ledger = knowing(open);
  expect(activeAlarms(withList(ledger, ledger, [{ ...open }]))[0]).toBe(open);
});
