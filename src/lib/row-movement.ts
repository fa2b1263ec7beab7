const SETTLING_MS = 500;
/** Measuring a row again can shift it by a hair, which moves nothing from under a finger. */
const NEGLIGIBLE_POINTS = 2;

/** Remembers when each row last changed its place on screen, or first took one. */
export function createRowMovement() {
  let rows = new Map<string, { top: number; movedAt: number }>();

  return {
    record(places: { id: string; top: number }[]) {
      const movedAt = performance.now();
      rows = new Map(
        places.map(({ id, top }) => {
          const before = rows.get(id);
          const hasStayed = before && Math.abs(before.top - top) <= NEGLIGIBLE_POINTS;
          return [id, hasStayed ? before : { top, movedAt }];
        }),
      );
    },

    hasJustMoved(id: string) {
      const row = rows.get(id);
      return row !== undefined && performance.now() - row.movedAt < SETTLING_MS;
    },
  };
}
