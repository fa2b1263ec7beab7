import { errorMessage } from '../error-message';
import { callSystemApi, type ServerAccess } from './api';
import { signInCoworkers } from './coworkers';
import { loadFacility } from './load-facility';

const HEARTBEAT_MS = 15_000;

/** Starts the stand-in on a quiet Maple Court: loaded, staffed and beating, with no new alarm. */
export async function startCallSystem({ serverUrl, key }: ServerAccess) {
  const api = callSystemApi(serverUrl, key);
  await loadFacility(api);
  await api.heartbeat();
  const coworkers = await signInCoworkers(serverUrl);

  const heartbeat = setInterval(() => {
    api.heartbeat().catch((error) => console.warn(`Heartbeat failed: ${errorMessage(error)}`));
  }, HEARTBEAT_MS);

  return {
    api,
    coworkers,
    stop() {
      clearInterval(heartbeat);
      for (const coworker of Object.values(coworkers)) coworker.socket.close();
    },
  };
}
export type CallSystem = Awaited<ReturnType<typeof startCallSystem>>;
