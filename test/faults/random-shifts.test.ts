import fc from 'fast-check';

import { activeAlarms, emptyLedger, withAlarm, withList } from '@/stores/alarm-ledger';
import { isFinished, isVisibleTo } from '@contract/alarm-rules';
import { useTestServer } from '@test/harness';

import { aShift, play } from './random-shift';

const SEED = 20270107;

const server = useTestServer();

// The shifts are played once, and each test looks at the same record of them.
const shifts = [];
beforeEach(async () => {
  for (const shift of fc.sample(aShift, { seed: SEED, numRuns: 10 }).slice(shifts.length)) {
    shifts.push(await play(server, shift));
  }
});

const histories = () => shifts.flatMap((shift) => shift.histories);
const changesIn = (history) => history.slice(1).map((after, index) => [history[index], after]);

test("the random shifts reach every kind of step in an alarm's life", () => {
  const entries = shifts.flatMap(({ stored }) => stored.flatMap((alarm) => alarm.timeline));

  expect([...new Set(entries.map((entry) => entry.kind))].sort().join(' ')).toBe(
    'accepted cancelled completed deferred escalated handedBack raised reopened reset',
  );
});

test('a connected socket hears every revision of an alarm, once and in order', () => {
  for (const history of histories()) {
    expect(history.map((alarm) => alarm.revision)).toEqual(history.map((_, index) => index + 1));
  }
});

test('the last that a socket hears of an alarm is what is stored', () => {
  for (const shift of shifts) {
    expect(shift.stored).toMatchObject(shift.histories.map((history) => history.at(-1)));
  }
});

test('an alarm never has a second holder before the first has let go', () => {
  const takeovers = histories()
    .flatMap(changesIn)
    .filter(([before, after]) => before.acceptedBy && after.acceptedBy)
    .filter(([before, after]) => before.acceptedBy !== after.acceptedBy);

  expect(takeovers).toEqual([]);
});

test('a finished alarm never changes again', () => {
  const changes = histories().flatMap(changesIn);

  expect(changes.filter(([before]) => isFinished(before))).toEqual([]);
});

test('every encounter time runs from the first reset to Complete', () => {
  for (const history of histories().filter((it) => it.at(-1).status === 'completed')) {
    const { completedAt, acceptedAt, raisedBy } = history.at(-1);
    const start = raisedBy ? acceptedAt : history.find((alarm) => alarm.clearedAt).clearedAt;
    const seconds = (Date.parse(completedAt) - Date.parse(start)) / 1000;
    const wasAbandoned = changesIn(history).some(
      ([before, after]) => before.resetReceivedAt && before.acceptedBy && !after.acceptedBy,
    );

    expect(history.at(-1)).toMatchObject({
      encounterSeconds: seconds < 0 ? 0 : Math.trunc(seconds),
      encounterFlagged: seconds < 0 || wasAbandoned,
    });
  }
});

test("a phone's list is the unfinished alarms that it may see", () => {
  for (const { stored, jo } of shifts) {
    const isListed = (alarm) => jo.finalList.some(({ id }) => id === alarm.id);

    expect(stored.filter(isListed)).toEqual(
      stored.filter((alarm) => !isFinished(alarm) && isVisibleTo(alarm, jo.user)),
    );
  }
});

/** Events from before a refetch may be lost. Later ones come in any order, some of them twice. */
const aBadLink = ({ refetches, events }) =>
  fc.constantFrom(...refetches).chain(({ eventsBefore, list }) => {
    const later = events.slice(eventsBefore);
    return fc.record({
      list: fc.constant(list),
      beforeAsking: fc.shuffledSubarray(events.slice(0, eventsBefore)),
      afterAsking: fc.shuffledSubarray(later, { minLength: later.length }),
      aheadOfReply: fc.nat(later.length),
      repeats: fc.shuffledSubarray(later),
    });
  });

test('a phone that gets events late or twice, and refetches, agrees with the server', () => {
  for (const { jo } of shifts) {
    const agrees = fc.property(aBadLink(jo), (link) => {
      const early = link.afterAsking.slice(0, link.aheadOfReply);
      const late = [...link.afterAsking.slice(link.aheadOfReply), ...link.repeats];
      const whenAsked = link.beforeAsking.reduce(withAlarm, emptyLedger);
      const refetched = withList(early.reduce(withAlarm, whenAsked), whenAsked, link.list);

      expect(activeAlarms(late.reduce(withAlarm, refetched))).toEqual(jo.finalList);
    });
    fc.assert(agrees, { seed: SEED, numRuns: 40 });
  }
});
