import type { Credentials } from '@/api/client';
import type { Device } from '@/device/device';
import type { User } from '@contract/accounts';

import { createSavedStore } from './saved-on-phone';

const TOKEN_KEY = 'token';

/** How long before the end of a shift the app says so. */
const SHIFT_WARNING_MS = 15 * 60 * 1000;

export interface Shift {
  user: User;
  username: string;
  expiresAt: string;
}

export const isEndingSoon = ({ expiresAt }: Shift, now: number) =>
  Date.parse(expiresAt) - now <= SHIFT_WARNING_MS;

/** `signOut` is this phone's own. `server` is an expiry, or a sign-out made elsewhere. */
export type EndedBy = 'signOut' | 'server';

export interface SessionState {
  /** Outlives a sign-out, so that it is typed only once. */
  address: string | null;
  token: string | null;
  shift: Shift | null;
  endedBy: EndedBy | null;
  /** True from a sign-in until the screens close, so that the lock does not ask a second time. */
  justGavePassword: boolean;
  begin(token: string, shift: Shift): void;
  updateUser(user: User): void;
  end(endedBy: EndedBy): void;
  /** The server has turned a token down. One that a renewal has replaced no longer matters. */
  refuse(token: string): void;
}

export const createSessionStore = ({ secrets, storage }: Device) =>
  createSavedStore<SessionState>(
    { storage, name: 'session', fields: ['address', 'shift'] },
    (set, get) => ({
      address: null,
      token: secrets.getItem(TOKEN_KEY),
      shift: null,
      endedBy: null,
      justGavePassword: false,

      begin(token, shift) {
        secrets.setItem(TOKEN_KEY, token);
        set({ token, shift, endedBy: null, justGavePassword: true });
      },

      updateUser(user) {
        const { shift } = get();
        if (shift && shift.user !== user) set({ shift: { ...shift, user } });
      },

      end(endedBy) {
        set({ token: null, shift: null, endedBy });
        secrets.removeItem(TOKEN_KEY);
      },

      refuse(token) {
        if (token === get().token) get().end('server');
      },
    }),
  );

export const credentialsOf = ({ address, token, shift }: SessionState): Credentials | null =>
  address && token && shift ? { address, token, userId: shift.user.id } : null;

export const isSignedIn = (session: SessionState) => credentialsOf(session) !== null;
