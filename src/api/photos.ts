import { bearer } from './client';

/** Always an address below the server's own, so the token can go to no other origin. */
export const photoSource = (address: string, token: string, path: string) => ({
  uri: `${address}/${path.replace(/^\/+/, '')}`,
  headers: bearer(token),
});
