import { fork } from 'node:child_process';
import path from 'node:path';

import type { ServerOptions } from '@server/start';

import { callSystemAt } from './call-system';
import { type Coworker, signInAt, type SignInOptions } from './coworker';
import { START_TIME } from './facility';
import { requester } from './http';
import type { Orders } from './server-host';

export type TestServer = ReturnType<typeof useTestServer>;

type Answer = { id: number; result?: unknown; error?: string };

function forkHost() {
  const child = fork(path.join(__dirname, 'server-host.ts'), {
    cwd: path.join(__dirname, '../..'),
    execArgv: ['--import', 'tsx'],
  });
  const waiting: ((answer: Answer) => void)[] = [];
  child.on('message', (answer: Answer) => waiting[answer.id]?.(answer));
  const exited = new Promise<Answer>((resolve) =>
    child.once('exit', () => resolve({ id: -1, error: "The server's process has ended" })),
  );

  return {
    async order<Name extends keyof Orders>(name: Name, input?: Parameters<Orders[Name]>[0]) {
      const answered = new Promise<Answer>((resolve) => waiting.push(resolve));
      if (child.connected) child.send({ id: waiting.length - 1, name, input });
      const { result, error } = await Promise.race([answered, exited]);
      if (error) throw new Error(error);
      return result as Awaited<ReturnType<Orders[Name]>>;
    },
    async end() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

/**
 * Gives each test of the file a real server on an empty database, with the test facility loaded.
 * Its clock stands still at START_TIME until the test moves it.
 */
export function useTestServer(options: Partial<ServerOptions> = {}) {
  let host: ReturnType<typeof forkHost>;
  let coworkers: Coworker[] = [];
  let time = Date.parse(START_TIME);

  const server = {
    url: '',
    databaseUrl: '',
    callSystem: callSystemAt((): string => server.url),
    /** A request with no token. */
    request: requester((): string => server.url),
    now: () => new Date(time),

    /** Moves the clock in one jump, and resolves once what fell due has fired. */
    async advance({ hours = 0, minutes = 0, seconds = 0 }) {
      time += Math.round(((hours * 60 + minutes) * 60 + seconds) * 1000);
      await host.order('setTime', time);
    },

    stop: () => host.order('stop'),

    /** Starts again after `stop`, with the same port, database and clock. */
    async start(overrides: Partial<ServerOptions> = {}) {
      const port = Number(server.url.split(':').at(-1));
      await host.order('start', { ...options, port, ...overrides });
    },

    async signIn(username: string, signInOptions?: SignInOptions) {
      const coworker = await signInAt(server.url, username, signInOptions);
      coworkers.push(coworker);
      return coworker;
    },
  };

  beforeAll(() => {
    host = forkHost();
  });

  beforeEach(async () => {
    time = Date.parse(START_TIME);
    await host.order('stop');
    await host.order('setTime', time);
    server.databaseUrl = await host.order('emptyDatabase');
    server.url = await host.order('start', options);
    await server.callSystem.loadTestFacility();
  });

  // The server itself stays up, so that a test's own tidying can still reach it.
  afterEach(() => {
    for (const coworker of coworkers) coworker.disconnect();
    coworkers = [];
  });

  afterAll(() => host.end());

  return server;
}
