// Screen tests import this file too, so nothing it reaches may import the server's own code.
export { callSystemAt, type TestCallSystem } from './call-system';
export { type Coworker, signInAt } from './coworker';
export { CALL_SYSTEM_KEY, FACILITY, PASSWORD, START_TIME, USERS } from './facility';
export { RefusedError } from './http';
export { type Relay, startRelay } from './relay';
export { type TestServer, useTestServer } from './test-server';
export { eventually, heardSoFar } from './waiting';
