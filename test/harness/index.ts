// Screen tests import this file too, so nothing it reaches may import the server's own code.
export { signInAt } from './coworker';
export { CALL_SYSTEM_KEY, FACILITY, PASSWORD, START_TIME, USERS } from './facility';
export { type Relay, startRelay } from './relay';
export { useTestServer } from './test-server';
export { eventually, heardSoFar } from './waiting';
