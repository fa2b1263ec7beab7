import { type User, userSchema } from '@contract/accounts';

/** All that decides what a user's sockets may hear. */
export interface Account {
  revision: number;
  user: User;
  signIns: { id: string; hasDevice: boolean }[];
}

/** The columns that anyone signed in may see. */
export const USER_COLUMNS = userSchema.keyof().options;

export const normalizeUsername = (typed: string) => typed.normalize('NFC').toLowerCase();
