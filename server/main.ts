import { readSettings } from './settings';
import { startServer } from './start';

async function main() {
  const server = await startServer(readSettings(process.env));
  for (const signal of ['SIGTERM', 'SIGINT']) {
    // A database link that has gone silent never finishes closing, so don't wait for it to.
    process.on(signal, () => void server.close().then(() => process.exit(0)));
  }
  console.log(`Domelight is listening on ${server.url}`);
}

main().catch((error: Error) => {
  console.error(`Domelight cannot start: ${error.message}`);
  process.exit(1);
});
