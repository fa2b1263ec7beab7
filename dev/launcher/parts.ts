import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';

const running = new Set<ChildProcess>();
let stopping = false;

/** Runs one part in a Node process of its own. When it ends, everything does. */
export function startPart(
  name: string,
  nodeArguments: string[],
  env: Record<string, string>,
  cwd?: string,
) {
  // Given no terminal, Expo asks no questions and leaves Ctrl-C alone.
  const part = spawn(process.execPath, nodeArguments, { cwd, env: { ...process.env, ...env } });
  part.stdout.pipe(process.stdout);
  part.stderr.pipe(process.stderr);
  running.add(part);
  part.once('exit', (code, signal) => {
    running.delete(part);
    void stopEverything(
      `${name} stopped (${signal ?? `exit code ${code}`}), so the rest stops too.`,
    );
  });
}

/** Exits only once every part has, so that the next run finds its ports free. */
export async function stopEverything(failure?: string) {
  if (stopping) return;
  stopping = true;
  if (failure) console.error(failure);
  for (const part of running) part.kill();
  await Promise.all([...running].map((part) => once(part, 'exit')));
  process.exit(failure ? 1 : 0);
}
