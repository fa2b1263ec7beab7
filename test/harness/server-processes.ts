import { createScratchDatabase, type ScratchDatabase } from './database';
import { type ServerProcess, startServerProcess } from './server-process';

/** Gives each test of the file an empty database, on which to start real server processes. */
export function useServerProcesses() {
  let database: ScratchDatabase;
  let running: ServerProcess[] = [];

  const processes = {
    databaseUrl: '',
    async start(settings: Record<string, string> = {}) {
      const server = await startServerProcess({ DATABASE_URL: database.url, ...settings });
      running.push(server);
      return server;
    },
  };

  beforeEach(async () => {
    database = await createScratchDatabase();
    processes.databaseUrl = database.url;
  });

  afterEach(async () => {
    await Promise.all(running.map((server) => server.kill()));
    running = [];
    await database.drop();
  });

  return processes;
}
