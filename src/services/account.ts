import { getSupportedVersion, logIn, logOut } from '@/api/auth';
import { hasCode } from '@/api/request-error';
import { credentialsOf } from '@/stores/session-store';
import type { LoginRequest } from '@contract/accounts';

import type { Core } from './core';
import { every } from './while-signed-in';

export function createAccount({ stores: { session } }: Core, registerPhone: () => Promise<void>) {
  async function startShift(address: string, request: LoginRequest) {
    const { token, user, expiresAt } = await logIn(address, request);
    session.getState().begin(token, { user, username: request.username, expiresAt });
  }

  return {
    async signIn(address: string, request: LoginRequest) {
      await getSupportedVersion(address);
      session.setState({ address });
      await startShift(address, request);
    },

    /** Starts a new shift for the user who is signed in. Duty, alarms and drafts are kept. */
    async renew(password: string) {
      const { address, shift, token } = session.getState();
      if (!address || !shift) return;
      await startShift(address, { username: shift.username, password, renews: token });
      // Until the new token has registered the phone, the server would end it with the old shift.
      await registerPhone();
    },

    /** Ends the sign-in on this phone at once. Resolves to whether the server knows of it. */
    async signOut() {
      const credentials = credentialsOf(session.getState());
      session.getState().end('signOut');
      try {
        if (credentials) await logOut(credentials);
        return true;
      } catch (error) {
        return hasCode(error, 'unauthorized');
      }
    },
  };
}

/** The server ends a shift. A phone that cannot hear it ends its own, by the server's time. */
export const endShiftWhenOutOfReach = ({ stores: { session, link, clock } }: Core) =>
  every(1000, () => {
    const { shift, end } = session.getState();
    const isOver = shift !== null && Date.parse(shift.expiresAt) <= clock.getState().now();
    if (isOver && link.getState().status === 'lost') end('server');
  });
