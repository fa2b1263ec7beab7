import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { callSystemAt } from './call-system';
import { CALL_SYSTEM_KEY } from './facility';
import { scripts } from '../../package.json';

type Settings = Record<string, string | undefined>;

export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;

/** Runs a server as `npm run server` does, on the real clock. */
export function spawnServer(
  settings: Settings,
  nodeArguments = scripts.server.replace('exec node ', '').split(' '),
) {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.join(__dirname, '../..'),
    env: { ...process.env, CALL_SYSTEM_KEY, HOST: '127.0.0.1', PORT: '0', ...settings },
  });
  let output = '';
  child.stdout.on('data', (text) => (output += text));
  child.stderr.on('data', (text) => (output += text));
  const exitCode: Promise<number | null> = once(child, 'close').then(([code]) => code);

  return {
    child,
    exitCode,
    output: () => output,
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exitCode;
    },
  };
}

export async function startServerProcess(settings: Settings, nodeArguments?: string[]) {
  const server = spawnServer(settings, nodeArguments);
  const url = await new Promise<string>((resolve, reject) => {
    server.child.stdout.on('data', () => {
      const address = /listening on (\S+)\n/.exec(server.output())?.[1];
      if (address) resolve(address);
    });
    void server.exitCode.then(() => reject(new Error(server.output())));
  });
  return { ...server, url, callSystem: callSystemAt(() => url) };
}
