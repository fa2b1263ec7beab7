import { batched } from '../batched';

test('a lone call runs at once, and those made meanwhile share the next run', async () => {
  const call = batched(async (items) => items.join(''));

  expect(await Promise.all(['a', 'b', 'c'].map(call))).toEqual(['a', 'bc', 'bc']);
});

test('a failure is passed to the calls in line, without running them', async () => {
  const work = jest.fn().mockRejectedValue(new Error('down'));
  const results = await Promise.allSettled(['a', 'b'].map(batched(work)));

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected']);
  expect(work).toHaveBeenCalledTimes(1);
});

test('a call after a failure runs afresh', async () => {
  const call = batched(jest.fn().mockRejectedValueOnce(new Error('down')).mockResolvedValue('up'));
  await call().catch(() => {});

  expect(await call()).toBe('up');
});
