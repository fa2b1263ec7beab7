import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

export type Relay = Awaited<ReturnType<typeof startRelay>>;

type Mode = 'open' | 'cut' | 'frozen' | 'droppingReplies';

interface Link {
  ends: Socket[];
  hasLostSomething: boolean;
}

function connectTo({ hostname, port }: URL) {
  const host = decodeURIComponent(hostname);
  const portNumber = Number(port || 5432);
  // A PostgreSQL address may name a socket directory in place of a host.
  return host.startsWith('/')
    ? connect(`${host}/.s.PGSQL.${portNumber}`)
    : connect({ host, port: portNumber, noDelay: true });
}

/** A TCP relay on loopback that can fail the ways a network does. */
export async function startRelay(targetUrlOrPort: string | number) {
  const targetUrl =
    typeof targetUrlOrPort === 'number' ? `http://127.0.0.1:${targetUrlOrPort}` : targetUrlOrPort;
  const links = new Set<Link>();
  let mode: Mode = 'open';

  function end(link: Link) {
    links.delete(link);
    for (const socket of link.ends) socket.destroy();
  }

  function carry(link: Link, from: Socket, to: Socket, vanishesIn: Mode[]) {
    function pass(deliver: () => void) {
      if (vanishesIn.includes(mode)) link.hasLostSomething = true;
      else deliver();
    }
    from.on('data', (bytes) => pass(() => to.write(bytes)));
    from.on('end', () => pass(() => to.end()));
    from.on('error', () => pass(() => end(link)));
  }

  const relay = createServer({ allowHalfOpen: true, noDelay: true }, (near) => {
    if (mode === 'cut') return void near.destroy();
    const far = connectTo(new URL(targetUrl));
    const link = { ends: [near, far], hasLostSomething: false };
    links.add(link);
    carry(link, near, far, ['frozen']);
    carry(link, far, near, ['frozen', 'droppingReplies']);
  });
  await new Promise<void>((resolve) => relay.listen(0, '127.0.0.1', resolve));

  const { port } = relay.address() as AddressInfo;
  const url = new URL(targetUrl);
  url.host = `127.0.0.1:${port}`;

  return {
    port,
    /** The target's address, by way of the relay. */
    url: url.href.replace(/\/$/, ''),
    /** Closes every connection and refuses new ones. */
    cut() {
      mode = 'cut';
      links.forEach(end);
    },
    /** Packets vanish both ways, and nothing closes. */
    freeze() {
      mode = 'frozen';
    },
    /** Requests get through, and their replies vanish. */
    dropReplies() {
      mode = 'droppingReplies';
    },
    /** TCP never resumes after a gap, so a connection that lost bytes is closed. */
    restore() {
      mode = 'open';
      for (const link of links) if (link.hasLostSomething) end(link);
    },
    async close() {
      links.forEach(end);
      await new Promise((resolve) => relay.close(resolve));
    },
  };
}
