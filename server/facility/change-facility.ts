import { randomUUID } from 'node:crypto';

import type { Updateable } from 'kysely';

import type { FacilityConfiguration } from '@contract/call-system';

import { refitAlarms } from '../alarms/upkeep';
import { type Context, inTransaction, type TransactionContext } from '../context';
import { lockName } from '../db/sql';
import type { Tables } from '../db/tables';
import { announce } from '../realtime/announcements';

/**
 * Gives the facility a new revision, and brings the unfinished alarms in line with it. The lock is
 * the one that hold_facility() shares, so no alarm made from the old revision can slip past.
 */
export async function reviseFacility(
  transaction: TransactionContext,
  columns: Updateable<Tables['facility']> = {},
) {
  const { db, facilityCache } = transaction;
  const revision = randomUUID();
  await lockName(db, 'facility');
  await db
    .updateTable('facility')
    .set({ ...columns, revision })
    .execute();
  // Loaded now, so that the next alarm does not have to.
  await facilityCache.at(db, revision);
  await refitAlarms(transaction);
}

export const replaceConfiguration = (context: Context, configuration: FacilityConfiguration) =>
  inTransaction(context, async (transaction) => {
    await reviseFacility(transaction, {
      ...configuration,
      zones: JSON.stringify(configuration.zones),
      alarmTypes: JSON.stringify(configuration.alarmTypes),
      escalationRules: JSON.stringify(configuration.escalationRules),
      presetNotes: JSON.stringify(configuration.presetNotes),
      deferReasons: JSON.stringify(configuration.deferReasons),
      deferOptions: JSON.stringify(configuration.deferOptions),
    });
    await announce(transaction.db, [{ kind: 'config' }]);
  });
