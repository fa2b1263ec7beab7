import type { Context } from './context';
import { openDatabase } from './db/database';
import { migrate } from './db/migrate';
import { watchDeadlines } from './deadline-loop';
import { createFacilityCache } from './facility/facility';
import { closeApp, createApp } from './http/app';
import { addRoutes } from './http/routes';
import { openGateway } from './realtime/gateway';
import { type Clock, systemClock } from './time';

export interface ServerOptions {
  databaseUrl: string;
  callSystemKey: string;
  host: string;
  /** 0 takes any free port. */
  port: number;
  corsOrigins?: string[];
  clock?: Clock;
  logLevel?: string;
  /** The most database connections used for requests. One more listens for events. */
  poolSize?: number;
}

export type RunningServer = Awaited<ReturnType<typeof startServer>>;

export async function startServer({
  databaseUrl,
  callSystemKey,
  host,
  port,
  corsOrigins = [],
  clock = systemClock,
  logLevel = 'warn',
  poolSize = 10,
}: ServerOptions) {
  await migrate(databaseUrl);

  const app = createApp({ corsOrigins, logLevel });
  const context: Context = {
    db: openDatabase(databaseUrl, poolSize),
    now: () => clock().toISOString(),
    log: app.log,
    facilityCache: createFacilityCache(),
  };
  const gateway = await openGateway(context, app.server, databaseUrl);
  const deadlines = watchDeadlines(context);
  addRoutes(app, context, { callSystemKey, eventsFlow: gateway.isListening });

  async function shutDown() {
    await Promise.all([gateway.close(), closeApp(app), deadlines.stop()]);
    await context.db.destroy();
  }
  let closing: Promise<void> | undefined;
  const close = () => (closing ??= shutDown());

  try {
    // What fell due while the server was down is settled before anyone can see it.
    await deadlines.fireDue();
    return { url: await app.listen({ host, port }), fireDue: deadlines.fireDue, close };
  } catch (error) {
    await close();
    throw error;
  }
}
