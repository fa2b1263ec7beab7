import axios, { type AxiosRequestConfig } from 'axios';

import type { ErrorCode, ErrorReply } from '@contract/errors';

/** An error reply, in a form that `rejects.toMatchObject({ status, code })` can match. */
export class RefusedError extends Error {
  status: number | undefined;
  code: ErrorCode;
  holderName: string | undefined;

  constructor(reply: ErrorReply, status?: number) {
    super(reply.message);
    this.status = status;
    this.code = reply.code;
    this.holderName = reply.holderName;
  }
}

export const idPath = (collection: string, id: string, action = '') =>
  `${collection}/${encodeURIComponent(id)}${action && `/${action}`}`;

export function requester(url: () => string, token?: string) {
  return async function request<Reply = unknown>(
    method: string,
    path: string,
    data?: unknown,
    config: AxiosRequestConfig = {},
  ): Promise<Reply> {
    const response = await axios({
      ...config,
      method,
      url: url() + path,
      data,
      headers: {
        // A kept-alive connection would outlive the server that a test stops.
        connection: 'close',
        authorization: token && `Bearer ${token}`,
        ...config.headers,
      },
      proxy: false,
      validateStatus: null,
    })
      // Jest cannot report axios's own errors, which are circular.
      .catch((error) => Promise.reject(new Error(`${method} ${path}: ${error.message}`)));
    if (response.status >= 400) throw new RefusedError(response.data, response.status);
    return response.data;
  };
}
