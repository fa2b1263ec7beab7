import { compare, validate } from 'compare-versions';

import type { LoginReply, LoginRequest } from '@contract/accounts';
import { versionReplySchema } from '@contract/facility';

import { asUser, type Credentials, send } from './client';
import { RequestError } from './request-error';

const OLDEST_SERVER_VERSION = '1.0.0';

/** The version of the server at an address, provided that this app can work with it. */
export async function getSupportedVersion(address: string) {
  const reply = await send({
    baseURL: address,
    url: '/version',
    validateStatus: (status) => status < 500,
  });
  const version = versionReplySchema.safeParse(reply).data?.version;
  if (!version || !validate(version)) throw new RequestError('not_domelight');
  if (compare(version, OLDEST_SERVER_VERSION, '<')) throw new RequestError('server_too_old');
  return version;
}

export const logIn = (address: string, data: LoginRequest) =>
  send<LoginReply>({ baseURL: address, method: 'POST', url: '/auth/login', data });

export const logOut = (credentials: Credentials) =>
  send({ ...asUser(credentials), method: 'DELETE', url: '/auth/session' });
