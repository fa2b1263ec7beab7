import { jsonArrayFrom } from 'kysely/helpers/postgres';

import type { FacilityConfiguration } from '@contract/call-system';

import type { Database } from '../db/tables';

/** All that the call system has set up and an alarm depends on. */
export interface Facility extends FacilityConfiguration {
  /** Changes whenever anything else here does. */
  revision: string;
  zoneIds: string[];
  imageVersions: Map<string, string>;
}

async function loadFacility(db: Database): Promise<Facility> {
  const { images, ...facility } = await db
    .selectFrom('facility')
    .selectAll()
    .select(jsonArrayFrom(db.selectFrom('images').select(['id', 'version'])).as('images'))
    .executeTakeFirstOrThrow();
  return {
    ...facility,
    zoneIds: facility.zones.map((zone) => zone.id),
    imageVersions: new Map(images.map((image) => [image.id, image.version])),
  };
}

export type FacilityCache = ReturnType<typeof createFacilityCache>;

/** Nothing invalidates this cache. Each use checks its revision against the database instead. */
export function createFacilityCache() {
  let cached: Facility | undefined;

  /** For a caller whose own query has just read the revision. */
  async function at(db: Database, revision: string) {
    return cached?.revision === revision ? cached : (cached = await loadFacility(db));
  }

  async function current(db: Database) {
    const row = await db.selectFrom('facility').select('revision').executeTakeFirstOrThrow();
    return at(db, row.revision);
  }

  /** May be out of date. For a caller whose own statement goes on to check the revision. */
  const lastKnown = async (db: Database) => cached ?? current(db);

  return { at, current, lastKnown };
}
