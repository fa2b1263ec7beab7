// The child process in which a test file's server runs. It takes its orders from test-server.ts.
import { type RunningServer, type ServerOptions, startServer } from '@server/start';

import { createScratchDatabase, runSql } from './database';
import { CALL_SYSTEM_KEY } from './facility';

export type Orders = typeof orders;

const database = createScratchDatabase();
let server: RunningServer | undefined;
let time = 0;

const orders = {
  /** Deleting is many times quicker than migrating again. The one-row tables are overwritten. */
  async emptyDatabase() {
    const { url } = await database;
    const tables = await runSql(
      url,
      `select tablename as name from pg_tables
       where schemaname = 'public' and tablename !~ '^(kysely_.*|facility|call_system_link)$'`,
    );
    const deletes = tables.map(({ name }) => `all_${name} as (delete from ${name})`);
    if (deletes.length > 0) await runSql(url, `with ${deletes.join(', ')} select`);
    return url;
  },
  async start(options: Partial<ServerOptions>) {
    server = await startServer({
      databaseUrl: (await database).url,
      callSystemKey: CALL_SYSTEM_KEY,
      host: '127.0.0.1',
      port: 0,
      clock: () => new Date(time),
      poolSize: 4,
      ...options,
    });
    return server.url;
  },
  async stop() {
    await server?.close();
    server = undefined;
  },
  async setTime(milliseconds: number) {
    time = milliseconds;
    await server?.fireDue();
  },
};

process.on('message', ({ id, name, input }: { id: number; name: keyof Orders; input: never }) => {
  orders[name](input).then(
    (result) => process.send?.({ id, result }),
    (error) => process.send?.({ id, error: String(error) }),
  );
});

// Ctrl-C ends the test process, and its going is the signal to tidy up.
process.on('SIGINT', () => {});
process.on('disconnect', async () => {
  await orders.stop();
  await (await database).drop();
  process.exit();
});
