import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';

import type { TestCallSystem } from './call-system';
import type { Coworker } from './coworker';

/** Retries a check until it passes. The limit is only there to end a test that has failed. */
export async function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  const limit = Date.now() + 40_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > limit) throw error;
      await setTimeout(20);
    }
  }
}

/**
 * The payloads of every such event that the server has sent the phone up to now. Events arrive in
 * order, so once a marker sent now has arrived, one that is missing was never sent.
 */
export async function heardSoFar(
  server: { callSystem: TestCallSystem },
  phone: Pick<Coworker, 'events'>,
  name: string,
) {
  const marker = await server.callSystem.putUser(randomUUID(), { role: 'webUser', zoneIds: [] });
  const position = await eventually(() => {
    const index = phone.events.findIndex(({ payload }) => payload?.id === marker.id);
    expect(index).not.toBe(-1);
    return index;
  });
  const events = phone.events.slice(0, position).filter((event) => event.name === name);
  return events.map(({ payload }) => payload);
}
