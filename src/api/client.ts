import { type AxiosRequestConfig, create } from 'axios';

import { hasCode, RequestError, toRequestError } from './request-error';

/** Longer than the server waits for its database, so a stalled database is heard as a 503. */
const TIMEOUT_MS = 8000;

export interface Credentials {
  address: string;
  token: string;
  userId: string;
}

export type Client = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

const http = create({ timeout: TIMEOUT_MS });

export const send: Client = async (request) => {
  try {
    return (await http.request(request)).data;
  } catch (error) {
    throw toRequestError(error);
  }
};

export const bearer = (token: string) => ({ Authorization: `Bearer ${token}` });

export const asUser = ({ address, token }: Credentials) => ({
  baseURL: address,
  headers: bearer(token),
});

/** Sends requests as whoever is signed in. */
export function createClient(
  getCredentials: () => Credentials | null,
  onUnauthorized: (token: string) => void,
): Client {
  return async <Reply>(request: AxiosRequestConfig) => {
    const credentials = getCredentials();
    if (!credentials) throw new RequestError('offline');
    try {
      const reply = await send<Reply>({ ...request, ...asUser(credentials) });
      // A reply that outlives its sign-in must not reach the next caregiver's screens.
      if (getCredentials()?.userId !== credentials.userId) throw new RequestError('offline');
      return reply;
    } catch (error) {
      if (hasCode(error, 'unauthorized')) onUnauthorized(credentials.token);
      throw error;
    }
  };
}
