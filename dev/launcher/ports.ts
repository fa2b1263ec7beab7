import { once } from 'node:events';
import { connect } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

async function isListening(port: number) {
  const socket = connect(port, 'localhost');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function requireFreePorts(ports: Record<string, number>) {
  for (const [part, port] of Object.entries(ports)) {
    if (await isListening(port)) {
      throw new Error(
        `Port ${port}, which the ${part} needs, is in use. Stop what holds it, perhaps another "npm run dev".`,
      );
    }
  }
}

export async function untilListening(port: number) {
  while (!(await isListening(port))) await sleep(100);
}
